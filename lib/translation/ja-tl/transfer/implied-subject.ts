import type { NounPhrase } from '../context';
import { createAnaphor, createPronounPhrase } from '../generation/marking';
import { LINKS } from '../grammar/links';
import { MODALS } from '../grammar/modals';
import { hasFlag } from '../lexicon';
import { hasClass, isAnimatePhrase, isExistential, isTransitive } from '../semantics';
import {
  getHeadLexeme,
  getHeadWord,
  getOuterLayer,
  hasArgument,
  hasFeature,
  hasFocus,
  hasModal,
  hasParticle,
  isComplement,
  isPlainTopic,
  type Phrase,
} from '../tree';
import { describesPlace, findArgument, getMood, type Clause } from './clause-model';
import { OBJECT, SETTING } from './role-map';

const SPEAKER = 'ako';
/** The potential of these verbs is a person's own ability. */
const SKILL_VERB = /^(泳ぐ|読む|書く|話す|弾く|来る|行く|眠る|寝る|歩く|帰る|歌う|作る|運転する)$/;
/** These exist without an owner: 返事がない does not say that the speaker has no answer. */
const UNOWNED_NOUN =
  /^(sagot|reply|balita|kontak|paliwanag|pagkakaiba|pagbabago|epekto|paraan|dahilan|patakaran|limitasyon|kahulugan|abnormalidad|panganib|reaksiyon|kurso|sistema|tsismis)\b/;
/** The negative potential of these verbs tells what is not allowed. */
const RESTRICTED_VERB = /する$|^(使う|入る|もらう|受け付ける)$/;

/** The topic of an earlier clause stays the subject of the clauses that follow it. */
function findEarlierTopic(subordinates: Phrase[], isOuterSequence = true): Phrase | undefined {
  for (const subordinate of subordinates
    .filter(({ link }) => link?.type === 'coordinate' || link === LINKS.similarity)
    .reverse()) {
    const isSequence =
      isOuterSequence && (subordinate.link?.aspect === 'inherited' || subordinate.link === LINKS.similarity);
    const isSubject = (phrase: Phrase): boolean =>
      isPlainTopic(phrase) || (isSequence && hasParticle(phrase, 'が') && isAnimatePhrase(phrase));
    const topic =
      subordinate.dependents.find(isSubject) ?? findEarlierTopic(subordinate.dependents, isSequence);
    if (topic) return topic;
  }
  return undefined;
}

function referToTopic(topic: Phrase, { subordinates, includesSubject }: Clause): NounPhrase | null {
  const head = getHeadLexeme(topic);
  if (head.kind === 'pronoun') return createAnaphor(createPronounPhrase(head.tl));
  if (includesSubject || subordinates.every(({ link }) => link?.strength !== 3)) return null;
  return createPronounPhrase(isAnimatePhrase(topic) && !hasClass(head, 'organization') ? 'siya' : 'ito');
}

/** Whether someone has the thing, as opposed to its merely existing: "May lagnat ako", but "May bangko". */
function isPossession(clause: Clause): boolean {
  const entity = findArgument(clause, OBJECT)?.nounPhrase.head;
  const { lemma } = getHeadWord(clause.phrase);
  // 家にいました tells where someone was.
  const isWhereabouts = lemma === 'いる' && !entity && findArgument(clause, 'に') !== undefined;
  if (lemma.startsWith('持') || isWhereabouts) return true;
  const hasLocation = clause.arguments.some(
    ({ role, nounPhrase }) => ['に', 'で'].includes(role) && !hasClass(nounPhrase.head, 'time'),
  );
  if (entity?.kind !== 'noun' || hasLocation) return false;
  if (hasClass(entity, 'abstract'))
    return !UNOWNED_NOUN.test(entity.tl) && (clause.predicate.isQuestion || !clause.context.isOfficial);
  if (/^(trabaho|lakad|appointment|pasok)$/.test(entity.tl)) return true;
  const isRelative = hasFlag(entity, 'owned') || hasFlag(entity, 'personal') || entity.noun !== undefined;
  return isRelative || hasClass(entity, 'illness', 'money', 'time', 'document', 'body');
}

