import { AppRegistry, AppState, NativeModules, Platform } from 'react-native';

import { openNodeDatabase } from '@/adapters/node/sqlite';
import { createDictionary } from '@/lib/dictionary/dictionary';
import { writeDictionaryTables } from '@/scripts/data/dictionary-database';
import { SAMPLE_ENTRIES } from '@/test/fixtures/sample-entries';

const mockOpenDictionaryDatabase = async () => {
  const database = openNodeDatabase();
  await writeDictionaryTables(database, SAMPLE_ENTRIES);
  return database;
};
let mockLanguageCode = 'en';

jest.mock('@/adapters/dictionary-database', () => ({
  openDictionaryDatabase: () => mockOpenDictionaryDatabase(),
}));
jest.mock('@/adapters/device', () => ({ device: { getLanguageCode: () => mockLanguageCode } }));
jest.mock('expo-sqlite', () => {
  throw new Error('The widget must open only the dictionary');
});

interface WidgetNode {
  props: { text?: string; clickAction?: string; clickActionData?: { uri: string } };
  children?: WidgetNode[];
}

// The library runs for real, down to the tree that it hands to its native module.
const nativeModule = { drawWidgetById: jest.fn(), getWidgetInfo: jest.fn(async () => []) };
jest.replaceProperty(Platform, 'OS', 'android');
NativeModules.AndroidWidget = nativeModule;
const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
const { registerWidgets } = jest.requireActual<typeof import('.')>('.');

async function runWidgetTask(localDate: string, height = 180): Promise<WidgetNode> {
  registerWidgets({ getNow: () => new Date(`${localDate}T00:10:00`) });
  const runTask = registerTask.mock.lastCall![1]();
  await runTask({
    widgetAction: 'WIDGET_UPDATE',
    widgetName: 'DailyWordCard',
    widgetId: 1,
    width: 320,
    height,
  });
  return nativeModule.drawWidgetById.mock.lastCall[0].light;
}

function listTexts({ props, children = [] }: WidgetNode): string[] {
  return [...(props.text ? [props.text] : []), ...children.flatMap(listTexts)];
}

async function getAppWord(localDate: string) {
  return createDictionary(await mockOpenDictionaryDatabase()).getWordOfDay(localDate);
}

beforeEach(() => {
  mockLanguageCode = 'en';
});

describe.each([
  ['card', 180],
  ['row', 70],
])('the %s', (_layout, height) => {
  test.each(['2027-01-10', '2027-01-11'])('shows the app’s word on %s', async (localDate) => {
    expect(listTexts(await runWidgetTask(localDate, height))).toContain(
      (await getAppWord(localDate)).stressedTl,
    );
  });

  test('opens the displayed word', async () => {
    const { id } = await getAppWord('2027-01-10');
    expect((await runWidgetTask('2027-01-10', height)).props).toMatchObject({
      clickAction: 'OPEN_URI',
      clickActionData: { uri: `tulay://word/${encodeURIComponent(id)}` },
    });
  });
});

test.each([
  ['en', 'WORD OF THE DAY · JAN 10'],
  ['ja', '今日の単語 · 1月10日'],
])('the heading follows the phone’s language %s', async (languageCode, expected) => {
  mockLanguageCode = languageCode;
  expect(listTexts(await runWidgetTask('2027-01-10'))[0]).toBe(expected);
});

test('leaving the app refreshes both widgets', () => {
  registerWidgets({ getNow: () => new Date() });
  jest.mocked(AppState.addEventListener).mock.lastCall![1]('background');
  expect(nativeModule.getWidgetInfo.mock.calls).toEqual([['DailyWordCard'], ['DailyWordRow']]);
});
