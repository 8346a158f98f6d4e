import { hasHeadClass, isAmountLexeme, isAnimatePhrase, isPerson, isTransitive } from '../semantics';
import { getHeadLexeme, getHeadWord, hasParticle, isComplement, isPlainTopic, isTemporal } from '../tree';
import { isRelative, type Attachment, type Penalty } from './attachment';

/** The breakfast of 朝食は食べずに来てください is the object of the first verb, since the second takes none. */
function isSubordinateObject({ dependent, head, next, following, siblings }: Attachment): boolean {
  // The child is fetched in 子どもは母が迎えに行く.
  if (head.link?.isGoal && hasParticle(next, 'が')) return isPlainTopic(dependent);
  if (!isPlainTopic(dependent) || isAnimatePhrase(dependent) || !following?.predicate) return false;
  const lacksObject =
    isTransitive(getHeadWord(head).lexemes) && !siblings.some((sibling) => hasParticle(sibling, 'を'));
  // The first verb also takes the topic of 注射はしないで and of 薬は3日飲んだら.
  const isBound =
    (next === head && getHeadWord(head).lemma === 'する') ||
    (siblings.includes(next) && isAmountLexeme(getHeadLexeme(next)) && !next.marker);
  if (lacksObject && isBound) return true;
  return (
    lacksObject &&
    following.predicate.mood !== 'statement' &&
    /^(来る|くる|行く|出る|出かける|帰る|つける|注意する|待つ|寝る)$/.test(getHeadWord(following).lemma)
  );
}

export const TOPIC_PENALTIES: Penalty[] = [
  // The last clause of 夫は話せないので、私が話す has a subject of its own.
  [
    6,
    ({ dependent, siblings }) =>
      isPlainTopic(dependent) &&
      isPerson(dependent) &&
      siblings[0]?.link?.strength === 3 &&
      siblings.some((sibling) => hasParticle(sibling, 'が') && isPerson(sibling)),
  ],
  // The fever is the only subject that the first verb of 熱は下がったのに、せきが続く can have.
  [
    8,
    ({ dependent, next, siblings }) =>
      isPlainTopic(dependent) &&
      !isAnimatePhrase(dependent) &&
      next === siblings[0] &&
      next.category === 'verb' &&
      next.link?.type === 'adverbial' &&
      !isTransitive(getHeadWord(next).lexemes) &&
      siblings.some((sibling) => hasParticle(sibling, 'が')),
  ],
  // A relative clause marks its subject with が or の, not は.
  [14, ({ head }) => isRelative(head)],
  // A topic belongs to the main clause.
  [7, (attachment) => attachment.head.link?.type === 'adverbial' && !isSubordinateObject(attachment)],
  // A person or a report says or thinks what is quoted; another topic is what the quotation is about.
  [
    7,
    ({ dependent, head }) =>
      isComplement(head) &&
      (isAnimatePhrase(dependent) ||
        isTemporal(dependent) ||
        dependent.marker !== null ||
        hasHeadClass(dependent, 'document', 'place')),
  ],
  // A topic covers a whole series of て clauses.
  [
    3,
    ({ head }) =>
      head.link?.type === 'coordinate' &&
      head.link.strength < 3 &&
      !head.hasComma &&
      head.category === 'verb',
  ],
  // Two topics of one kind contrast, and so belong to different predicates.
  [
    9,
    ({ dependent, siblings }) =>
      isPlainTopic(dependent) &&
      siblings.some((sibling) => isPlainTopic(sibling) && isPerson(sibling) === isPerson(dependent)),
  ],
  // A subordinate verb with its own subject needs no topic.
  [
    4,
    ({ head, siblings, isRoot }) =>
      !isRoot &&
      head.category === 'verb' &&
      !/^(ある|いる|できる)$/.test(getHeadWord(head).lemma) &&
      siblings.some((sibling) => hasParticle(sibling, 'が')),
  ],
];
