import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';

import { createShortcuts } from './shortcuts';

jest.mock('expo-quick-actions', () => ({
  initial: { id: 'scan', title: 'Scan' },
  addListener: jest.fn(),
  setItems: jest.fn(),
}));

function selectShortcut(id: string) {
  jest.mocked(QuickActions.addListener).mock.lastCall![0]({ id, title: id });
}

test('reports the shortcut that launched the app once', () => {
  const shortcuts = createShortcuts();
  const listener = jest.fn();
  shortcuts.subscribeToSelections(listener)();
  shortcuts.subscribeToSelections(listener);
  expect(listener.mock.calls).toEqual([['scan']]);
});

test('holds a selection until the app subscribes', () => {
  const shortcuts = createShortcuts();
  const listener = jest.fn();
  selectShortcut('quiz');
  shortcuts.subscribeToSelections(listener);
  expect(listener.mock.calls).toEqual([['quiz']]);
});

test('reports later selections, except an unknown one', () => {
  const listener = jest.fn();
  createShortcuts().subscribeToSelections(listener);
  selectShortcut('retired');
  selectShortcut('search');
  expect(listener.mock.calls).toEqual([['scan'], ['search']]);
});

test.each([
  ['ios', 'symbol:camera'],
  ['android', 'shortcut_scan'],
] as const)('names the icon for %s', async (platform, icon) => {
  jest.replaceProperty(Platform, 'OS', platform);
  await createShortcuts().setShortcuts([{ id: 'scan', title: 'スキャン' }]);
  expect(QuickActions.setItems).toHaveBeenLastCalledWith([{ id: 'scan', title: 'スキャン', icon }]);
});
