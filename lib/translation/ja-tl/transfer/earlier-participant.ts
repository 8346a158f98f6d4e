// Whether a person named in an earlier clause is the subject that a later clause omits.
import type { NounPhrase } from '../context';
import { createPronounPhrase } from '../generation/marking';
import { LINKS } from '../grammar/links';
import { hasHeadClass, isPersonNoun } from '../semantics';
import {
  getHeadWord,
  hasFeature,
  hasNegation,
  hasParticle,
  hasPastTense,
  isSequenced,
  joinSurfaces,
  type Phrase,
} from '../tree';
import type { Clause } from './clause-model';

const SYMPTOM_VERB = /^(吐く|倒れる|震える|痛がる|気絶する|けいれんする|入院する|発熱する)$/;
const INJURY_VERB = /^(転ぶ|落ちる|けがする|怪我する|骨折する|やけどする|ぐったりする)$/;
const BODILY_FUNCTION = /^(飲|食べ|歩|立[つて]|座|動[くけ]|起き|話[すせ]|しゃべ|曲げ|息|呼吸)/;
const SLEEP_VERB = /^(眠|寝)/;
const CONTACT_VERB = /^(かける|呼ぶ|誘う|待つ|頼む|起こす|送る|(?:電話|メール|連絡|招待)する)$/;
const RESPONSE_VERB = /^(出る|来る|くる|答える|応じる|起きる|現れる|返事する|返信する)$/;
const ABSENCE = /^(遅い|遅くなる|留守|出張|出張中|残業|夜勤)$/;
const SUBSTITUTION_ADVERB = /^(先に?|代わりに?|[1一]人で?)$/;

/** Whether `phrase`, or a て clause before it, names a person with が. */
function namesPatient({ dependents }: Phrase): boolean {
  return dependents.some((dependent) =>
    isSequenced(dependent)
      ? namesPatient(dependent)
      : hasParticle(dependent, 'が') && isPersonNoun(dependent),
  );
}

function reportsAilment(phrase: Phrase): boolean {
  const { lemma } = getHeadWord(phrase);
  return (
    SYMPTOM_VERB.test(lemma) ||
    INJURY_VERB.test(lemma) ||
    phrase.dependents.some((dependent) => hasHeadClass(dependent, 'illness', 'body'))
  );
}

/** The child vomits in 子どもが頭を打ったあと吐いた, and cannot walk in 子どもが転んで歩けない. */
export function describesEarlierPatient({ phrase, predicate, subordinates }: Clause): boolean {
  const { lemma } = getHeadWord(phrase);
  const histories = subordinates.filter(namesPatient);
  const isSymptom =
    SYMPTOM_VERB.test(lemma) ||
    phrase.dependents.some((dependent) => hasParticle(dependent, 'が') && hasHeadClass(dependent, 'illness'));
  // The carer is the one who had no sleep in 子どもが熱を出して眠れなかった.
  const isSleepless = SLEEP_VERB.test(lemma) && !hasPastTense(predicate);
  const isInability = hasNegation(predicate) && hasFeature(predicate, 'potential');
  const isImpairment = isInability && (BODILY_FUNCTION.test(lemma) || isSleepless);
  if (predicate.mood !== 'statement') return false;
  return (isSymptom && histories.length > 0) || (isImpairment && histories.some(reportsAilment));
}

/** Returns the call or the invitation of 誘ったけど来なかった, to which someone else responds. */
function findContactClause({ phrase, predicate, subordinates }: Clause): Phrase | undefined {
  if (!RESPONSE_VERB.test(getHeadWord(phrase).lemma) || !hasNegation(predicate)) return undefined;
  return subordinates.find(
    (subordinate) =>
      (subordinate.link === LINKS.contrast || subordinate.link?.template.startsWith('kahit')) &&
      CONTACT_VERB.test(getHeadWord(subordinate).lemma) &&
      subordinate.predicate !== null &&
      !hasFeature(subordinate.predicate, 'passive', 'favourGiven', 'favourReceived') &&
      !subordinate.dependents.some((dependent) => hasParticle(dependent, 'が') && isPersonNoun(dependent)),
  );
}

/** Returns the person who does not respond: null when unnamed, and undefined when `clause` is no response. */
export function findContactedPerson(clause: Clause): NounPhrase | null | undefined {
  const contact = findContactClause(clause);
  if (!contact) return undefined;
  const isNamed = contact.dependents.some(
    (dependent) => hasParticle(dependent, 'に', 'を') && isPersonNoun(dependent),
  );
  if (isNamed) return createPronounPhrase('siya');
  return clause.predicate.isQuestion ? undefined : null;
}

/** The speaker sleeps in 夫は遅いので先に寝る, but the husband does in 夫は疲れたので先に寝る. */
export function actsWithoutAbsentPerson({ phrase, subordinates }: Clause): boolean {
  const isAbsence = ({ words }: Phrase): boolean => words.some(({ lemma }) => ABSENCE.test(lemma));
  return (
    phrase.dependents.some(({ words }) => SUBSTITUTION_ADVERB.test(joinSurfaces(words))) &&
    subordinates.some((subordinate) => subordinate.link === LINKS.reason && isAbsence(subordinate))
  );
}
