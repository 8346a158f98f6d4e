import type { NounPhrase } from '../context';
import { createAnaphor, createPronounPhrase } from '../generation/marking';
import { LINKS, type Link } from '../grammar/links';
import { hasFlag } from '../lexicon';
import { hasClass, isTransitive } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasArgument,
  hasFeature,
  hasParticle,
  isOrderMood,
  isPlainTopic,
  isSequenced,
  type Phrase,
} from '../tree';
import { findArgument, type Clause } from './clause-model';
import { hasHonorificPrefix } from './register';
import { OBJECT, SUBJECT } from './role-map';

const CUE_VERB = /^(言う|合図する|指示する|案内する)$/;
/** The lexicon lists these causatives as verbs of their own. */
const LISTED_CAUSATIVE = /^(飲ませる|食べさせる|寝かせる|寝かす|持たせる|通わせる)$/;

function listLaterPhrases({ phrase: { dependents } }: Clause, subordinate: Phrase): Phrase[] {
  return dependents.slice(dependents.indexOf(subordinate) + 1);
}

/** In 電話したら母が出た the subject enters after the first clause, so it is not the one who called. */
function hasNewSubject(clause: Clause, subordinate: Phrase): boolean {
  return listLaterPhrases(clause, subordinate).some(
    (phrase) => !phrase.predicate && hasParticle(phrase, 'が'),
  );
}

/** Someone else acts while the listener waits (点滴を外すまで), gives the cue (配ったら), or handles what is the listener's. */
function isOtherPartyAction(clause: Clause, subordinate: Phrase, link: Link): boolean {
  const { context } = clause;
  const { predicate, dependents } = subordinate;
  if (!context.isAddressed || link.type !== 'adverbial' || !predicate) return false;
  if (hasFeature(predicate, 'humble', 'honorific', 'passive')) return false;
  const hasListenerObject = dependents.some(
    (dependent) => hasParticle(dependent, OBJECT) && hasHonorificPrefix(dependent.words[0]),
  );
  const { lemma, lexemes } = getHeadWord(subordinate);
  const isCue =
    isOrderMood(clause.predicate.mood) &&
    link.template === LINKS.consequence.template &&
    (isTransitive(lexemes) || CUE_VERB.test(lemma));
  return link === LINKS.until || link === LINKS.during || hasListenerObject || isCue;
}

function isCausative({ predicate, phrase }: Clause): boolean {
  return hasFeature(predicate, 'causative') || LISTED_CAUSATIVE.test(getHeadWord(phrase).lemma);
}

/** The furniture falls in 倒れないように家具を固定する, and whoever is told acts in 寝るように言う. */
function hasOtherSubject(clause: Clause, subordinate: Phrase, link: Link): boolean {
  const { lexemes, predicate, context } = clause;
  // The one kept home has the fever in 熱が出たら休ませてください.
  if (isCausative(clause) && link.type === 'adverbial') return true;
  // The shop may be busy in 忙しいときだけ手伝う, and anyone may have the need in 必要なときだけ電話する.
  if (link.isExclusive && subordinate.category !== 'verb') return true;
  // Either party may be the one in 脱水しているので点滴しましょう or 帰るとき返してもらえますか.
  if (predicate.mood === 'hortative' && !isSequenced(subordinate) && context.isMedical) return true;
  if (
    predicate.mood === 'request' &&
    predicate.isQuestion &&
    link.type === 'adverbial' &&
    !subordinate.predicate?.features.includes('honorific')
  )
    return true;
  // The husband in 頼んだのに、夫は何もしない is named only after the clause, and need not be its subject.
  const isContrast = link.template.startsWith('kahit na') || (link === LINKS.consequence && context.isPast);
  const isLaterTopic = (dependent: Phrase): boolean =>
    isPlainTopic(dependent) && getHeadLexeme(dependent).tl !== 'ako';
  // The speaker waited in 待っていたのに、なぜ来なかったの, and the listener promised in 約束したのに.
  const isReproach = predicate.isQuestion || hasFeature(predicate, 'shared');
  if (isContrast && isReproach && link !== LINKS.consequence) return true;
  if (
    isContrast &&
    subordinate.category === 'verb' &&
    listLaterPhrases(clause, subordinate).some(isLaterTopic)
  )
    return true;
  const isDeliberate =
    hasFlag(getHeadLexeme(subordinate), 'personal') ||
    isTransitive(getHeadWord(subordinate).lexemes) ||
    hasArgument(subordinate, 'を');
  return link === LINKS.intent && (hasFlag(lexemes[0], 'speech') || !isDeliberate);
}

