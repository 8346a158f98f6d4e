// Tagalog puts the manner of a movement in the verb and its path in an adverb, and Japanese does the reverse.
import { addDependents, getVerb, hasClass, listArguments, listDependents } from '../analysis/features';
import type { Dependent } from '../analysis/tree';
import { getPredicateWord } from '../clause-queries';
import { BY_MEANS_OF, SA, TOWARD } from '../grammar/prepositions';
import { createTable, type Notation } from '../grammar/table';
import type { LexiconSense } from '../lexicon/store';
import { NO_SPAN, replaceDependent, replaceVerb, withSense, type Rewrite } from './editing';

const MANNERS = createTable<Notation>({
  歩く: '歩いて=あるいて',
  走る: '走って=はしって',
  泳ぐ: '泳いで=およいで',
  '這う|はう': 'はって',
});

const PATHS = createTable<LexiconSense>({
  pauwi: { ja: '帰る', reading: 'かえる', wordClass: 'godan', particle: 'に' },
  pabalik: { ja: '戻る', reading: 'もどる', wordClass: 'godan', particle: 'に' },
  papasok: { ja: '入る', reading: 'はいる', wordClass: 'godan', particle: 'に' },
  palabas: { ja: '出る', reading: 'でる', wordClass: 'ichidan', particle: 'を' },
  patawid: { ja: '渡る', reading: 'わたる', wordClass: 'godan', particle: 'を' },
  'paakyat|pataas': { ja: '登る', reading: 'のぼる', wordClass: 'godan', particle: 'を' },
  pababa: { ja: '下りる', reading: 'おりる', wordClass: 'ichidan', particle: 'を' },
});

/** "Tumakbo siya palabas ng bahay" → 走って家を出ました. */
export const makePathTheVerb: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const manner = MANNERS.get(verb?.entry.senses[0].ja ?? '');
  const path = listDependents(clause, 'manner').find(({ lexeme }) => PATHS.has(lexeme.entry.tl));
  const sense = PATHS.get(path?.lexeme.entry.tl ?? '');
  if (!verb || !manner || !path || !sense) return undefined;
  const adverb: Dependent = { type: 'adverb', adverb: { rule: { ja: manner }, span: verb.span } };
  const { id, tl } = path.lexeme.entry;
  return replaceVerb(replaceDependent(clause, path, adverb), {
    ...verb,
    span: path.lexeme.span,
    entry: { ...verb.entry, id, tl, senses: [sense], conditionalSenses: undefined },
  });
};

const GO: LexiconSense = { ja: '行く', reading: 'いく', wordClass: 'godan', particle: 'に' };

/** "Naglakad siya papunta sa paaralan" → 歩いて学校に行きました; "sumakay ng bus papunta sa…" → バスで…に行きました. */
export const makeGoingTheVerb: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const goal = listDependents(clause, 'oblique').find(({ preposition }) => preposition === TOWARD);
  if (!verb || !goal) return undefined;
  const going = replaceVerb(
    replaceDependent(clause, goal, { ...goal, preposition: SA }),
    withSense(verb, GO),
  );
  const manner = MANNERS.get(getPredicateWord(clause));
  if (manner)
    return addDependents(going, { type: 'adverb', adverb: { rule: { ja: manner }, span: NO_SPAN } });
  const vehicle = listArguments(clause, 'ng').find(({ phrase }) => hasClass(phrase, 'vehicle'));
  if (!vehicle || getPredicateWord(clause) !== '乗る') return undefined;
  return replaceDependent(going, vehicle, {
    type: 'oblique',
    preposition: BY_MEANS_OF,
    phrase: vehicle.phrase,
  });
};
