interface PortMessage {
  chunk?: object;
}

type MessageListener = (event: { data: PortMessage }) => void;

export interface InProcessPort {
  addEventListener(type: 'message', listener: MessageListener): void;
  postMessage(message: PortMessage): void;
}

/**
 * Connects the two halves of pdf.js on one thread, since Hermes has no workers. pdf.js's own fallback
 * port calls `structuredClone(message, null)`, on which Expo's polyfill throws.
 */
export function createInProcessPort(): InProcessPort {
  const listeners: MessageListener[] = [];
  return {
    addEventListener: (_type, listener) => void listeners.push(listener),
    postMessage(message) {
      // The sender empties and reuses its text chunk as soon as this returns.
      const data = { ...message, chunk: message.chunk && { ...message.chunk } };
      void Promise.resolve().then(() => listeners.forEach((listener) => listener({ data })));
    },
  };
}