/** The daughter in 娘は薬を飲んでも熱が下がらない owns the main subject, and takes the medicine. */
function findSubjectOwner(clause: Clause): NounPhrase | undefined {
  const subject = findArgument(clause, SUBJECT);
  const owner = clause.phrase.dependents
    .filter(isPlainTopic)
    .map(getHeadLexeme)
    .find((lexeme) => hasClass(lexeme, 'person'));
  if (!owner || !subject || hasClass(subject.nounPhrase.head, 'person')) return undefined;
  if (owner.kind !== 'pronoun') return createPronounPhrase('siya');
  return createPronounPhrase(owner.tl === 'ikaw' ? clause.context.listener : owner.tl);
}

/** Whether the main subject tells nothing about the subordinate clause, which then infers its own. */
function isIndependent(clause: Clause, link: Link): boolean {
  const { predicate } = clause;
  const subject = findArgument(clause, SUBJECT);
  // The one who asked in 頼んだのに直してくれない is not the one who does the favour.
  const isFavour =
    hasFeature(predicate, 'favourReceived') ||
    (link.type === 'adverbial' && hasFeature(predicate, 'favourGiven') && !subject?.isImplied);
  // In 薬を飲んでも熱が下がらない, whoever has the fever takes the medicine.
  const undergoer = subject ?? findArgument(clause, OBJECT);
  return isFavour || (undergoer !== undefined && hasClass(undergoer.nounPhrase.head, 'illness', 'body'));
}

/** Whoever made the mistake in ミスをして叱られた is scolded, and does not scold. */
function findPatient(clause: Clause): NounPhrase | null | undefined {
  const patient = findArgument(clause, OBJECT)?.nounPhrase;
  return patient && hasClass(patient.head, 'person') ? createAnaphor(patient) : undefined;
}

/** Returns what the omitted subject of `subordinate` refers to: null leaves it out, and undefined lets it be inferred. */
export function findSharedSubject(
  clause: Clause,
  subordinate: Phrase,
  link: Link,
): NounPhrase | null | undefined {
  const { predicate, lexemes, options, context } = clause;
  const subject = findArgument(clause, SUBJECT);
  if (hasFeature(predicate, 'governed')) return options.impliedSubject;
  if (link.omitsSubject || subject?.isGap || options.impliedSubject === null) return null;
  if (hasOtherSubject(clause, subordinate, link) || isOtherPartyAction(clause, subordinate, link))
    return null;
  // Someone else called in 電話したのに誰も出なかった.
  if (link.type === 'adverbial' && hasFlag(subject?.nounPhrase.head, 'negative')) return null;
  if (subject?.isTopic) return createAnaphor(subject.nounPhrase);
  const owner = findSubjectOwner(clause);
  if (owner) return owner;
  // 日本に来て何年ですか asks about the listener.
  if (link === LINKS.since && predicate.isQuestion) return createPronounPhrase(context.listener);
  // A clause joined by "but" or "so" is as independent as a sentence.
  if (link.strength === 3 || link === LINKS.since) return undefined;
  if (hasFeature(predicate, 'passive') && !context.isImpersonal) return findPatient(clause);
  if (isIndependent(clause, link)) return undefined;
  if (link.type === 'adverbial' && hasNewSubject(clause, subordinate) && !subject?.isImplied)
    return context.isPast ? undefined : null;
  if (subject) return createAnaphor(subject.nounPhrase);
  // The speaker lost in 負けて悔しかった, although the adjective takes no subject.
  const isSubjectless = !lexemes[0].verb || hasFlag(lexemes[0], 'impersonal');
  return context.isPast && !context.isImpersonal && isSubjectless ? undefined : null;
}
