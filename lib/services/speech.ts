export interface SpeechVoice {
  identifier: string;
  /** The engine's language tag, such as fil-PH or ja_JP. */
  language: string;
}

export interface Speech {
  /** The longest text that the engine accepts in one utterance. */
  maxUtteranceLength: number;
  getVoices(): Promise<SpeechVoice[]>;
  /** Resolves when the utterance has finished or has been stopped. */
  speakUtterance(text: string, voice: SpeechVoice, rate: number): Promise<void>;
  stopSpeaking(): Promise<void>;
}
