import { LINKS } from '../grammar/links';
import { BENEFICIARY, REASON_MARKER } from '../grammar/markers';
import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasHeadClass, isAnimatePhrase, takesRecipient } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  hasArgument,
  hasFeature,
  hasModal,
  hasParticle,
  isPlainTopic,
  replaceDependent,
  type Phrase,
  type Predicate,
  type PredicateFeature,
} from '../tree';

/** Verbs of a visitor's own actions, whose れる is respectful: 転入された方, 書かれましたか. */
const RESPECTED_INTRANSITIVES =
  /^(来る|行く|帰る|戻る|住む|働く|引っ越す|(?:引っ?越し|転入|転出|転居|加入|参加|入院|退院|受診|来院|来庁|結婚|離婚|退職|帰国|出席|欠席|妊娠|出産)する)$/;
const RESPECTED_TRANSITIVES =
  /^(飲む|吸う|書く|読む|払う|持つ|受ける|(?:申請|希望|利用|記入|予約|服用|購入|紛失)する)$/;

function hasAgent(phrase: Phrase): boolean {
  return phrase.dependents.some(
    (dependent) =>
      hasParticle(dependent, 'に', 'によって') &&
      (isAnimatePhrase(dependent) ||
        (hasHeadClass(dependent, 'vehicle') && hasFlag(getHeadLexeme(phrase), 'interpersonal'))),
  );
}

function isRespectful(phrase: Phrase, { isQuestion, isPolite, layers }: Predicate): boolean {
  const { lemma } = getHeadWord(phrase);
  const isCondition = phrase.link?.type === 'adverbial';
  // 来られますか and 来られない are about ability.
  if (/^(来る|受ける)$/.test(lemma) && (layers[0].isNegative || (!layers[0].isPast && !isCondition)))
    return false;
  if (RESPECTED_INTRANSITIVES.test(lemma)) return true;
  const isAboutListener = (isQuestion && isPolite) || isCondition || hasArgument(phrase, 'を');
  return RESPECTED_TRANSITIVES.test(lemma) && isAboutListener && !hasArgument(phrase, 'が');
}

function findPassiveMeaning(phrase: Phrase): PredicateFeature | null {
  const { predicate } = phrase;
  if (!predicate || !hasFeature(predicate, 'passive') || hasAgent(phrase)) return null;
  if (isRespectful(phrase, predicate)) return 'honorific';
  const [{ isPast, isNegative, isProgressive }] = predicate.layers;
  const sharesPotentialForm = /^(一段|カ変)/.test(getHeadWord(phrase).lastToken.conjugation);
  // 代理人は認められない is "is not accepted", not "cannot accept".
  if (/^(認める|禁じる)$/.test(getHeadWord(phrase).lemma)) return null;
  if (sharesPotentialForm && !isProgressive && (isNegative || !isPast)) return 'potential';
  const hasPatient = hasArgument(phrase, 'が') || phrase.dependents.some(isPlainTopic);
  // 財布をとられましたか, 高いと言われましたか and 医師から止められていますか have no respectful reading.
  const { lemma, lexemes } = getHeadWord(phrase);
  const isHarm =
    phrase.dependents.some(({ link }) => link === LINKS.quotation || link === LINKS.intent) ||
    hasFlag(lexemes[0], 'interpersonal') ||
    takesRecipient(lexemes) ||
    /^(とる|盗む|盗る|奪う)$/.test(lemma);
  return predicate.isPolite && predicate.isQuestion && !hasPatient && !isHarm && !hasArgument(phrase, 'から')
    ? 'honorific'
    : null;
}

/** Without an agent, られる is often the potential (食べられない) or respectful (受けられましたか). */
export function reinterpretPassive(phrase: Phrase): Phrase | null {
  const meaning = findPassiveMeaning(phrase);
  if (!meaning || !phrase.predicate) return null;
  const features = phrase.predicate.features.map((feature) => (feature === 'passive' ? meaning : feature));
  return { ...phrase, predicate: { ...phrase.predicate, features } };
}

/** The person of 未成年者にはカードは発行されない is whom the act is for, and not its agent. */
export function markPassiveBeneficiary(phrase: Phrase): Phrase | null {
  const person = phrase.dependents.find(
    (dependent) => dependent.isTopic && hasParticle(dependent, 'に') && isAnimatePhrase(dependent),
  );
  const hasThing = phrase.dependents.some(
    (dependent) =>
      (isPlainTopic(dependent) || hasParticle(dependent, 'が')) &&
      hasHeadClass(dependent, 'document', 'money'),
  );
  if (!person || !hasThing || !phrase.predicate || !hasFeature(phrase.predicate, 'passive')) return null;
  return replaceDependent(phrase, person, { ...person, marker: BENEFICIARY });
}

/** Of the two に phrases in 上司に書類にサインさせられた, the first person compels and the other belongs to the verb. */
export function markCoercer(phrase: Phrase): Phrase | null {
  if (!phrase.predicate || !hasModal(phrase.predicate, MODALS.compulsion)) return null;
  const datives = phrase.dependents.filter((dependent) => hasParticle(dependent, 'に'));
  const coercer = datives.find(isAnimatePhrase);
  if (!coercer || datives.length < 2) return null;
  return replaceDependent(phrase, coercer, { ...coercer, marker: REASON_MARKER });
}
