// The particle of a sa phrase, which its noun and its predicate select.
import { getHeadLexeme, hasClass, isAnimate, isGerund } from '../analysis/features';
import type { Head, NounPhrase } from '../analysis/tree';
import { ADJECTIVE_PARTICLES } from '../grammar/adjectives';
import { HOLIDAY_NOUNS, MEANS_NOUNS, VENUE_NOUNS, WEATHER_NOUNS } from '../grammar/noun-classes';
import { YEARS_OF_AGE } from '../grammar/numbers';
import type { Notation } from '../grammar/table';
import {
  CHANGE_VERBS,
  CONTACTING_VERBS,
  DELIVERY_VERBS,
  DIRECT_OBJECT_VERBS,
  EXCHANGE_VERBS,
  FIXED_SA_PARTICLES,
  GOAL_VERBS,
  OUTDOOR_VERBS,
  PLACE_PARTICLES,
  QUOTING_VERBS,
  RECIPIENT_VERBS,
  SETTING_PREDICATES,
  SOURCE_VERBS,
} from '../grammar/verbs';
import type { Frame } from './context';

type Governor = NonNullable<Frame['governor']>;

/** Japanese nouns of time that take no に. */
const ADVERBIAL_TIME = /^(今|毎|最近|当時|将来|昔|朝$|夜$|一日中)/;

/** Verbs that contain a judgement of their sa phrase: おいしいと思う. */
const JUDGEMENT_VERB = /[いだ]と(思う|感じる)$/;

function getDurationParticle({ quantity, unit, perUnit }: Head & { type: 'amount' }): Notation {
  if (quantity.isOrdinal || quantity.approximator?.isAgo) return 'に';
  // Without 間, a number of days or years reads as a date.
  const resemblesDate = /^(日|年)=/.test(unit?.counter ?? '') && quantity.digits !== '1';
  return resemblesDate && !perUnit && !quantity.approximator?.suffix ? '間=かん' : '';
}

function getTimeParticle(phrase: NounPhrase): Notation {
  if (phrase.head.type === 'amount') return getDurationParticle(phrase.head);
  return ADVERBIAL_TIME.test(getHeadLexeme(phrase)?.entry.senses[0].ja ?? '') ? '' : 'に';
}

export function isHoliday(phrase: NounPhrase): boolean {
  return HOLIDAY_NOUNS.has(getHeadLexeme(phrase)?.entry.senses[0].ja ?? '');
}

function isLocation(phrase: NounPhrase): boolean {
  const { head } = phrase;
  const isPlaceName = head.type === 'name' && !head.isPersonal && !/\d/.test(head.text);
  return isPlaceName || hasClass(phrase, 'place', 'organization');
}

/** Whether `phrase` is an age, the medium of a delivery or the venue of writing, rather than a goal. */
function isCircumstance(phrase: NounPhrase, verb: string): boolean {
  const { head } = phrase;
  if (head.type === 'amount') return head.unit === YEARS_OF_AGE && !/(なる|達する)$/.test(verb);
  const entry = getHeadLexeme(phrase)?.entry;
  const noun = entry?.senses[0].ja ?? '';
  if (DELIVERY_VERBS.has(verb)) return MEANS_NOUNS.has(noun) && phrase.modifiers.length === 0;
  return verb === '書く' && (VENUE_NOUNS.has(noun) || (entry?.pos === 'name' && hasClass(phrase, 'place')));
}

function getLanguageParticle({ verb, particle }: Governor): Notation | undefined {
  if (/(訳す|翻訳する)$/.test(verb)) return 'に';
  return particle !== 'が' && !verb.endsWith('がある') ? 'で' : undefined;
}

/** Returns the particle that the sense names, unless `phrase` only says where the event happens. */
function getListedParticle(
  phrase: NounPhrase,
  { verb, particle }: Governor,
  isFirst: boolean,
): Notation | null {
  const isSetting =
    isLocation(phrase) &&
    !hasClass(phrase, 'organization') &&
    !GOAL_VERBS.has(verb) &&
    (!isFirst || SETTING_PREDICATES.has(verb));
  // The が of a verb belongs to its ang or ng phrase.
  const isForOtherPhrase = particle === 'が' && !ADJECTIVE_PARTICLES.has(verb);
  // Somebody goes with people, and to places and events.
  const isDestination =
    particle === 'と' && GOAL_VERBS.has(verb) && (isLocation(phrase) || hasClass(phrase, 'event'));
  return isSetting || isForOtherPhrase || isDestination ? null : particle;
}

