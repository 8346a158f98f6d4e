import { ExpoSpeechRecognitionModule } from 'expo-speech-recognition';

import { dictation } from './dictation';

const mockListeners = new Map<string, (event: unknown) => void>();

jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    start: jest.fn(),
    getPermissionsAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(),
    addListener(name: string, listener: (event: unknown) => void) {
      mockListeners.set(name, listener);
      return { remove: () => mockListeners.delete(name) };
    },
  },
}));

const { start, getPermissionsAsync, requestPermissionsAsync } =
  ExpoSpeechRecognitionModule as unknown as Record<
    'start' | 'getPermissionsAsync' | 'requestPermissionsAsync',
    jest.Mock
  >;

function emitOnStart(...events: [name: string, event?: unknown][]) {
  start.mockImplementation(() => events.forEach(([name, event]) => mockListeners.get(name)?.(event)));
}

beforeEach(() => requestPermissionsAsync.mockResolvedValue({ granted: true }));

test('Tagalog is recognised as fil-PH', async () => {
  emitOnStart(['end']);
  await dictation.recognizeSpeech('tl', jest.fn());
  expect(start).toHaveBeenLastCalledWith(expect.objectContaining({ lang: 'fil-PH' }));
});

test('an empty final result does not erase the transcript', async () => {
  const onTranscript = jest.fn();
  emitOnStart(
    ['result', { results: [{ transcript: '駅は' }] }],
    ['result', { results: [{ transcript: '' }] }],
    ['end'],
  );
  await dictation.recognizeSpeech('ja', onTranscript);
  expect(onTranscript.mock.calls).toEqual([['駅は']]);
});

test.each([
  ['language-not-supported', 'unsupported_language'],
  ['network', 'offline'],
  ['no-speech', 'no_speech'],
  ['not-allowed', 'denied'],
  ['busy', 'failed'],
])('the error %s becomes %s', async (error, code) => {
  emitOnStart(['error', { error, message: '' }], ['end']);
  await expect(dictation.recognizeSpeech('tl', jest.fn())).rejects.toMatchObject({ code });
});

test('the listeners are removed at the end', async () => {
  emitOnStart(['end']);
  await dictation.recognizeSpeech('tl', jest.fn());
  expect(mockListeners.size).toBe(0);
});

test('a refused permission rejects with denied', async () => {
  requestPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(dictation.recognizeSpeech('tl', jest.fn())).rejects.toMatchObject({ code: 'denied' });
});

test.each([true, false])(
  'with canAskAgain %s, a missing permission is denied only if it cannot be requested',
  async (canAskAgain) => {
    getPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain });
    expect(await dictation.isPermissionDenied()).toBe(!canAskAgain);
  },
);
