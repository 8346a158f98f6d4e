// The particle of a sa or prepositional phrase.
import { getPronoun, hasClass, isAnimate, isGerund } from '../analysis/features';
import type { Modifier, NounPhrase, Oblique } from '../analysis/tree';
import { ADJECTIVE_PARTICLES, POSTURES } from '../grammar/adjectives';
import type { Unit } from '../grammar/numbers';
import { BY_MEANS_OF, EVERY, NOONG, PARA, SA } from '../grammar/prepositions';
import type { Notation } from '../grammar/table';
import { MOTION_VERBS } from '../grammar/verb-complements';
import { ATTITUDE_VERBS, CHANGE_VERBS, DEADLINE_VERBS, DURATIVE_VERBS, GOAL_VERBS } from '../grammar/verbs';
import type { Constituent, Frame } from './context';
import { getPeriodSuffix, lastsThroughPeriod } from './periods';
import { getSaParticle, isHoliday } from './sa-particles';

function getRecurrence({ head }: NounPhrase): Notation {
  if (head.type === 'list' && head.items[0]) return getRecurrence(head.items[0]);
  if (head.type !== 'date') return '';
  if (head.date.weekday) return '毎週=まいしゅう';
  return head.date.month ? '毎年=まいとし' : '毎月=まいつき';
}

/** The period of "sa loob ng" is how long something lasts, how long a change took, or else a limit. */
function getPeriodParticle(
  unit: Unit | undefined,
  limitParticle: Notation,
  governor: Frame['governor'],
  isLastingBan: boolean,
): Notation {
  if (!governor || isLastingBan || DURATIVE_VERBS.has(governor.verb))
    return unit?.counter.includes('間=') ? '' : '間=かん';
  return CHANGE_VERBS.has(governor.verb) ? 'で' : limitParticle;
}

function getParticleConstituent(
  { preposition, phrase }: Oblique,
  governor: Frame['governor'],
  isFirst: boolean,
  isLastingBan: boolean,
): Constituent {
  if (preposition === SA || preposition === NOONG)
    return { phrase, particle: getSaParticle(phrase, governor, isFirst) };
  if (preposition.temporal && phrase.head.type === 'amount')
    return { phrase, particle: preposition.temporal };
  if (preposition === EVERY && phrase.head.type === 'word') return { phrase, particle: 'に' };
  if (preposition === EVERY) return { phrase, particle: 'に', prefix: getRecurrence(phrase) };
  if (preposition.deadline && hasClass(phrase, 'time') && DEADLINE_VERBS.has(governor?.verb ?? ''))
    return { phrase, particle: preposition.deadline };
  if (preposition.needsTime && preposition.deadline) {
    if (phrase.head.type === 'grammatical') return { phrase, particle: '' };
    if (phrase.head.type === 'amount')
      return {
        phrase,
        particle: getPeriodParticle(phrase.head.unit, preposition.deadline, governor, isLastingBan),
      };
  }
  if (preposition === BY_MEANS_OF && hasClass(phrase, 'place')) return { phrase, particle: '経由=けいゆ で' };
  if (preposition === BY_MEANS_OF && hasClass(phrase, 'vehicle', 'thing', 'document', 'language'))
    return { phrase, particle: 'で' };
  const isGoodFor =
    preposition === PARA &&
    !isAnimate(phrase) &&
    !isGerund(phrase) &&
    /^(いい|良い|悪い)$/.test(governor?.verb ?? '');
  if (isGoodFor || (preposition === PARA && isHoliday(phrase))) return { phrase, particle: 'に' };
  const isBeneficiary =
    preposition === PARA && isAnimate(phrase) && (!governor || ADJECTIVE_PARTICLES.has(governor.verb));
  return { phrase, particle: isBeneficiary ? 'に とって' : (preposition.adverbial ?? 'に') };
}

