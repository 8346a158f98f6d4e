// The potential, progressive and perfect forms that a verb's tense calls for.
import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import {
  getAspect,
  getPronoun,
  getSubject,
  hasClass,
  hasGoverningModal,
  isAnimate,
  listArguments,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import { isNegated } from '../analysis/negation';
import type { Clause } from '../analysis/tree';
import {
  getActorCase,
  getActorPronoun,
  hasLongDuration,
  hasModal,
  hasPastAdverbial,
  isHope,
  isNonVolitional,
} from '../clause-queries';
import { DESIRE } from '../grammar/modals';
import {
  GRADUAL_VERBS,
  INVOLUNTARY_VERBS,
  RECEIVING_VERBS,
  RESULT_VERBS,
  SKILL_VERBS,
  STATIVE_VERBS,
} from '../grammar/verbs';
import { attach, deriveVerb, inflect, join, makeInflectable, type Inflectable } from './phrase';
import type { VerbTense } from './tense';
import type { VerbUse } from './verb-senses';

/** Whether a maka- or ma- verb means "can" here, rather than "happened to". */
export function expressesAbility(
  { clause, verb, roles, tense, context }: VerbUse,
  japaneseVerb: string,
): boolean {
  const hasActor = roles.actor !== undefined;
  // What two people hope to do together is hoped to be possible: また会えるといい.
  const isSharedHope =
    isHope(clause) && getPronoun(getSubject(clause))?.isInclusive === true && !isNegated(clause);
  const isAbilityForm = isNonVolitional(verb) || isSharedHope;
  if (!isAbilityForm || hasGoverningModal(clause) || tense.mood !== 'statement' || context.isInfinitive)
    return false;
  if (
    (INVOLUNTARY_VERBS.has(japaneseVerb) && !(japaneseVerb === '動く' && isAnimate(roles.actor))) ||
    /が(?!る)|(できる|られる|忘れる|しまう|なる|聞く|邪魔する)$/.test(japaneseVerb)
  )
    return false;
  // "Hindi ako nababayaran" is what happens to the speaker, not what somebody is unable to do.
  if (tense.isExperience || (!hasActor && getPronoun(roles.undergoer)?.person === 1)) return false;
  // A train that leaves somebody behind shows no ability.
  if (hasClass(roles.actor, 'vehicle') && isAnimate(roles.undergoer)) return false;
  // That nobody saw or heard something is no failure of theirs.
  if (
    tense.time === 'past' &&
    roles.actor?.head.type === 'grammatical' &&
    /^(見る|見かける|聞く)$/.test(japaneseVerb)
  )
    return false;
  // "Hindi ko naisip na…" never came to mind, where 思えなかった would be disbelief.
  if (tense.time === 'past' && japaneseVerb === '思う') return false;
  // What was not received did not come; the recipient did not fail.
  if (tense.time !== 'nonPast' && RECEIVING_VERBS.has(japaneseVerb)) return false;
  if (isNegated(clause))
    return !(clause.enclitics.includes('pa') || hasLongDuration(clause)) || tense.time === 'nonPast';
  if (getAspect(verb) === 'ongoing') return SKILL_VERBS.has(japaneseVerb) && verb.entry.voice === 'actor';
  // With no actor, the object voice says what will happen rather than what is possible.
  return (
    tense.time === 'nonPast' &&
    (hasActor || context.isQuestion || context.level === 'relative') &&
    !context.isPunctual
  );
}

/** Puts `predicate` in the form that `tense` needs, short of the past ending itself. */
export function applyAspect(
  predicate: Inflectable,
  japaneseVerb: string,
  clause: Clause,
  verb: Lexeme,
  tense: VerbTense,
): { predicate: Inflectable; isPast: boolean } {
  const isStative =
    STATIVE_VERBS.has(japaneseVerb) ||
    predicate.text.endsWith('ままでいる') ||
    /[てで](いる|ある|おく)$/.test(japaneseVerb);

  if (tense.isExperience)
    return {
      predicate: makeInflectable(join(inflect(predicate, 'past'), 'こと が ある'), 'godan'),
      isPast: false,
    };
  if (tense.time === 'recent')
    return {
      predicate: makeInflectable(attach(inflect(predicate, 'past'), ' ばかり'), 'noun'),
      isPast: false,
    };
  const isGradual = GRADUAL_VERBS.has(japaneseVerb) || /.なる$/.test(japaneseVerb);
  if (tense.time === 'progressive' && isGradual && clause.enclitics.includes('na') && !isNegated(clause))
    return { predicate: makeInflectable(attach(inflect(predicate, 'te'), 'くる'), 'kuru'), isPast: true };
  const isState =
    RESULT_VERBS.has(japaneseVerb) &&
    ['stative', 'ongoing'].includes(getAspect(verb)) &&
    !(japaneseVerb === '知る' && isNegated(clause));
  // "May natira pa" says what is left now.
  if (tense.time === 'past' && japaneseVerb === '残る' && clause.enclitics.includes('pa'))
    return { predicate: deriveVerb(predicate, 'progressive'), isPast: false };
  // Living somewhere is a state in the past too: 住んでいました.
  const isPastState = tense.time === 'past' && japaneseVerb === '住む';
  // 思います is the speaker's own opinion; somebody else's is 思っています.
  const hasThirdPersonActor =
    listArguments(clause, getActorCase(verb)).length > 0 && (getActorPronoun(clause)?.person ?? 3) === 3;
  const isOthersOpinion =
    japaneseVerb === '思う' && hasThirdPersonActor && ['stative', 'ongoing'].includes(getAspect(verb));
  const isProgressive =
    isJapaneseVerb(predicate) &&
    (isState || isOthersOpinion || isPastState || (tense.time === 'progressive' && !isStative));
  // A wish of long standing is past in Japanese: ずっと来たかったです.
  const isOldWish = hasLongDuration(clause) && hasModal(clause, DESIRE);
  const isPast =
    tense.time === 'past' ||
    isOldWish ||
    (tense.mood === 'statement' && getAspect(verb) !== 'future' && hasPastAdverbial(clause));
  return { predicate: isProgressive ? deriveVerb(predicate, 'progressive') : predicate, isPast };
}
