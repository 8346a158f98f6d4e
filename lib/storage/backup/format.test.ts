import fc from 'fast-check';

import { BACKUP_V1_TEXT } from '@/test/fixtures/formats';

import { parseBackup, readBackupFile } from './format';

function expectRefusal(fileText: string, code: string) {
  expect(() => parseBackup(fileText)).toThrow(expect.objectContaining({ code }));
}

test.each([
  ['an empty file', '', 'not_backup'],
  ['plain text', 'Kumusta po', 'not_backup'],
  ['another app’s JSON', '{"version":1,"notes":[]}', 'not_backup'],
  ['JSON null', 'null', 'not_backup'],
  ['a newer version', '{"format":"tulay-backup","version":2}', 'newer_version'],
  ['a missing table', BACKUP_V1_TEXT.replace('"favourites"', '"favorites"'), 'damaged'],
  ['an impossible date', BACKUP_V1_TEXT.replace('"date": "2027-01-08"', '"date": "2027-02-30"'), 'damaged'],
  ['an invalid setting', BACKUP_V1_TEXT.replace('07:30', '25:00'), 'damaged'],
])('refuses %s', (_name, fileText, code) => expectRefusal(fileText, code));

test('a backup truncated anywhere after its first field is damaged', () => {
  const length = fc.integer({ min: BACKUP_V1_TEXT.indexOf('version'), max: BACKUP_V1_TEXT.lastIndexOf('}') });
  fc.assert(
    fc.property(length, (end) => expectRefusal(BACKUP_V1_TEXT.slice(0, end), 'damaged')),
    { seed: 1 },
  );
});

test('ignores adsRemoved in an edited backup', () => {
  const fileText = BACKUP_V1_TEXT.replace('"speechRate"', '"adsRemoved": true, "speechRate"');
  expect(parseBackup(fileText).settings).not.toHaveProperty('adsRemoved');
});

test('keeps a word whose category no longer exists', () => {
  const backup = parseBackup(BACKUP_V1_TEXT.replace('"food"', '"retired-category"'));
  expect(backup.tables.user_words).toMatchObject([{ ja: 'カフェ', category_id: null }]);
});

test('refuses an oversized file without reading it', async () => {
  const readBytes = jest.fn();
  await expect(readBackupFile({ name: 'video.json', sizeBytes: 2 ** 30, readBytes })).rejects.toMatchObject({
    code: 'too_large',
  });
  expect(readBytes).not.toHaveBeenCalled();
});
