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
  isPlainTopic,
  type Phrase,
} from '../tree';
import { findArgument, type Clause } from './clause-model';
import { OBJECT, SUBJECT } from './role-map';

/** In 電話したら母が出た the subject enters after the first clause, so it is not the one who called. */
function hasNewSubject({ phrase: { dependents } }: Clause, subordinate: Phrase): boolean {
  return dependents
    .slice(dependents.indexOf(subordinate) + 1)
    .some((dependent) => !dependent.predicate && hasParticle(dependent, 'が'));
}

/** Returns what the omitted subject of `subordinate` refers to: null leaves it out, and undefined lets it be inferred. */
export function findSharedSubject(
  clause: Clause,
  subordinate: Phrase,
  link: Link,
): NounPhrase | null | undefined {
  const { predicate, lexemes, options, context } = clause;
  const subject = findArgument(clause, SUBJECT);
  const object = findArgument(clause, OBJECT);
  if (hasFeature(predicate, 'governed')) return options.impliedSubject;
  const isReportedOrder = link === LINKS.intent && hasFlag(lexemes[0], 'speech');
  if (isReportedOrder || link.omitsSubject || subject?.isGap || options.impliedSubject === null) return null;
  // The furniture falls in 倒れないように家具を固定する.
  const isDeliberate =
    hasFlag(getHeadLexeme(subordinate), 'personal') ||
    isTransitive(getHeadWord(subordinate).lexemes) ||
    hasArgument(subordinate, 'を');
  if (link === LINKS.intent && !isDeliberate) return null;
  // It is the one kept home, not the listener, who has the fever in 熱が出たら休ませてください.
  if (hasFeature(predicate, 'causative') && link.type === 'adverbial') return null;
  if (subject?.isTopic) return createAnaphor(subject.nounPhrase);
  // The daughter in 娘は薬を飲んでも熱が下がらない owns the subject, and takes the medicine.
  const owner = clause.phrase.dependents.find(
    (dependent) => isPlainTopic(dependent) && hasClass(getHeadLexeme(dependent), 'person'),
  );
  if (owner && subject && !hasClass(subject.nounPhrase.head, 'person')) {
    const { kind, tl } = getHeadLexeme(owner);
    return createPronounPhrase(kind !== 'pronoun' ? 'siya' : tl === 'ikaw' ? context.listener : tl);
  }
  // A clause joined by "but" or "so" is as independent as a sentence.
  if (link.strength === 3 || link === LINKS.since) return undefined;
  // Whoever made the mistake in ミスをして叱られた is scolded, and does not scold.
  if (hasFeature(predicate, 'passive') && !context.isImpersonal)
    return object && !object.nounPhrase.isClause && hasClass(object.nounPhrase.head, 'person')
      ? createAnaphor(object.nounPhrase)
      : undefined;
  const isAdverbial = link.type === 'adverbial';
  if (
    hasFeature(predicate, 'favourReceived') ||
    (isAdverbial && hasFeature(predicate, 'favourGiven') && !subject?.isImplied)
  )
    return undefined;
  // In 薬を飲んでも熱が下がらない, whoever has the fever takes the medicine.
  const undergoer = subject ?? object;
  if (undergoer && hasClass(undergoer.nounPhrase.head, 'illness', 'body')) return undefined;
  if (isAdverbial && hasNewSubject(clause, subordinate) && !subject?.isImplied)
    return context.isPast ? undefined : null;
  if (subject) return createAnaphor(subject.nounPhrase);
  // The speaker lost in 負けて悔しかった, although the adjective takes no subject.
  return context.isPast && !context.isImpersonal && !lexemes[0].verb ? undefined : null;
}
