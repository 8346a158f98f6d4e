// pa- on a verb's root, which asks a favour in talk: Paturo naman nito.
import { createTable, createWordSet } from '../grammar/table';
import type { FormFinder } from '../lexicon/derivation';
import { createCausativeVerbSense } from '../lexicon/derived-senses';
import type { LexiconEntry, LexiconForm } from '../lexicon/store';
import type { Span } from './spans';
import type { Token } from './tokens';

const PREFIXED_ROOT = /^pa(?!ki)-?([a-z]{4,})$/;
const SOFTENERS = createWordSet('naman nga muna lang');
const OBJECT_MARKERS = createWordSet('ng nito niyan');
/** With these roots, pa- means "on the way to": pauwi na ako. */
const DIRECTIONAL_ROOTS = createWordSet(
  'alis uwi punta balik dating rating labas pasok baba akyat tapos ubos tungo',
);
/** With these roots, the speaker asks leave to act: patikim is "let me taste". */
const PERMISSIVE_ROOTS = createWordSet(
  'gamit tikim daan raan sakay silip basa inom kain kopya sama sukat hawak subok',
);

/** With these roots, the listener does the converse action: pahiram is "lend me", not "borrow". */
const CONVERSE_VERBS = createTable<string>({
  hiram: 'pahiramin',
  utang: 'pautangin',
  tingin: 'ipakita',
  'hingi|bili|suyo': 'ibigay',
});

/** Returns the lexicon key of the requested verb, if `span` has the prefix pa- and starts a clause. */
export function findRequestKey(span: Span, tokens: readonly Token[]): string | undefined {
  const startsClause = tokens[span.firstTokenIndex - 1]?.type !== 'word';
  const root = startsClause ? PREFIXED_ROOT.exec(span.key)?.[1] : undefined;
  if (!root || DIRECTIONAL_ROOTS.has(root) || span.isRepeated) return undefined;
  // Before the listener, pa- is short for magpa-: pagupit ka.
  const isAdvice = ['ka', 'kayo'].includes(tokens[span.lastTokenIndex + 1]?.key ?? '');
  return isAdvice ? `magpa${root}` : (CONVERSE_VERBS.get(root) ?? root);
}

/** Lists the requests that `span` may be. A dictionary word in pa- (pasabi, "message") is one only with a softening enclitic. */
export function listBareRequests(span: Span, tokens: readonly Token[], findForms: FormFinder): LexiconForm[] {
  const key = findRequestKey(span, tokens);
  if (!key) return [];
  const takesObject = OBJECT_MARKERS.has(tokens[span.lastTokenIndex + 1]?.key ?? '');
  const isWord = findForms(span.key).some(
    ({ entry }) =>
      entry.pos !== 'phrase' && entry.pos !== 'interjection' && !(takesObject && entry.pos === 'adjective'),
  );
  const isConverseRequest = takesObject && CONVERSE_VERBS.has(span.key.slice('pa'.length));
  if (isWord && !isConverseRequest && !span.enclitics.some((enclitic) => SOFTENERS.has(enclitic))) return [];
  const verbs = findForms(key).filter(
    ({ entry, steps }) => entry.pos === 'verb' && steps.every((step) => step === 'root'),
  );
  const entry = (verbs.find((verb) => verb.entry.voice !== 'actor') ?? verbs[0])?.entry;
  if (!entry) return [];
  const request: LexiconEntry = PERMISSIVE_ROOTS.has(key)
    ? {
        ...entry,
        tl: span.key,
        senses: [createCausativeVerbSense(entry.senses[0])],
        conditionalSenses: undefined,
      }
    : entry;
  return [{ key: span.key, entry: request, steps: ['request'] }];
}