/** dito and doon also stand for things (これより), and a person is no destination (私のところに来る). */
function adaptToPlace(constituent: Constituent, governor: Frame['governor']): Constituent {
  const { phrase, particle } = constituent;
  const pronoun = getPronoun(phrase);
  const verb = governor?.verb ?? '';
  if (pronoun?.isPlace && (/^(について|より|の ため|に 関して)/.test(particle) || ATTITUDE_VERBS.has(verb))) {
    const thing = { ja: pronoun.ja === 'ここ' ? 'これ' : 'それ' };
    return { ...constituent, phrase: { ...phrase, head: { type: 'pronoun', pronoun: thing } } };
  }
  const isLocated = GOAL_VERBS.has(verb) || POSTURES.has(verb);
  if (isLocated && /(近く=ちかく|間=あいだ) で$/.test(particle))
    return { ...constituent, particle: particle.replace(/で$/, 'に') };
  const isVisited = pronoun?.person !== undefined || (phrase.head.type === 'name' && phrase.head.isPersonal);
  const isDestination = particle === 'へ' || (particle === 'に' && MOTION_VERBS.has(verb));
  return isVisited && isDestination ? { ...constituent, particle: `の ところ ${particle}` } : constituent;
}

/** A phrase that is set off keeps its comma, and "para sa" then names who or what the sentence is about. */
export function getObliqueConstituent(
  oblique: Oblique,
  governor: Frame['governor'],
  isFirst: boolean,
  isNegative = false,
): Constituent {
  if (oblique.offset && oblique.isWithinOffset)
    return createPeriodConstituent(
      oblique,
      oblique.offset,
      lastsThroughPeriod(oblique.offset, governor, isNegative),
    );
  if (oblique.offset) return createOffsetConstituent(oblique, oblique.offset, isNegative);
  // A difference takes no particle: 2キロ重い.
  if (oblique.isMeasure && !hasClass(oblique.phrase, 'time')) return { phrase: oblique.phrase, particle: '' };
  const constituent = adaptToPlace(
    getParticleConstituent(
      oblique,
      governor,
      isFirst && !oblique.isSetOff,
      isNegative && !DEADLINE_VERBS.has(governor?.verb ?? ''),
    ),
    governor,
  );
  const { phrase, particle } = constituent;
  if (isNegative && particle === 'でも' && phrase.head.type === 'amount') return { phrase, particle: 'も' };
  if (!oblique.isSetOff || particle.endsWith('、') || phrase.head.type === 'grammatical') return constituent;
  if (oblique.preposition === PARA && !isGerund(phrase))
    return { phrase, particle: isAnimate(phrase) ? (governor ? 'は 、' : 'に とって 、') : 'について は 、' };
  return {
    ...constituent,
    particle: particle === 'で' && oblique.preposition === SA ? 'で は 、' : `${particle} 、`,
  };
}

/** 検査の8時間前に; what is forbidden is so from that time on. */
function createOffsetConstituent(
  { preposition, phrase }: Oblique,
  offset: NounPhrase,
  isNegative: boolean,
): Constituent {
  const modifiers: Modifier[] = [{ type: 'oblique', preposition: SA, phrase }];
  const isBan = isNegative && preposition.afterOffset?.startsWith('前');
  return {
    phrase: { ...offset, modifiers },
    particle: `${preposition.afterOffset} ${isBan ? 'から' : 'に'}`,
  };
}

/** 手術の後24時間以内に, or 手術の後2日間 and 手術の8時間前から when `isLasting`. */
function createPeriodConstituent(oblique: Oblique, period: NounPhrase, isLasting: boolean): Constituent {
  const { preposition, phrase } = oblique;
  if (isLasting && preposition.afterOffset?.startsWith('前'))
    return createOffsetConstituent(oblique, period, true);
  const attributive = preposition.beforePeriod ?? preposition.attributive;
  const modifiers: Modifier[] = [
    { type: 'oblique', preposition: { cases: preposition.cases, attributive }, phrase },
  ];
  return { phrase: { ...period, modifiers }, particle: getPeriodSuffix(period, isLasting) };
}
