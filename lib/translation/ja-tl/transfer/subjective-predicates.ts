import { MODALS } from '../grammar/modals';
import {
  getHeadWord,
  hasFeature,
  hasModal,
  hasNegation,
  hasParticle,
  type Phrase,
  type Predicate,
} from '../tree';

/** Japanese states these sensations and attitudes directly only of the speaker. */
const SUBJECTIVE_PREDICATE =
  /^(痛い|いたい|痛む|(痛|かゆ|苦し)くなる|かゆい|痒い|苦しい|だるい|眠い|つらい|辛い|しびれる|すく|空く|渇く|うれしい|嬉しい|寂しい|さびしい|悲しい|怖い|忙しい|好き|大好き|嫌い|苦手|元気|幸せ|楽しみ|困る|待つ|知る|分かる|わかる|思う|覚える|愛する|信じる|急ぐ|向かう|住む|(応援|感謝|心配|期待)する)$/;
/** A patient reports these symptoms, as the subject of any verb: せきが出る, but not せきをする. */
const FELT_SYMPTOM = /^(せき|咳|めまい|吐き気|動悸|息切れ)$/;

function isFeltSymptom(noun: Phrase): boolean {
  return hasParticle(noun, 'が') && FELT_SYMPTOM.test(getHeadWord(noun).surface);
}

/** Whether the clause states what only its speaker can know, or has a form that points to the speaker. */
export function isSubjective(phrase: Phrase, predicate: Predicate): boolean {
  return (
    SUBJECTIVE_PREDICATE.test(getHeadWord(phrase).lemma) ||
    phrase.dependents.some(isFeltSymptom) ||
    predicate.isExplanatory === true ||
    hasFeature(predicate, 'humble', 'favourOffered', 'favourGiven', 'favourReceived', 'unintended') ||
    hasModal(predicate, MODALS.desire, MODALS.intention) ||
    (hasFeature(predicate, 'potential') && hasNegation(predicate))
  );
}