function canHavePersonalSubject(clause: Clause): boolean {
  const { lexemes, predicate } = clause;
  const [lexeme] = lexemes;
  if (hasFeature(predicate, 'passive') || lexeme.tl === 'pahingi') return false;
  if (hasModal(predicate, MODALS.desire, MODALS.intention) || getMood(clause) !== 'statement') return true;
  // 申請には書類が必要だ says what the application needs.
  // A polite お弁当が必要です is as often the listener's need as the speaker's.
  if (lexeme.tl === 'kailangan')
    return !predicate.isPolite && !findArgument(clause, 'に') && !hasFlag(lexeme, 'impersonal');
  const isAge = [lexeme.tl, ...clause.arguments.map(({ nounPhrase }) => nounPhrase.text)].some((text) =>
    text.endsWith(' taong gulang'),
  );
  // The translation of 食欲がない holds its noun, and still needs the one who lacks it.
  const isLack = clause.includesSubject && /^walang (gana|pera|oras|malay|trabaho|lakas)$/.test(lexeme.tl);
  // 一人で住むのは寂しい holds for anyone.
  if (clause.infinitive && ['malungkot', 'masaya'].includes(lexeme.tl)) return false;
  if (isAge || isLack || (hasFlag(lexeme, 'personal') && lexeme.kind !== 'noun')) return true;
  if (clause.includesSubject || hasFlag(lexeme, 'impersonal')) return false;
  return isExistential(lexemes) ? isPossession(clause) : lexeme.verb !== undefined;
}

/** 申請できます and 使えますか are about what anyone may do, where 泳げます tells what the speaker can. */
function statesRule({ predicate, phrase, lexemes }: Clause): boolean {
  if (
    !hasFeature(predicate, 'potential') ||
    hasModal(predicate, MODALS.desire) ||
    getOuterLayer(predicate).isPast ||
    hasFlag(lexemes[0], 'stative')
  )
    return false;
  const { lemma } = getHeadWord(phrase);
  const isSkill =
    phrase.dependents.some((dependent) => hasClass(getHeadLexeme(dependent), 'language')) ||
    SKILL_VERB.test(lemma);
  // 払えません is the speaker's trouble, where ここでは吸えません is a rule.
  const isDenied =
    predicate.layers[0].isNegative || phrase.dependents.some((dependent) => hasFocus(dependent, 'しか'));
  const isRestriction =
    RESTRICTED_VERB.test(lemma) ||
    phrase.dependents.some((dependent) => dependent.isTopic && hasParticle(dependent, 'で'));
  return !isSkill && (predicate.isQuestion || !isDenied || isRestriction);
}

/** 急げば間に合います holds for anyone, and is as often advice as a plan. */
function isGeneralCondition({ predicate, subordinates, context }: Clause): boolean {
  const isPlain =
    predicate.layers.length === 1 &&
    !predicate.isQuestion &&
    !context.isPast &&
    !predicate.layers[0].isNegative;
  return (
    isPlain &&
    subordinates.some(
      (subordinate) =>
        (subordinate.link === LINKS.condition ||
          ([LINKS.generalCondition, LINKS.concession].some((link) => link === subordinate.link) &&
            subordinate.predicate?.layers[0].isNegative)) &&
        !hasArgument(subordinate, 'が'),
    )
  );
}

/** Hearsay and guesses are about other people. */
function isReported({ predicate, lexemes, phrase }: Clause): boolean {
  // 帰れないと思う is about the speaker, and 元気そうだ never is.
  const isGuess =
    hasFeature(predicate, 'conjecture') ||
    (predicate.opener !== undefined && !hasFeature(predicate, 'potential')) ||
    (hasModal(predicate, MODALS.appearance) && !lexemes[0].verb) ||
    hasModal(predicate, MODALS.resemblance, MODALS.report, MODALS.belief, MODALS.risk, MODALS.danger);
  // と言っていた reports what someone else said.
  const isRelayed =
    hasFlag(lexemes[0], 'speech') &&
    predicate.layers[0].isProgressive &&
    !predicate.layers[0].isNegative &&
    phrase.dependents.some(isComplement);
  return isGuess || isRelayed || predicate.clitics.includes('raw');
}

