// "Salamat sa…" as a whole clause.
import {
  getHeadLexeme,
  getPronoun,
  getSubject,
  isAnimate,
  isGerund,
  listDependents,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Clause, NounPhrase } from '../analysis/tree';
import { PREPOSITIONS } from '../grammar/prepositions';
import { LISTENER, SPEAKER } from '../grammar/pronouns';
import { createTable } from '../grammar/table';
import type { LexiconSense } from '../lexicon/store';
import { withoutSubject } from '../restructuring/editing';
import { createGerundClause, isClausalModifier } from '../restructuring/gerunds';
import { createInnerContext, type Context } from './context';
import { endClause } from './endings';
import { translateNounPhrase } from './noun-phrase';
import { join, type Phrase } from './phrase';

/** The verb of each action that is thanked for, where the dictionary has a noun or another verb. */
const THANKED_ACTIONS = createTable<LexiconSense>({
  'pagpunta|pagdating|pagbisita|pagdalaw': { ja: '来る', reading: 'くる', wordClass: 'kuru', particle: 'に' },
  pagtulong: { ja: '手伝う', reading: 'てつだう', wordClass: 'godan', particle: null, isTransitive: true },
  pagtawag: { ja: '電話する', reading: 'でんわする', wordClass: 'suru', particle: 'に' },
  'paghatid|paghahatid': { ja: '送る', reading: 'おくる', wordClass: 'godan', particle: 'を' },
  'pag-aalaga|pag-alaga': { ja: '世話する', reading: 'せわする', wordClass: 'suru', particle: 'を' },
  pagluluto: { ja: '作る', reading: 'つくる', wordClass: 'godan', particle: null, isTransitive: true },
});

function findActionVerb(reason: NounPhrase): Lexeme | undefined {
  const lexeme = getHeadLexeme(reason);
  const sense = THANKED_ACTIONS.get(lexeme?.span.key ?? '');
  if (!lexeme || !sense) return isGerund(reason) ? lexeme : undefined;
  return { ...lexeme, entry: { ...lexeme.entry, pos: 'verb', voice: 'actor', senses: [sense] } };
}

/** Returns what `clause` gives thanks for. "Maraming salamat sa X" is parsed as an existential. */
function findReason(clause: Clause): NounPhrase | undefined {
  const { predicate, dependents } = clause;
  if (predicate.type === 'oblique' && dependents.length === 0)
    return predicate.preposition === PREPOSITIONS.get('salamat') ? predicate.phrase : undefined;
  const [oblique] = listDependents(clause, 'oblique');
  const isManyThanks =
    predicate.type === 'existential' &&
    predicate.existential.amount !== undefined &&
    getHeadLexeme(predicate.phrase)?.entry.tl === 'salamat';
  return isManyThanks && dependents.length === 1 ? oblique?.phrase : undefined;
}

/** Returns `reason` as the listener's action, without the "you" and "me" that くださる implies. */
function createFavourClause(reason: NounPhrase): Clause | undefined {
  const verb = findActionVerb(reason);
  if (!verb || !reason.modifiers.every(isClausalModifier)) return undefined;
  const action = createGerundClause(reason, verb);
  const actor = getSubject(action);
  if (actor && getPronoun(actor)?.person !== 2) return undefined;
  const dependents = withoutSubject(action).filter(
    (each) => !('phrase' in each && getPronoun(each.phrase) === SPEAKER),
  );
  return { ...action, dependents };
}

/** "Salamat sa pagtuturo ninyo" → 教えてくださってありがとうございます. Returns undefined for any other clause. */
export function translateThanks(clause: Clause, context: Context): Phrase | undefined {
  const reason = findReason(clause);
  if (!reason) return undefined;
  const favour = createFavourClause(reason);
  if (!favour) {
    const ending = isAnimate(reason) ? 'に 感謝します=かんしゃします 。' : 'を ありがとう ございます 。';
    return join(translateNounPhrase(reason, { ...context, topic: LISTENER }), ending);
  }
  const action = context.translateClause(favour, createInnerContext(context, { isInfinitive: true }));
  return join(endClause(action, 'te'), 'くださって ありがとう ございます 。');
}
