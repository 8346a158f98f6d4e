// A clause that has no subject with は takes its day or its place as the topic: 今日は寒いです.
import { hasClass, isQuestionPhrase } from '../analysis/features';
import type { Clause, Oblique } from '../analysis/tree';
import { EVERY, SA } from '../grammar/prepositions';
import type { Constituent, Context, Frame } from './context';

/** The particles that は replaces. */
const SETTING_PARTICLES = ['', 'に', 'で'];

export function isNamedTime({ preposition, phrase }: Oblique): boolean {
  const { head } = phrase;
  if (preposition === EVERY) return head.type === 'date' || head.type === 'word';
  if (preposition !== SA || !hasClass(phrase, 'time') || isQuestionPhrase(phrase)) return false;
  return head.type === 'grammatical'
    ? /^(今[日夜朝週月年]|明日|昨[日夜]|来[週月年]|先[週月]|去年|あさって|おととい)/.test(head.noun.rule.ja)
    : head.type === 'date' || head.type === 'word';
}

export function isNamedPlace({ preposition, phrase }: Oblique): boolean {
  return preposition === SA && hasClass(phrase, 'place') && !isQuestionPhrase(phrase);
}

/** Returns the phrase of time or place that `clause` describes. `hasTopic` says whether its subject takes は. */
export function findSettingTopic(
  clause: Clause,
  frame: Frame,
  hasTopic: boolean,
  context: Context,
): Oblique | undefined {
  const { type } = clause.predicate;
  if (hasTopic || context.level !== 'main' || (type !== 'adjective' && type !== 'existential'))
    return undefined;
  const isLocated = type === 'existential' || /[がに](いる|ある)$/.test(frame.predicate.text);
  const place = frame.obliques.find(isNamedPlace);
  if ((place && isLocated) || frame.complements.some(({ particle }) => particle === 'は')) return undefined;
  return (
    (frame.subject && !frame.isPresentational ? undefined : place) ??
    frame.obliques.find((each) => isNamedTime(each) && !each.phrase.enclitics?.includes('lang'))
  );
}

export function markAsTopic(constituent: Constituent): Constituent {
  return SETTING_PARTICLES.includes(constituent.particle) ? { ...constituent, particle: 'は' } : constituent;
}
