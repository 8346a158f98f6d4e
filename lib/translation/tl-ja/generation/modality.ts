// Modals and negation, applied from the innermost outwards so that their scope survives.
import {
  getPronoun,
  getSubject,
  isAnimate,
  isQuestionPhrase,
  listArguments,
  listDependents,
} from '../analysis/features';
import type { Clause, Dependent, Match } from '../analysis/tree';
import {
  APPEARANCE,
  AVERSION,
  DESIRE,
  ENCLITIC_MODALS,
  HEARSAY,
  HOPE,
  NOT_NECESSARILY,
  type Auxiliary,
  type Modal,
} from '../grammar/modals';
import type { Context, Frame, JapaneseClause } from './context';
import { addAuxiliary } from './endings';
import { join, makeInflectable, translateSpan } from './phrase';
import { hasPastAdverbial } from './tense';

/** Builds the frame of a modal that has a noun and no verb: gusto ko ng kape, bawal ang aso. */
export function createModalFrame(clause: Clause, { rule, span }: Match<Modal>, context: Context): Frame {
  const angPhrase = getSubject(clause);
  const ngPhrases = listArguments(clause, 'ng').map(({ phrase }) => phrase);
  const hasObjectElsewhere =
    angPhrase !== undefined || context.antecedent !== undefined || ngPhrases.length > 1;
  const experiencer = rule.hasExperiencer
    ? (ngPhrases.find((phrase) => getPronoun(phrase)?.person) ??
      (hasObjectElsewhere ? (ngPhrases.find(isAnimate) ?? ngPhrases[0]) : undefined))
    : angPhrase;
  const objects = [
    ...(rule.hasExperiencer && angPhrase ? [angPhrase] : []),
    ...ngPhrases.filter((phrase) => phrase !== experiencer),
  ];
  const { ja = '', wordClass = 'noun', particle = 'が' } = rule.predicate ?? {};
  // An indefinite object is wanted, and a definite one liked.
  const isWanted =
    rule === DESIRE &&
    objects.some(
      (phrase) =>
        (phrase !== angPhrase && !phrase.isPlural) ||
        (isQuestionPhrase(phrase) && phrase.head.type === 'grammatical' && !isAnimate(phrase)),
    );
  return {
    subject: experiencer,
    omitsSubject: (rule !== DESIRE && rule !== AVERSION) || isWanted,
    complements: objects.map((phrase) => ({ phrase, particle })),
    obliques: listDependents(clause, 'oblique'),
    preverbal: join(rule.adverb),
    predicate: makeInflectable(
      translateSpan(span, isWanted ? '欲しい=ほしい' : ja),
      isWanted ? 'i-adjective' : wordClass,
    ),
    isPast: hasPastAdverbial(clause),
  };
}

function selectAuxiliary(modal: Modal, isInnerNegated: boolean, frame: Frame, context: Context): Auxiliary {
  if (frame.hasOtherActor && modal.otherActor) return modal.otherActor;
  if (!frame.isVolitional && modal.involuntary) return modal.involuntary;
  if (!context.isQuestion || context.level !== 'main' || isInnerNegated) return modal.affirmative;
  const person = getPronoun(frame.subject)?.person;
  if (person === 2) return modal.request ?? modal.affirmative;
  return (person !== 3 && modal.permission) || modal.affirmative;
}

function applyModal(
  clause: JapaneseClause,
  modal: Modal,
  isOuterNegated: boolean,
  frame: Frame,
  context: Context,
): JapaneseClause {
  const auxiliary = selectAuxiliary(modal, clause.isNegated, frame, context);
  const isPlain = auxiliary === modal.affirmative;
  if (clause.isNegated && modal.beforeNegation && isPlain && !isOuterNegated)
    return addAuxiliary({ ...clause, isNegated: false }, modal.beforeNegation);
  if (isOuterNegated && modal.negated && isPlain) return addAuxiliary(clause, modal.negated);
  const result = addAuxiliary(clause, auxiliary);
  return { ...result, isNegated: result.isNegated !== isOuterNegated };
}

