// Adds what the phone's Hermes and Expo's runtime provide and the older command-line Hermes lacks.
import cloneStructure from '@ungap/structured-clone';
import { TextDecoder } from 'expo/src/winter/TextDecoder';

declare function print(...values: unknown[]): void;

function defineMissing(target: object, properties: Record<string, unknown>): void {
  for (const [name, value] of Object.entries(properties)) {
    if (!(name in target)) Object.defineProperty(target, name, { value, writable: true, configurable: true });
  }
}

function getItemAt(this: ArrayLike<unknown>, index: number): unknown {
  return this[index < 0 ? this.length + index : index];
}

class TextEncoder {
  encode(text = ''): Uint8Array {
    return Uint8Array.from(unescape(encodeURIComponent(text)), (byte) => byte.charCodeAt(0));
  }
}

defineMissing(globalThis, {
  console: { log: print, info: print, warn: print, error: print },
  performance: { now: Date.now },
  queueMicrotask: (callback: () => void) => void Promise.resolve().then(callback),
  structuredClone: cloneStructure,
  TextDecoder,
  TextEncoder,
});
defineMissing(Symbol, { asyncIterator: Symbol.for('Symbol.asyncIterator') });
defineMissing(Promise, {
  allSettled: (promises: Iterable<unknown>) =>
    Promise.all(
      Array.from(promises, (promise) =>
        Promise.resolve(promise).then(
          (value) => ({ status: 'fulfilled', value }),
          (reason: unknown) => ({ status: 'rejected', reason }),
        ),
      ),
    ),
});
for (const prototype of [Array.prototype, String.prototype, Object.getPrototypeOf(Uint8Array.prototype)]) {
  defineMissing(prototype, { at: getItemAt });
}
