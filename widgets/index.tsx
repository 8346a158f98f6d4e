import type { ReactElement } from 'react';
import { AppState } from 'react-native';
import { registerWidgetTaskHandler, requestWidgetUpdate, type WidgetInfo } from 'react-native-android-widget';

import { device } from '@/adapters/device';
import { openDictionaryDatabase } from '@/adapters/dictionary-database';
import { getLocalDate } from '@/lib/dates';
import { createDictionary } from '@/lib/dictionary/dictionary';
import type { Clock } from '@/lib/services/clock';
import { getInterfaceLanguage } from '@/lib/settings';

import { createWidgetContent } from './content';
import { DailyWordWidget } from './daily-word-widget';
import { WIDGET_NAMES } from './names';

/** Reads only the dictionary, which installs itself, so it works before the app's first launch. */
async function createWidget({ width, height }: WidgetInfo, now: Date): Promise<ReactElement> {
  const database = await openDictionaryDatabase();
  try {
    const entry = await createDictionary(database).getWordOfDay(getLocalDate(now));
    const content = createWidgetContent(entry, now, getInterfaceLanguage(device.getLanguageCode()));
    return <DailyWordWidget content={content} width={width} height={height} />;
  } finally {
    await database.close();
  }
}

/** Android runs the task every 30 minutes, without the app. On iOS, which has no widget, this does nothing. */
export function registerWidgets(clock: Clock): void {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction !== 'WIDGET_DELETED') renderWidget(await createWidget(widgetInfo, clock.getNow()));
  });
  // Just after midnight, the home screen must not show an older word than the app has just shown.
  AppState.addEventListener('change', (state) => {
    if (state !== 'background') return;
    for (const widgetName of Object.values(WIDGET_NAMES))
      void requestWidgetUpdate({ widgetName, renderWidget: (info) => createWidget(info, clock.getNow()) });
  });
}