/** sana softens a wish (…たいのですが), regrets a past event, and otherwise hopes. */
function applyHope(clause: JapaneseClause, hasOtherModal: boolean, context: Context): JapaneseClause {
  if (clause.mood !== 'statement' || context.level !== 'main' || context.isQuestion) return clause;
  if (hasOtherModal)
    return {
      ...addAuxiliary(clause, { after: { clauseForm: 'explanatory' }, suffix: ' の', wordClass: 'noun' }),
      finalParticle: 'が',
    };
  if (clause.isPast)
    return addAuxiliary(clause, {
      after: { clauseForm: 'conditional' },
      suffix: ' よい',
      wordClass: 'i-adjective',
      isPast: true,
    });
  return { ...addAuxiliary(clause, HOPE.affirmative), finalParticle: 'ね' };
}

function listEncliticModals(clause: Clause, context: Context): Modal[] {
  const modals = [...new Set(clause.enclitics)].flatMap((enclitic) => ENCLITIC_MODALS.get(enclitic) ?? []);
  const isQuoted = context.level !== 'main' && !context.precedingFrame;
  return modals.filter(
    (modal) => !((modal === HEARSAY || modal === APPEARANCE) && (isQuoted || context.isQuestion)),
  );
}

/** "Hindi lahat" and "hindi palagi" deny only the "all" or the "always". */
function isPartialNegation({ dependents }: Clause): boolean {
  const negatorIndex = dependents.findIndex(({ type }) => type === 'negator');
  const next = dependents
    .slice(negatorIndex + 1)
    .find((dependent) => dependent.type !== 'argument' || !getPronoun(dependent.phrase));
  if (negatorIndex < 0 || !next) return false;
  return next.type === 'adverb'
    ? /lagi|parati/.test(next.adverb.span.key)
    : next.type === 'argument' && next.isTopic === true;
}

/** Adds the clause's negators and modals to its predicate. */
export function applyModality(
  base: JapaneseClause,
  clause: Clause,
  frame: Frame,
  context: Context,
): JapaneseClause {
  const operators = clause.dependents.filter(
    (dependent) => dependent.type === 'negator' || dependent.type === 'modal',
  );
  const governsNegation = (dependent: Dependent | undefined): boolean =>
    dependent?.type === 'modal' && !dependent.modal.rule.isEvidential;
  const hasOtherModal = operators.some(governsNegation) || clause.predicate.type === 'modal';
  // hindi before an evidential (hindi siguro) still negates the predicate.
  const innerNegatorCount = operators.filter(
    (operator, index) => operator.type === 'negator' && !governsNegation(operators[index + 1]),
  ).length;
  const lastModalIndex = operators.map(({ type }) => type).lastIndexOf('modal');
  let result = { ...base, isNegated: base.isNegated !== (innerNegatorCount % 2 === 1) };
  if (isPartialNegation(clause))
    result = addAuxiliary({ ...result, isNegated: !result.isNegated }, NOT_NECESSARILY);
  for (const [index, operator] of [...operators.entries()].reverse()) {
    if (operator.type !== 'modal') continue;
    const { rule, span } = operator.modal;
    const isOuterNegated = governsNegation(operator) && operators[index - 1]?.type === 'negator';
    result =
      rule === HOPE
        ? applyHope(result, hasOtherModal, context)
        : applyModal(
            result,
            rule,
            isOuterNegated,
            index < lastModalIndex ? { ...frame, isVolitional: false } : frame,
            context,
          );
    result.predicate = {
      ...result.predicate,
      glosses: [
        ...result.predicate.glosses,
        ...translateSpan(span, rule.predicate?.ja ?? rule.affirmative.suffix).glosses,
      ],
    };
  }
  for (const modal of listEncliticModals(clause, context)) {
    if (modal === HOPE) result = applyHope(result, hasOtherModal, context);
    else if (result.mood === 'statement') result = addAuxiliary(result, modal.affirmative);
  }
  return result;
}
