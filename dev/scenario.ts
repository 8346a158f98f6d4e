import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { SCENARIO_STORAGE_KEY } from './storage-keys';

/** The states that the stand-ins can simulate. The first value of each is the default. */
export const SCENARIO_OPTIONS = {
  connection: ['unmetered', 'metered', 'offline'],
  deviceLanguage: ['en', 'fil', 'ja'],
  daysAhead: ['0', '1', '2', '3', '7', '30'],
  voices: ['installed', 'no-filipino', 'none'],
  userDatabase: ['working', 'write-fails', 'open-fails'],
  onlineTranslation: ['working', 'timeout', 'refused', 'unreachable'],
  packDownload: ['working', 'slow', 'interrupted', 'corrupt', 'no-space'],
  dictation: ['working', 'denied', 'unsupported_language', 'offline', 'no_speech'],
  notifications: ['granted', 'denied'],
  purchaseOutcome: ['purchased', 'cancelled', 'pending', 'failed'],
  storePurchase: ['none', 'before-reinstall', 'on-this-phone'],
  mailOutcome: ['composed', 'cancelled', 'unavailable'],
  openFrom: ['app-icon', 'search', 'translate', 'scan', 'quiz', 'reminder'],
  camera: ['allowed', 'denied', 'unavailable'],
  cameraScene: ['tagalog-sign', 'japanese-notice', 'blank'],
} as const;

export type ScenarioName = keyof typeof SCENARIO_OPTIONS;
export type Scenario = { [Name in ScenarioName]: (typeof SCENARIO_OPTIONS)[Name][number] };

const DEFAULT_SCENARIO = Object.fromEntries(
  Object.entries(SCENARIO_OPTIONS).map(([name, values]) => [name, values[0]]),
) as Scenario;

export const scenarioStore = createStore(persist(() => DEFAULT_SCENARIO, { name: SCENARIO_STORAGE_KEY }));

export function getScenario(): Scenario {
  return scenarioStore.getState();
}
