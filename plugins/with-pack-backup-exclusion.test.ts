import { readTemplateFile } from '@/test/fixtures/expo-template';

import { addPackBackupExclusion } from './with-pack-backup-exclusion';

const TEMPLATE_SOURCE = readTemplateFile('ios/HelloWorld/AppDelegate.swift');

test('calls the function during the launch', () => {
  expect(addPackBackupExclusion(TEMPLATE_SOURCE)).toContain(
    '    excludePacksFromBackup()\n    return super.application(application, didFinishLaunchingWithOptions',
  );
});

test('declares the function after the classes, and excludes the pack directory', () => {
  expect(addPackBackupExclusion(TEMPLATE_SOURCE)).toMatch(
    /^}\n[^}]*^private func excludePacksFromBackup\(\).*"packs".*isExcludedFromBackup = true/ms,
  );
});

test('a second prebuild changes nothing', () => {
  const source = addPackBackupExclusion(TEMPLATE_SOURCE);
  expect(addPackBackupExclusion(source)).toBe(source);
});

test('fails when the template has no launch method', () => {
  expect(() => addPackBackupExclusion('class AppDelegate {}')).toThrow('didFinishLaunchingWithOptions');
});
