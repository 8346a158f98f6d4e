import { LINKS } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import { hasHeadClass, isAnimatePhrase, isTransitive } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasFeature,
  hasModal,
  hasNoun,
  hasParticle,
  isSequenced,
  type Phrase,
} from '../tree';

const CHILD_NOUN = /子|児童|生徒/;
/** A school asks a parent to have a child do these. */
const PUPIL_VERB = /^(登校|登園|下校|持参)する$/;
const PRESCHOOL_NOUN = /^(保育園|保育所|幼稚園|こども園|園)$/;
const SCHOOL_NOUN = /^[小中]?学校$/;
/** よかったら and できたら only soften a request. */
const SOFTENING_PREDICATE = /^(よい|いい|良い|よろしい|できる|出来る)$/;

/** Whether `dependent` is the condition of a rule: 熱が下がっても, 帰ったら. */
function isRuleCondition(dependent: Phrase): boolean {
  const { link, dependents } = dependent;
  if (link?.isOfficial) return true;
  if (link === LINKS.consequence) return !SOFTENING_PREDICATE.test(getHeadWord(dependent).lemma);
  const concernsSymptom = dependents.some((noun) => hasHeadClass(noun, 'illness'));
  return concernsSymptom && link?.type === 'adverbial' && link !== LINKS.cause;
}

/** Whether `dependent` shows that someone other than the speaker is made to perform `verb`. */
function indicatesCausee(dependent: Phrase, verb: Phrase): boolean {
  const isChild = hasParticle(dependent, 'を', 'に') && CHILD_NOUN.test(getHeadWord(dependent).surface);
  const isOtherPerson =
    hasParticle(dependent, 'を') &&
    isAnimatePhrase(dependent) &&
    getHeadLexeme(dependent).tl !== 'ako' &&
    !isTransitive(getHeadWord(verb).lexemes);
  // 登校させず、休ませてください has one causee for both verbs.
  const isCausativeClause =
    dependent.predicate !== null &&
    dependent.link?.strength !== 3 &&
    hasFeature(dependent.predicate, 'causative');
  return (
    isChild ||
    isOtherPerson ||
    isCausativeClause ||
    (isSequenced(dependent) && dependent.dependents.some((inner) => indicatesCausee(inner, verb)))
  );
}

/** Whether `dependent` is a diagnosis (水ぼうそうなので) or a length of time (3日間). */
function isDiagnosisOrDuration(dependent: Phrase): boolean {
  if (dependent.link === LINKS.reason) return hasHeadClass(dependent, 'illness');
  return dependent.words.some(({ lexemes }) => lexemes[0].kind === 'duration');
}

/** Whether `verb` keeps a child home. 学校を休ませてください alone may be a student's own request. */
function isChildAbsence(verb: Phrase): boolean {
  if (getHeadWord(verb).lemma !== '休む') return false;
  return (
    hasNoun(verb, PRESCHOOL_NOUN) ||
    (hasNoun(verb, SCHOOL_NOUN) && verb.dependents.some(isDiagnosisOrDuration))
  );
}

/** させてください asks "let me", except in a notice or about someone else: 自宅で待機させてください. */
export function reinterpretCausativeRequest(phrase: Phrase): Phrase | null {
  const { predicate, dependents } = phrase;
  if (!predicate || !hasModal(predicate, MODALS.permission) || !hasFeature(predicate, 'humble')) return null;
  const isInstruction =
    dependents.some(isRuleCondition) || PUPIL_VERB.test(getHeadWord(phrase).lemma) || isChildAbsence(phrase);
  if (!isInstruction && !dependents.some((dependent) => indicatesCausee(dependent, phrase))) return null;
  return {
    ...phrase,
    predicate: {
      ...predicate,
      layers: [predicate.layers[0]],
      mood: 'request',
      isQuestion: false,
      features: ['causative'],
    },
  };
}
