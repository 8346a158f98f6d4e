/** The text that the system shows for the app: iOS permission prompts and Android's widget picker. */
export const LOCALES = {
  en: {
    ios: {
      NSCameraUsageDescription: 'Tulay uses the camera to read the words on signs and documents.',
      NSPhotoLibraryUsageDescription: 'Tulay reads the words in the photo that you pick.',
      NSMicrophoneUsageDescription:
        'Tulay uses the microphone so that you can speak what you want translated.',
      NSSpeechRecognitionUsageDescription: 'Tulay turns your speech into text to translate it.',
    },
    android: { widget_label: 'Word of the Day' },
  },
  fil: {
    ios: {
      NSCameraUsageDescription:
        'Ginagamit ng Tulay ang camera para basahin ang mga salita sa karatula at dokumento.',
      NSPhotoLibraryUsageDescription: 'Binabasa ng Tulay ang mga salita sa litratong pipiliin mo.',
      NSMicrophoneUsageDescription:
        'Ginagamit ng Tulay ang mikropono para masabi mo ang gusto mong ipasalin.',
      NSSpeechRecognitionUsageDescription: 'Ginagawang teksto ng Tulay ang sinabi mo para maisalin ito.',
    },
    android: { widget_label: 'Salita ng Araw' },
  },
  ja: {
    ios: {
      NSCameraUsageDescription: '看板や書類の文字を読み取るためにカメラを使用します。',
      NSPhotoLibraryUsageDescription: '選んだ写真の文字を読み取るために使用します。',
      NSMicrophoneUsageDescription: '翻訳したい内容を音声で入力するためにマイクを使用します。',
      NSSpeechRecognitionUsageDescription: '話した内容を文字にして翻訳するために音声認識を使用します。',
    },
    android: { widget_label: '今日の単語' },
  },
};
