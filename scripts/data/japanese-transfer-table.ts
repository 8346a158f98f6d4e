import { z } from 'zod';

import { SEMANTIC_CLASSES, type Entry } from '@/lib/dictionary/entry';
import { getGlossEntryId } from '@/lib/translation/collocations';
import { LEXEME_FLAGS, LEXEME_KINDS, type Lexeme } from '@/lib/translation/ja-tl/lexicon';

import { guessVerb } from './guess-verb';
import { createVerb, groupItems, type KeyedLexeme } from './japanese-lexicon';
import { resolveProjectPath } from './paths';
import { readDirectoryRows } from './read-directory-rows';
import { splitList } from './read-table';

const TRANSFER_TABLE_DIRECTORY = resolveProjectPath('data/translation/ja-tl');

const OPTION = new RegExp(`^(${LEXEME_FLAGS.join('|')}|[a-zぁ-ん一-鿿]+=.+)$`);

const rowSchema = z.object({
  ja: z.string().min(1),
  kind: z
    .string()
    .transform((cell): unknown => cell.split('.'))
    .pipe(z.tuple([z.enum(LEXEME_KINDS), z.enum(SEMANTIC_CLASSES).optional()])),
  tl: z.string().min(1),
  options: z
    .string()
    .transform(splitList)
    .pipe(z.array(z.string().regex(OPTION, 'expected a flag or name=value'))),
});
type Row = z.infer<typeof rowSchema>;

/** Parses "infinitive" or "infinitive/particle", where the particle marks the argument that takes ang. */
function parseVerb(text: string, entries: Map<string, Entry[]>): Pick<Lexeme, 'tl' | 'verb'> {
  const [tl = '', particle] = text.split('/');
  const [infinitive = ''] = tl.split(' ');
  const entry = entries.get(infinitive)?.find(({ verb }) => verb);
  const verb = (entry && createVerb(entry, null)) ?? guessVerb(infinitive);
  return { tl, verb: particle ? { ...verb, pivot: particle === 'が' ? null : particle } : verb };
}

function listRowLexemes(
  { kind: [kind, semanticClass], tl, options }: Row,
  entries: Map<string, Entry[]>,
): Lexeme[] {
  const { noun, template, ...roles } = Object.fromEntries(
    options.filter((option) => option.includes('=')).map((option) => option.split('=')),
  );
  const flags = LEXEME_FLAGS.filter(
    (flag) => options.includes(flag) || (flag === 'keep' && noun && kind !== 'noun'),
  );
  const translations = kind === 'verb' ? tl.split(',').map((text) => parseVerb(text, entries)) : [{ tl }];
  return translations.map((translation) => {
    const homographs = entries.get(translation.tl) ?? [];
    const entry = homographs.find(({ pos }) => pos === kind) ?? homographs[0];
    return {
      kind,
      ...translation,
      entryId: (entry && getGlossEntryId(entry)) ?? undefined,
      semanticClass: semanticClass ?? (kind === 'noun' ? (entry?.semanticClass ?? undefined) : undefined),
      flags: flags.length > 0 ? flags : undefined,
      isCurated: true,
      roles: Object.keys(roles).length > 0 ? roles : undefined,
      template,
      noun,
    };
  });
}

/** Reads the translations that the dictionary's senses cannot express. Throws `invalid_data` for a bad row. */
export function readTransferTable(entries: Entry[], directory = TRANSFER_TABLE_DIRECTORY): KeyedLexeme[] {
  const commonestFirst = [...entries].sort((left, right) => left.frequencyBand - right.frequencyBand);
  const entriesByHeadword = groupItems(commonestFirst, (entry) => entry.tl);
  return readDirectoryRows(directory, rowSchema).flatMap((row) => {
    const lexemes = listRowLexemes(row, entriesByHeadword);
    return row.ja.split('|').flatMap((key) => lexemes.map((lexeme) => ({ key, lexeme })));
  });
}
