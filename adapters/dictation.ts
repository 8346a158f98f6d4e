import { ExpoSpeechRecognitionModule, type ExpoSpeechRecognitionErrorCode } from 'expo-speech-recognition';

import { CodedError } from '@/lib/errors';
import type { Language } from '@/lib/language';
import type { Dictation, DictationErrorCode } from '@/lib/services/dictation';

const LOCALES: Record<Language, string> = { tl: 'fil-PH', ja: 'ja-JP' };

const ERROR_CODES: Partial<Record<ExpoSpeechRecognitionErrorCode, DictationErrorCode>> = {
  'not-allowed': 'denied',
  'language-not-supported': 'unsupported_language',
  network: 'offline',
  'no-speech': 'no_speech',
  'speech-timeout': 'no_speech',
};

function runRecognition(language: Language, onTranscript: (transcript: string) => void): Promise<void> {
  const subscriptions: { remove(): void }[] = [];
  return new Promise<void>((resolve, reject) => {
    subscriptions.push(
      ExpoSpeechRecognitionModule.addListener('result', ({ results: [result] }) => {
        if (result?.transcript) onTranscript(result.transcript);
      }),
      ExpoSpeechRecognitionModule.addListener('error', ({ error, message }) => {
        if (error === 'aborted') resolve();
        else reject(new CodedError(ERROR_CODES[error] ?? 'failed', `${error}: ${message}`));
      }),
      ExpoSpeechRecognitionModule.addListener('end', () => resolve()),
    );
    ExpoSpeechRecognitionModule.start({
      lang: LOCALES[language],
      interimResults: true,
      addsPunctuation: true,
    });
  }).finally(() => subscriptions.forEach((subscription) => subscription.remove()));
}

export const dictation: Dictation = {
  async isPermissionDenied() {
    const { granted, canAskAgain } = await ExpoSpeechRecognitionModule.getPermissionsAsync();
    return !granted && !canAskAgain;
  },
  async recognizeSpeech(language, onTranscript) {
    const { granted } = await ExpoSpeechRecognitionModule.requestPermissionsAsync();
    if (!granted)
      throw new CodedError('denied', 'The microphone or speech recognition permission was refused');
    await runRecognition(language, onTranscript);
  },
  stopListening: () => ExpoSpeechRecognitionModule.stop(),
};
