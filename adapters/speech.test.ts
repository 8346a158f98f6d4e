import { speak } from 'expo-speech';

import { speech } from './speech';

jest.mock('expo-speech', () => ({ speak: jest.fn() }));

function startUtterance() {
  const result = speech.speakUtterance('いえ', { identifier: 'ja-jp-x-local', language: 'ja-JP' }, 0.75);
  return { result, options: jest.mocked(speak).mock.lastCall![1]! };
}

it('passes the voice identifier, the rate and a language without a region', () => {
  expect(startUtterance().options).toMatchObject({ voice: 'ja-jp-x-local', language: 'ja', rate: 0.75 });
});

it.each(['onDone', 'onStopped'] as const)('resolves after %s', async (callbackName) => {
  const { result, options } = startUtterance();
  options[callbackName]!();
  await expect(result).resolves.toBeUndefined();
});

it("rejects with the engine's error", async () => {
  const { result, options } = startUtterance();
  options.onError!(new Error('synthesis failed'));
  await expect(result).rejects.toThrow('synthesis failed');
});
