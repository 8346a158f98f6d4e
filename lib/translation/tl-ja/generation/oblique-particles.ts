// The particle of a sa or prepositional phrase.
import { getHeadLexeme, getPronoun, hasClass, isAnimate, isGerund } from '../analysis/features';
import type { Modifier, NounPhrase, Oblique } from '../analysis/tree';
import { ADJECTIVE_PARTICLES, POSTURES } from '../grammar/adjectives';
import { MEANS_NOUNS } from '../grammar/nouns';
import { BY_MEANS_OF, EVERY, NOONG, PARA, SA } from '../grammar/prepositions';
import type { Notation } from '../grammar/table';
import { MOTION_VERBS } from '../grammar/verb-complements';
import {
  ATTITUDE_VERBS,
  CHANGE_VERBS,
  CONTACTING_VERBS,
  DEADLINE_VERBS,
  DIRECT_OBJECT_VERBS,
  DURATIVE_VERBS,
  GOAL_VERBS,
  PLACE_PARTICLES,
  QUOTING_VERBS,
  RECIPIENT_VERBS,
  SETTING_PREDICATES,
  SOURCE_VERBS,
} from '../grammar/verbs';
import type { Constituent, Frame } from './context';

function getTimeParticle(phrase: NounPhrase): Notation {
  const { head } = phrase;
  if (head.type === 'grammatical') return head.noun.rule.omitsParticle ? '' : 'に';
  if (head.type === 'amount')
    return head.quantity.isOrdinal || head.quantity.approximator?.isAgo
      ? 'に'
      : !head.perUnit &&
          /^(日|年)=/.test(head.unit?.counter ?? '') &&
          head.quantity.digits !== '1' &&
          !head.quantity.approximator?.suffix
        ? '間=かん'
        : '';
  return /^(今|毎|最近|当時|将来|昔|朝$|夜$|一日中)/.test(getHeadLexeme(phrase)?.entry.senses[0].ja ?? '')
    ? ''
    : 'に';
}

/** Chooses among に, で, を and から for a sa phrase, by its noun and the predicate. */
function getSaParticle(phrase: NounPhrase, governor: Frame['governor'], isFirst: boolean): Notation {
  const { head } = phrase;
  if (head.type === 'grammatical' && head.noun.rule.omitsParticle) return '';
  if (
    head.type === 'amount' &&
    head.unit &&
    hasClass(phrase, 'unit', 'money') &&
    CHANGE_VERBS.has(governor?.verb ?? '')
  )
    return '';
  if (hasClass(phrase, 'time')) return getTimeParticle(phrase);
  const isPlace =
    hasClass(phrase, 'place', 'organization') ||
    (head.type === 'name' && !head.isPersonal && !/\d/.test(head.text));
  if (!governor) return isPlace ? 'で' : 'に';
  const { particle, hasObject } = governor;
  // In 行くように言う, the place belongs to the first verb.
  const verb = governor.verb.replace(/ように言う$/, '');
  const isGoalVerb = GOAL_VERBS.has(verb);
  const isSetting =
    isPlace && !isGoalVerb && (!isFirst || SETTING_PREDICATES.has(verb)) && !hasClass(phrase, 'organization');
  if (verb === '次第') return '';
  if (/^(比べる|比較する)$/.test(verb)) return 'と';
  if (hasClass(phrase, 'language') && /(訳す|翻訳する)$/.test(verb)) return 'に';
  const isMeans = hasClass(phrase, 'language') && particle !== 'が' && !verb.endsWith('がある');
  if (isMeans) return 'で';
  if (particle && (particle !== 'が' || ADJECTIVE_PARTICLES.has(verb)) && !isSetting) return particle;
  if (
    isAnimate(phrase) ||
    (hasClass(phrase, 'organization') && (QUOTING_VERBS.has(verb) || SOURCE_VERBS.has(verb)))
  ) {
    if (SOURCE_VERBS.has(verb)) return 'から';
    const takesRecipient = QUOTING_VERBS.has(verb) || RECIPIENT_VERBS.has(verb) || isGoalVerb;
    return !hasObject && (DIRECT_OBJECT_VERBS.has(verb) || (governor.isTransitive && !takesRecipient))
      ? 'を'
      : 'に';
  }
  if (isGoalVerb || (isPlace && isFirst && CONTACTING_VERBS.has(verb))) return 'に';
  if (verb === '取る' && hasObject && hasClass(phrase, 'thing', 'clothing')) return 'から';
  const placeParticle = PLACE_PARTICLES.get(verb);
  if (placeParticle && !(hasObject && placeParticle === 'を')) return placeParticle;
  if (isPlace || hasClass(phrase, 'vehicle', 'language')) return 'で';
  if (MEANS_NOUNS.has(getHeadLexeme(phrase)?.entry.senses[0].ja ?? '')) return 'で';
  if (!hasObject && (governor.isTransitive || DIRECT_OBJECT_VERBS.has(verb)) && isFirst) return 'を';
  return hasClass(phrase, 'thing', 'event', 'document', 'body', 'plant') &&
    !(hasObject && QUOTING_VERBS.has(verb) && hasClass(phrase, 'document')) &&
    !isGerund(phrase)
    ? 'で'
    : 'に';
}

function getRecurrence({ head }: NounPhrase): Notation {
  if (head.type === 'list' && head.items[0]) return getRecurrence(head.items[0]);
  if (head.type !== 'date') return '';
  if (head.date.weekday) return '毎週=まいしゅう';
  return head.date.month ? '毎年=まいとし' : '毎月=まいつき';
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
  if (preposition.needsTime && preposition.deadline && phrase.head.type === 'grammatical')
    return { phrase, particle: '' };
  if (
    preposition.needsTime &&
    preposition.deadline &&
    phrase.head.type === 'amount' &&
    governor &&
    !isLastingBan &&
    !DURATIVE_VERBS.has(governor.verb)
  ) {
    return { phrase, particle: CHANGE_VERBS.has(governor.verb) ? 'で' : preposition.deadline };
  }
  if (preposition.needsTime && preposition.deadline && phrase.head.type === 'amount')
    return { phrase, particle: /間=/.test(phrase.head.unit?.counter ?? '') ? '' : '間=かん' };
  if (preposition === BY_MEANS_OF && hasClass(phrase, 'place')) return { phrase, particle: '経由=けいゆ で' };
  if (preposition === BY_MEANS_OF && hasClass(phrase, 'vehicle', 'thing', 'document', 'language'))
    return { phrase, particle: 'で' };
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
  if (oblique.offset) return createOffsetConstituent(oblique, oblique.offset, isNegative);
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
