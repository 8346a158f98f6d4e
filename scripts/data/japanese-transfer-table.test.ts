import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import type { KeyedLexeme } from './japanese-lexicon';
import { readTransferTable } from './japanese-transfer-table';

function readRow(row: string): KeyedLexeme[] {
  const directory = mkdtempSync(path.join(tmpdir(), 'tulay-'));
  try {
    writeFileSync(path.join(directory, 'words.tsv'), `ja\tkind\ttl\toptions\n${row}\n`);
    return readTransferTable([], directory);
  } finally {
    rmSync(directory, { recursive: true });
  }
}

describe('readTransferTable', () => {
  it('lists a row under each of its spellings', () => {
    expect(readRow('子供|子ども\tnoun.person\tbata').map(({ key }) => key)).toEqual(['子供', '子ども']);
  });

  it('infers the voice of a verb from its affix', () => {
    expect(readRow('買う\tverb\tbumili,bilhin').map(({ lexeme }) => lexeme.verb?.pivot)).toEqual([
      null,
      'を',
    ]);
  });

  it('takes the ang argument of a verb from the particle after it', () => {
    expect(readRow('電話する\tverb\ttawagan/に')[0]?.lexeme.verb?.pivot).toBe('に');
  });

  it('separates flags from roles', () => {
    expect(readRow('歩く\tverb\tmaglakad\tpersonal,を={sa}')[0]?.lexeme).toMatchObject({
      flags: ['personal'],
      roles: { を: '{sa}' },
    });
  });

  it('names the line of an unknown flag', () => {
    expect(() => readRow('歩く\tverb\tmaglakad\tpersnal')).toThrow(/words\.tsv:2: options/);
  });
});
