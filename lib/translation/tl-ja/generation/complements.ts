// A clause that completes a verb or an adjective: gustong sabihin na…, mahirap gawin…
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import {
  getAspect,
  getSubject,
  getVerb,
  hasQuestionWord,
  isAnimate,
  isCopular,
  isInfinitiveClause,
  listArguments,
  listDependents,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import { causesFeeling, isNonVolitional, isProhibited } from '../clause-queries';
import { EVALUATIVE_ADJECTIVES } from '../grammar/adjectives';
import type { Auxiliary } from '../grammar/auxiliaries';
import type { ClauseEnding } from '../grammar/conjunctions';
import type { Notation } from '../grammar/table';
import {
  AUXILIARY_VERBS,
  COMMANDING_VERBS,
  DECIDE,
  ENSURE,
  FACTIVE_VERBS,
  INFINITIVE_ENDINGS,
  LEARN,
  LET,
  METHOD,
  MOTION_VERBS,
  PROSPECTIVE_VERBS,
  SAME_ACTOR_AUXILIARIES,
} from '../grammar/verb-complements';
import { PERCEPTION_VERBS, QUOTING_VERBS } from '../grammar/verbs';
import type { LexiconSense } from '../lexicon/store';
import { createInnerContext, type Context, type JapaneseClause } from './context';
import { addAuxiliary, applyEnding, endClause, replaceEnding } from './endings';
import { translateIndirectQuestion } from './indirect-questions';
import {
  attach,
  EMPTY_PHRASE,
  inflect,
  join,
  makeInflectable,
  type Inflectable,
  type Phrase,
} from './phrase';
import { hasPotentialForm } from './potential';

export interface Completion {
  preverbal?: Phrase;
  /** Replaces the governing verb when it becomes an auxiliary. */
  predicate?: Inflectable;
  /** The particle of the governing verb's object, when that is the complement's actor: 彼が運ぶのを手伝う. */
  objectParticle?: Notation;
}

/** An -um- verb with a subject of its own is completed rather than an infinitive. */
function isInfinitiveComplement(complement: Clause): boolean {
  const verb = getVerb(complement);
  if (isProhibited(complement)) return true;
  return (
    isInfinitiveClause(complement) && !(verb && getAspect(verb) === 'unmarked' && getSubject(complement))
  );
}

function getFiniteEnding(sense: LexiconSense, hasObject: boolean): ClauseEnding {
  if (sense.ja === 'ふりをする' || sense.ja === '夢を見る') return { form: 'attributive', suffix: '' };
  if (PERCEPTION_VERBS.has(sense.ja)) return { form: 'explanatory', suffix: `の ${sense.particle ?? 'を'}` };
  if (sense.ja === '聞く' && hasObject) return { form: 'explanatory', suffix: 'の を' };
  if (FACTIVE_VERBS.has(sense.ja)) return { form: 'nominalized', suffix: 'こと を' };
  if (QUOTING_VERBS.has(sense.ja)) return { form: 'plain', suffix: 'と' };
  const takesClause = !hasObject && (sense.isTransitive || sense.particle);
  return takesClause
    ? { form: 'nominalized', suffix: `こと ${sense.particle ?? 'を'}` }
    : { form: 'te', suffix: '' };
}

function getInfinitiveEnding(sense: LexiconSense, hasObject: boolean): ClauseEnding {
  const defaultSuffix =
    hasObject || !(sense.isTransitive || sense.particle) ? 'よう に' : `こと ${sense.particle ?? 'を'}`;
  return INFINITIVE_ENDINGS.get(sense.ja) ?? { form: 'nonPast', suffix: defaultSuffix };
}

/** A verb of motion takes an errand (買いに), an accompanying action (泣きながら) or a state (疲れて). */
function completeMotion(inner: JapaneseClause, complement: Clause, isInfinitive: boolean): Phrase {
  const verb = getVerb(complement);
  if (!verb || inner.isNegated || !isJapaneseVerb(inner.predicate)) return endClause(inner, 'te');
  if (!isInfinitive && getAspect(verb) !== 'ongoing') return endClause(inner, 'te');
  return join(inner.body, inflect(inner.predicate, 'continuative'), isInfinitive ? 'に' : 'ながら');
}

function getObjectParticle({ suffix }: ClauseEnding, sense: LexiconSense): Notation | undefined {
  if (sense.particle === 'に') return undefined;
  if (/^(の|こと) を/.test(suffix)) return 'が';
  return suffix === 'よう に' && COMMANDING_VERBS.has(sense.ja) ? 'に' : undefined;
}

function selectVerbAuxiliary(verb: Lexeme, sense: LexiconSense, complement: Clause): Auxiliary | undefined {
  const aspect = getAspect(verb);
  if (sense.ja === '試す' && isNegated(complement)) return ENSURE;
  // A past attempt says only that it was tried, where てみた would say that it was done.
  if (sense.ja === '試す' && aspect !== 'infinitive' && aspect !== 'future' && !isNonVolitional(verb))
    return AUXILIARY_VERBS.get('試みる');
  const hasOwnActor = getVerb(complement)?.entry.voice === 'actor' && getSubject(complement) !== undefined;
  if (hasOwnActor || (sense.ja === '学ぶ' && aspect === 'ongoing')) return AUXILIARY_VERBS.get(sense.ja);
  return SAME_ACTOR_AUXILIARIES.get(sense.ja) ?? AUXILIARY_VERBS.get(sense.ja);
}

function acceptsAuxiliary({ predicate, isNegated }: JapaneseClause, auxiliary: Auxiliary): boolean {
  if (isNegated) return auxiliary === ENSURE || auxiliary === DECIDE;
  return auxiliary !== LEARN || hasPotentialForm(predicate);
}

/** Returns the noun for how to do `inner` (箸の使い方), unless `complement` has more than an object. */
function translateMethod(inner: JapaneseClause, complement: Clause): Phrase | undefined {
  const { body, predicate } = inner;
  const isSimple =
    complement.dependents.length === 0 || (complement.dependents.length === 1 && body.text.endsWith('を'));
  if (!isSimple || !isJapaneseVerb(predicate) || /[をにが]./.test(predicate.text)) return undefined;
  const method =
    predicate.wordClass === 'suru'
      ? join(replaceEnding(predicate, /する$/, predicate.text === 'する' ? '' : 'の'), '仕方=しかた')
      : attach(inflect(predicate, 'continuative'), '方=かた');
  return join(replaceEnding(body, /を$/, 'の'), method);
}

/** Completes maging or manatili with the adjective `inner`: 静かになる, 静かなままでいる. */
function completeCopular(verb: Lexeme, inner: JapaneseClause): Completion {
  if (verb.entry.tl === 'manatili') {
    const state = endClause({ ...inner, body: EMPTY_PHRASE }, 'attributive');
    return { preverbal: inner.body, predicate: makeInflectable(join(state, 'まま で いる'), 'ichidan') };
  }
  if (isJapaneseVerb(inner.predicate)) return { preverbal: join(endClause(inner, 'nonPast'), 'よう に') };
  if (inner.isNegated) return { preverbal: endClause(inner, 'continuative') };
  const predicate =
    inner.predicate.wordClass === 'past-verb'
      ? join(inner.predicate, '状態=じょうたい に')
      : inflect(inner.predicate, 'adverbial');
  return { preverbal: join(inner.body, predicate) };
}

/** Whether a state of something else goes on during the action: 電気がついたまま寝る. */
function isAccompanyingState(complement: Clause, { predicate, isNegated }: JapaneseClause): boolean {
  const hasOwnSubject = complement.predicate.type === 'adjective' && getSubject(complement) !== undefined;
  return hasOwnSubject && !isNegated && predicate.text.endsWith('ている');
}

export function completeVerb(
  clause: Clause,
  verb: Lexeme,
  sense: LexiconSense,
  hasObject: boolean,
  context: Context,
): Completion {
  const complement = listDependents(clause, 'complement')[0]?.clause;
  if (!complement) return {};
  if (hasQuestionWord(complement)) return { preverbal: translateIndirectQuestion(complement, context) };
  // のが怖い is a feeling, which nobody can be told not to have.
  const auxiliary =
    isProhibited(clause) && sense.ja === '怖がる' ? undefined : selectVerbAuxiliary(verb, sense, complement);
  const isInfinitive =
    isInfinitiveComplement(complement) ||
    ((auxiliary !== undefined || PROSPECTIVE_VERBS.has(sense.ja)) && isInfinitiveClause(complement));
  const inner = context.translateClause(
    complement,
    createInnerContext(context, {
      isInfinitive,
      isPunctual: !isInfinitive && MOTION_VERBS.has(sense.ja),
      antecedent:
        isCopular(verb) && complement.predicate.type === 'adjective' ? getSubject(clause) : undefined,
      isQuoted: !isInfinitive && !context.isFormal && getFiniteEnding(sense, hasObject).suffix === 'と',
    }),
  );
  if (isCopular(verb) && complement.predicate.type === 'adjective') return completeCopular(verb, inner);
  if (MOTION_VERBS.has(sense.ja)) return { preverbal: completeMotion(inner, complement, isInfinitive) };
  if (isInfinitive && auxiliary && acceptsAuxiliary(inner, auxiliary)) {
    const isCausee = auxiliary === LET && getVerb(complement)?.entry.senses[0].isTransitive;
    return {
      preverbal: inner.body,
      predicate: addAuxiliary(inner, auxiliary).predicate,
      objectParticle: isCausee ? 'に' : undefined,
    };
  }
  const ending = isInfinitive ? getInfinitiveEnding(sense, hasObject) : getFiniteEnding(sense, hasObject);
  if (ending.form === 'te' && isAccompanyingState(complement, inner))
    return { preverbal: join(inner.body, replaceEnding(inner.predicate, /ている$/, 'た'), 'まま') };
  // What was never expected takes とは.
  if (ending.suffix === 'と' && /^思(う|っている)$/.test(sense.ja) && isNegated(clause))
    return { preverbal: join(applyEnding(inner, ending), 'は') };
  const method = ending === METHOD ? translateMethod(inner, complement) : undefined;
  return {
    preverbal: method ? join(method, 'を') : applyEnding(inner, ending),
    objectParticle: getObjectParticle(ending, sense),
  };
}

export function completeAdjective(
  clause: Clause,
  japaneseAdjective: string,
  context: Context,
): Phrase | undefined {
  const complement = listDependents(clause, 'complement')[0]?.clause;
  if (!complement) return undefined;
  const isInfinitive = isInfinitiveClause(complement);
  const inner = context.translateClause(
    complement,
    createInnerContext(context, {
      isInfinitive:
        isInfinitive && (isInfinitiveComplement(complement) || listArguments(clause, 'ang').length === 0),
    }),
  );
  const isJudged = 'lexeme' in clause.predicate && causesFeeling(clause.predicate.lexeme);
  const defaultEnding: ClauseEnding = isInfinitive
    ? { form: 'nonPast', suffix: isJudged ? 'の は' : 'の が' }
    : { form: 'explanatory', suffix: 'の は' };
  const ending = EVALUATIVE_ADJECTIVES.get(japaneseAdjective) ?? defaultEnding;
  // The subject already has は: 彼は付き合うのが難しい.
  const followsTopic =
    ending.suffix === 'の は' && ending.form === 'nonPast' && isAnimate(getSubject(clause));
  return applyEnding(inner, followsTopic ? { ...ending, suffix: 'の が' } : ending);
}
