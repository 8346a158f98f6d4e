import { z } from 'zod';

import { DIRECTIONS, LANGUAGES } from './language';

export const INTERFACE_LANGUAGES = ['en', 'tl', 'ja'] as const;
export type InterfaceLanguage = (typeof INTERFACE_LANGUAGES)[number];

export const SPEECH_RATES = [0.5, 0.75, 1, 1.25, 1.5] as const;
export const DAILY_GOALS = [5, 10, 20, 30] as const;
export const THEME_PREFERENCES = ['dark', 'light', 'system'] as const;

export const settingsSchema = z.object({
  speechRate: z.literal(SPEECH_RATES),
  reminderOn: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  dailyGoal: z.literal(DAILY_GOALS),
  adsRemoved: z.boolean(),
  lastDirection: z.enum(DIRECTIONS),
  interfaceLanguage: z.enum(INTERFACE_LANGUAGES),
  studyLanguage: z.enum(LANGUAGES),
  theme: z.enum(THEME_PREFERENCES),
  isFirstRunComplete: z.boolean(),
});
export type Settings = z.infer<typeof settingsSchema>;

export function getInterfaceLanguage(deviceLanguageCode: string | null): InterfaceLanguage {
  if (deviceLanguageCode === 'ja') return 'ja';
  return deviceLanguageCode === 'fil' || deviceLanguageCode === 'tl' ? 'tl' : 'en';
}

export function getDefaultSettings(deviceLanguageCode: string | null): Settings {
  const interfaceLanguage = getInterfaceLanguage(deviceLanguageCode);
  return {
    speechRate: 1,
    reminderOn: false,
    reminderTime: '20:00',
    dailyGoal: 10,
    adsRemoved: false,
    lastDirection: 'tl-ja',
    interfaceLanguage,
    studyLanguage: interfaceLanguage === 'ja' ? 'tl' : 'ja',
    theme: 'dark',
    isFirstRunComplete: false,
  };
}
