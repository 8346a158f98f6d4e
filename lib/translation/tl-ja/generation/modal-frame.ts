// A modal that has a noun and no verb: gusto ko ng kape, bawal ang aso.
import {
  getPerson,
  getPronoun,
  getSubject,
  hasClass,
  isAnimate,
  isQuestionPhrase,
  listArguments,
  listDependents,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause, Match, NounPhrase } from '../analysis/tree';
import { hasDependent, hasPastAdverbial, hasPreposition } from '../clause-queries';
import { AVERSION, DESIRE, type Modal } from '../grammar/modals';
import { PARA, SA } from '../grammar/prepositions';
import type { Context, Frame } from './context';
import { makeInflectable, translateSpan } from './phrase';

type ModalPredicate = NonNullable<Modal['predicate']>;

const WANT: ModalPredicate = { ja: '欲しい=ほしい', wordClass: 'i-adjective', particle: 'が' };
/** Japanese reports somebody else's wish as behaviour. */
const SHOW_WANT: ModalPredicate = {
  ja: '欲しがっている=ほしがっている',
  wordClass: 'ichidan',
  particle: 'を',
};
/** "Kung gusto mo" has no object: よかったら. */
const PLEASE: ModalPredicate = { ja: 'いい', wordClass: 'i-adjective', particle: 'が' };

const OFFERED: ModalPredicate = { ja: 'いかが', wordClass: 'noun', particle: 'は' };
const RELUCTANCE: ModalPredicate = { ja: '嫌=いや', wordClass: 'na-adjective', particle: 'が' };
const SHOW_RELUCTANCE: ModalPredicate = {
  ja: '嫌がっている=いやがっている',
  wordClass: 'ichidan',
  particle: 'を',
};

function findExperiencer(clause: Clause, rule: Modal, context: Context): NounPhrase | undefined {
  const angPhrase = getSubject(clause);
  if (!rule.hasExperiencer) return angPhrase;
  const ngPhrases = listArguments(clause, 'ng').map(({ phrase }) => phrase);
  const hasObjectElsewhere =
    angPhrase !== undefined ||
    context.antecedent !== undefined ||
    ngPhrases.length > 1 ||
    (rule === AVERSION && hasClass(ngPhrases[0], 'person')) ||
    (rule === AVERSION && listDependents(clause, 'oblique').some(({ phrase }) => isAnimate(phrase)));
  return (
    ngPhrases.find((phrase) => getPronoun(phrase)?.person) ??
    (hasObjectElsewhere ? (ngPhrases.find(isAnimate) ?? ngPhrases[0]) : undefined)
  );
}

/** An indefinite object is wanted, and a definite one liked. */
function selectDesire(
  clause: Clause,
  experiencer: NounPhrase | undefined,
  objects: readonly NounPhrase[],
  context: Context,
): ModalPredicate | undefined {
  const person = experiencer && getPerson(experiencer);
  if (objects.length === 0)
    return context.isPunctual && person === 2 && !isNegated(clause) ? PLEASE : undefined;
  const isDesired = objects.some(
    (phrase) =>
      (phrase !== getSubject(clause) && !phrase.isPlural) ||
      (isQuestionPhrase(phrase) && phrase.head.type === 'grammatical' && !isAnimate(phrase)),
  );
  const isPreferred = objects.some(({ enclitics }) => enclitics?.includes('mas'));
  if (!isDesired || isPreferred) return undefined;
  const isOffer =
    context.isQuestion &&
    person === 2 &&
    !isNegated(clause) &&
    objects.every((phrase) => hasClass(phrase, 'food', 'drink') && !isQuestionPhrase(phrase));
  if (isOffer) return OFFERED;
  return person === 3 && context.level === 'main' && !hasDependent(clause, 'modal') ? SHOW_WANT : WANT;
}

/** ayaw with no object refuses what was mentioned, rather than dislikes it. */
function selectRefusal(
  rule: Modal,
  experiencer: NounPhrase | undefined,
  objects: readonly NounPhrase[],
  context: Context,
): ModalPredicate | undefined {
  if (rule !== AVERSION || objects.length > 0 || context.antecedent || !isAnimate(experiencer))
    return undefined;
  return getPerson(experiencer) === 3 ? SHOW_RELUCTANCE : RELUCTANCE;
}

export function createModalFrame(clause: Clause, { rule, span }: Match<Modal>, context: Context): Frame {
  const angPhrase = getSubject(clause);
  const experiencer = findExperiencer(clause, rule, context);
  const targets = listDependents(clause, 'oblique').filter(
    ({ preposition, phrase }) => rule === AVERSION && preposition === SA && !angPhrase && isAnimate(phrase),
  );
  const objects = [
    ...targets.map(({ phrase }) => phrase),
    ...(rule.hasExperiencer && angPhrase ? [angPhrase] : []),
    ...listArguments(clause, 'ng')
      .map(({ phrase }) => phrase)
      .filter((phrase) => phrase !== experiencer),
  ];
  const desire =
    rule === DESIRE
      ? selectDesire(clause, experiencer, objects, context)
      : selectRefusal(rule, experiencer, objects, context);
  const { ja = '', wordClass = 'noun', particle = 'が' } = desire ?? rule.predicate ?? {};
  const isContrasted = ja.startsWith('必要') && isNegated(clause) && context.level === 'main';
  return {
    subject: desire === PLEASE ? undefined : experiencer,
    omitsSubject: (rule !== DESIRE && rule !== AVERSION) || desire !== undefined,
    complements: objects.map((phrase) => ({ phrase, particle: isContrasted ? 'は' : particle })),
    obliques: listDependents(clause, 'oblique').filter((oblique) => !targets.includes(oblique)),

    predicate: makeInflectable(translateSpan(span, ja), wordClass),
    // With a governor, para names whom the object is for (のために) rather than who judges it.
    governor:
      experiencer && objects.length > 0 && hasPreposition(clause, PARA)
        ? { verb: 'ある', particle: null, hasObject: true }
        : undefined,
    isPast: hasPastAdverbial(clause),
  };
}