function isAboutSpeaker(clause: Clause): boolean {
  const { predicate, context, lexemes, options } = clause;
  if (hasModal(predicate, MODALS.desire, MODALS.intention) && options.position === 'main') return true;
  // この店では古本を売っている is about the shop, and 日本では靴を脱ぐ about a custom.
  if (describesPlace(clause)) return false;
  // この薬は眠くなる is about the medicine.
  const hasCause = clause.arguments.some(
    ({ role, nounPhrase }) => role === SETTING && hasClass(nounPhrase.head, 'substance', 'thing'),
  );
  if (hasCause && !context.isPast) return false;
  // ごみは回収しません and 落とし物は事務室で預かっています tell what an office does.
  const isService =
    getHeadWord(clause.phrase).lemma.endsWith('する') ||
    (predicate.layers[0].isProgressive && findArgument(clause, 'で') !== undefined);
  const isRoutine =
    predicate.isPolite &&
    !context.isPast &&
    predicate.layers.length === 1 &&
    !hasFlag(lexemes[0], 'personal');
  if (isService && isRoutine && findArgument(clause, OBJECT)?.isTopic) return false;
  const isAbsence =
    predicate.layers[0].isNegative && /^(行く|来る|出席する)$/.test(getHeadWord(clause.phrase).lemma);
  const isPlain =
    predicate.layers.length === 1 &&
    (isAbsence || !hasFeature(predicate, 'potential')) &&
    lexemes[0].tl !== 'kailangan' &&
    !findArgument(clause, OBJECT)?.isTopic;
  // 紹介状を書きますので tells what the speaker is about to do.
  const announcesAction = predicate.isPolite && clause.phrase.link === LINKS.reason && isTransitive(lexemes);
  const isOwnActivity =
    isPlain &&
    (hasFlag(lexemes[0], 'personal') ||
      predicate.layers[0].isProgressive ||
      announcesAction ||
      clause.subordinates.some(({ link }) => link?.omitsSubject));
  return !context.isImpersonal && !isReported(clause) && (!context.isOfficial || isOwnActivity);
}

/** Returns the pronoun that the mood, the honorifics and the auxiliaries indicate. */
function inferParticipant(clause: Clause): string | null {
  const { predicate, context } = clause;
  const mood = getMood(clause);
  const isHumble = hasFeature(predicate, 'humble');
  // 迎えに行こうか offers to do something for the listener.
  const isOffer = predicate.isQuestion && hasFlag(clause.lexemes[0], 'speaker');
  if (mood === 'hortative') return isHumble || isOffer ? SPEAKER : 'tayo';
  if (mood !== 'statement' || hasFeature(predicate, 'honorific')) return context.listener;
  if (isHumble)
    return context.isImpersonal || (context.isOfficial && !predicate.isQuestion) ? 'kami' : SPEAKER;
  const impliedSubject = predicate.layers.map(({ modal }) => modal?.impliedSubject).find(Boolean);
  if (impliedSubject === 'reversed') return predicate.isQuestion ? SPEAKER : context.listener;
  if (impliedSubject === 'none' || statesRule(clause) || isGeneralCondition(clause)) return null;
  if (hasFeature(predicate, 'thirdPerson')) return 'siya';
  // 持ってこなければなりませんか asks what the speaker must do.
  if (predicate.isQuestion && predicate.isPolite && hasModal(predicate, MODALS.obligation)) return SPEAKER;
  // 疲れているね observes the listener's state, where 待っているね tells what the speaker does.
  const isObservation =
    hasFeature(predicate, 'shared') &&
    (!clause.lexemes[0].verb || isExistential(clause.lexemes) || predicate.layers[0].isPast);
  // The listener receives the favour of 見てもらいましたか, so someone else acts.
  if (hasFeature(predicate, 'favourReceived')) return null;
  if (predicate.isQuestion || hasFeature(predicate, 'confirmation') || isObservation) return context.listener;
  return !hasFeature(predicate, 'favourGiven') && isAboutSpeaker(clause) ? SPEAKER : null;
}

/** Returns the subject that `clause` omits, or null when Tagalog can omit it too or it is unknown. */
export function inferSubject(clause: Clause): NounPhrase | null {
  const { options, predicate, subordinates, lexemes } = clause;
  if (options.impliedSubject === null || hasFeature(predicate, 'governed')) return null;
  const topic = predicate.mood === 'statement' ? findEarlierTopic(subordinates) : undefined;
  // In 熱はあるが、せきはない the patient has or lacks both, so the first symptom is no subject.
  const isFeeling = hasFlag(lexemes[0], 'personal') && !clause.context.isImpersonal;
  const isSymptom = topic && isExistential(lexemes) && hasClass(getHeadLexeme(topic), 'illness');
  if (topic && !isSymptom && (isAnimatePhrase(topic) || !(isTransitive(lexemes) || isFeeling)))
    return referToTopic(topic, clause);
  if (!canHavePersonalSubject(clause)) return null;
  // Whoever does someone a favour is not that person.
  const isSelfFavour =
    hasFeature(predicate, 'favourReceived') ||
    (options.impliedSubject?.text === SPEAKER && hasFeature(predicate, 'favourGiven'));
  if (options.impliedSubject && !isSelfFavour) return options.impliedSubject;
  const participant = inferParticipant(clause);
  return participant ? createPronounPhrase(participant) : null;
}
