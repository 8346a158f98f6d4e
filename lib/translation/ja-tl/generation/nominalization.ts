import type { Context } from '../context';
import type { Lexeme } from '../lexicon';
import { isAnimatePhrase, isPseudoVerb, isTransitive } from '../semantics';
import { getHeadLexeme, getHeadWord, hasArgument, hasFeature, hasParticle, type Phrase } from '../tree';
import { findDegree } from './degree';

export interface Nominalization {
  head: Lexeme;
  /** Whether the text is a clause with its own linker. */
  isClause: boolean;
}

export interface NominalizationOptions {
  /** Whether the predicate identifies the noun: 来たのは田中さんです. */
  isIdentified?: boolean;
  /** Whether the event has yet to happen: 母が来るのを待つ. */
  isPending?: boolean;
}

/** Whether `clause` is an adjective with nothing but degree adverbs. */
export function isBareAdjective(clause: Phrase): boolean {
  return clause.category === 'adjective' && clause.dependents.every(findDegree);
}

/** Whether a clause can become a gerund, which has a subject and a negation but no tense: "ang hindi pagpasok mo". */
function isTenseless(clause: Phrase): boolean {
  const { predicate, category } = clause;
  if (!predicate || category !== 'verb' || isPseudoVerb(getHeadLexeme(clause))) return false;
  const [{ isPast, isProgressive }, ...outerLayers] = predicate.layers;
  return outerLayers.length === 0 && !isPast && !isProgressive && !hasFeature(predicate, 'potential');
}

/** Whether a clause states a fact (彼が来たこと) as opposed to naming an activity (泳ぐこと). */
export function isFactual(clause: Phrase): boolean {
  const hasSubject = hasArgument(clause, 'が') || clause.dependents.some(({ isTopic }) => isTopic);
  return hasSubject || !isTenseless(clause) || clause.predicate?.layers[0].isNegative === true;
}

/** Whether the nominalised clause stands for its own object: 彼が言ったこと is "what he said". */
function lacksObject(clause: Phrase, isPossessed: boolean): boolean {
  const { predicate, dependents } = clause;
  // 怒る may take an object, but 怒ったこと is the fact and not the one who was scolded.
  if (
    !predicate ||
    hasFeature(predicate, 'passive', 'appositive') ||
    !isTransitive(getHeadWord(clause).lexemes) ||
    getHeadWord(clause).lemma === '怒る'
  )
    return false;
  const isObject = (dependent: Phrase): boolean =>
    hasParticle(dependent, 'を', 'と') ||
    dependent.link?.type === 'quotation' ||
    (hasParticle(dependent, 'が') && !isAnimatePhrase(dependent));
  return (isPossessed || isFactual(clause) || hasArgument(clause, 'の')) && !dependents.some(isObject);
}

/** Whether の stands for a person or a thing: 安いの, 来たのは田中さんだ. */
function isHeadless(phrase: Phrase, clause: Phrase, isIdentified: boolean, context: Context): boolean {
  if (isBareAdjective(clause) || lacksObject(clause, context.namesOwner ?? false)) return true;
  return (
    getHeadWord(phrase).lastToken.key === 'の' && (isIdentified || (phrase.isTopic && !isTenseless(clause)))
  );
}

/** 安いの is "ang mura", 泳ぐこと "ang paglangoy", and 彼が来たこと "na dumating siya". */
export function translateNominalization(
  phrase: Phrase,
  clause: Phrase,
  { isIdentified = false, isPending = false }: NominalizationOptions,
  context: Context,
): Nominalization {
  const createHead = (tl: string): Lexeme => ({
    kind: 'noun',
    tl,
    semanticClass: 'abstract',
    flags: ['definite'],
  });
  if (isHeadless(phrase, clause, isIdentified, context)) {
    const text = context.generateClause(clause, context, {
      position: 'relative',
      antecedent: { kind: 'noun', tl: '', semanticClass: isAnimatePhrase(phrase) ? 'person' : undefined },
    });
    const isMatter = getHeadWord(phrase).lastToken.key === 'こと' && isBareAdjective(clause);
    return { head: createHead(isMatter ? `bagay na ${text}` : text), isClause: false };
  }
  // 夢は医者になることだ names an activity, with the infinitive.
  if (phrase.predicate && isTenseless(clause) && !hasArgument(clause, 'が')) {
    const text = context.generateClause(clause, context, {
      position: 'subordinate',
      form: 'infinitive',
      impliedSubject: null,
    });
    return { head: createHead(text), isClause: false };
  }
  const isReported = hasParticle(phrase, 'を', 'が') && hasArgument(clause, 'が');
  const isGerund = isTenseless(clause) && !isReported;
  const text = context.generateClause(clause, context, {
    position: 'subordinate',
    form: isGerund ? 'gerund' : isPending ? 'infinitive' : undefined,
    impliedSubject: null,
  });
  return { head: createHead(isGerund ? text : `na ${text}`), isClause: !isGerund };
}