function getPersonParticle({ verb, hasObject, isTransitive }: Governor): Notation {
  if (SOURCE_VERBS.has(verb)) return 'から';
  if (EXCHANGE_VERBS.has(verb)) return 'と';
  const takesRecipient = QUOTING_VERBS.has(verb) || RECIPIENT_VERBS.has(verb) || GOAL_VERBS.has(verb);
  return !hasObject && (DIRECT_OBJECT_VERBS.has(verb) || (isTransitive && !takesRecipient)) ? 'を' : 'に';
}

/** Returns the particle of a goal, a source or a path, if the verb takes one. */
function getDirectionParticle(
  phrase: NounPhrase,
  { verb, hasObject }: Governor,
  isFirst: boolean,
): Notation | undefined {
  if (GOAL_VERBS.has(verb) || (isLocation(phrase) && isFirst && CONTACTING_VERBS.has(verb))) return 'に';
  if (verb === '取る' && hasObject && hasClass(phrase, 'thing', 'clothing')) return 'から';
  const particle = PLACE_PARTICLES.get(verb);
  return hasObject && particle === 'を' ? undefined : particle;
}

function getDefaultParticle(
  phrase: NounPhrase,
  { verb, hasObject, isTransitive }: Governor,
  isFirst: boolean,
): Notation {
  const isMeans =
    hasClass(phrase, 'vehicle', 'language') ||
    MEANS_NOUNS.has(getHeadLexeme(phrase)?.entry.senses[0].ja ?? '');
  if (isLocation(phrase) || isMeans) return 'で';
  if (isHoliday(phrase)) return 'に';
  if (!hasObject && isFirst && (isTransitive || DIRECT_OBJECT_VERBS.has(verb))) return 'を';
  const isWrittenOn = hasObject && QUOTING_VERBS.has(verb) && hasClass(phrase, 'document');
  const isConcrete = hasClass(phrase, 'thing', 'event', 'document', 'body', 'plant') && !isGerund(phrase);
  return isConcrete && !isWrittenOn ? 'で' : 'に';
}

function getGovernedParticle(phrase: NounPhrase, governor: Governor, isFirst: boolean): Notation {
  const { verb } = governor;
  if (isCircumstance(phrase, verb)) return 'で';
  if (WEATHER_NOUNS.has(getHeadLexeme(phrase)?.entry.senses[0].ja ?? '') && OUTDOOR_VERBS.has(verb))
    return `の 中=なか ${PLACE_PARTICLES.get(verb) ?? 'で'}`;
  if (isAnimate(phrase) && /^(大切|重要|大事)$/.test(verb)) return 'に とって';
  if (isFirst && JUDGEMENT_VERB.test(verb) && !isLocation(phrase)) return 'を';
  const particle =
    FIXED_SA_PARTICLES.get(verb) ??
    (hasClass(phrase, 'language') ? getLanguageParticle(governor) : undefined) ??
    getListedParticle(phrase, governor, isFirst);
  if (particle !== null) return particle;
  const isParty = hasClass(phrase, 'organization') && (QUOTING_VERBS.has(verb) || SOURCE_VERBS.has(verb));
  if (isAnimate(phrase) || isParty) return getPersonParticle(governor);
  return getDirectionParticle(phrase, governor, isFirst) ?? getDefaultParticle(phrase, governor, isFirst);
}

/** `isFirst` says whether `phrase` is the clause's first sa phrase that is no time. */
export function getSaParticle(
  phrase: NounPhrase,
  governor: Governor | undefined,
  isFirst: boolean,
): Notation {
  const { head } = phrase;
  if (head.type === 'grammatical' && head.noun.rule.omitsParticle) return '';
  const isMeasure = head.type === 'amount' && hasClass(phrase, 'unit', 'money');
  if (isMeasure && CHANGE_VERBS.has(governor?.verb ?? '')) return '';
  if (hasClass(phrase, 'time')) return getTimeParticle(phrase);
  if (!governor) return isLocation(phrase) ? 'で' : 'に';
  // In 行くように言う, the sa phrase belongs to the first verb.
  return getGovernedParticle(
    phrase,
    { ...governor, verb: governor.verb.replace(/ように言う$/, '') },
    isFirst,
  );
}
