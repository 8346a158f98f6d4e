// The scope of negators and modals over joined clauses.
import {
  createNounPhrase,
  getAspect,
  getSubject,
  getVerb,
  hasClass,
  isInfinitiveClause,
  listDependents,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Dependent } from '../analysis/tree';
import { AND, BUT_RATHER, NOT_ONLY, OR } from '../grammar/conjunctions';
import { SA } from '../grammar/prepositions';
import { replaceDependent, type Rewrite } from './editing';

/** A modal or a negator governs every verb of a series: "Huwag kumain o uminom" forbids both. */
export const distributeOperators: Rewrite = (clause) => {
  const [coordinate] = listDependents(clause, 'coordinate');
  if (!coordinate || (coordinate.conjunction !== AND && coordinate.conjunction !== OR)) return undefined;
  const next = coordinate.clause;
  const [verb, nextVerb] = [getVerb(clause), getVerb(next)];
  const hasOwnOperator = next.dependents.some(({ type }) => type === 'modal' || type === 'negator');
  const isParallel =
    verb && nextVerb
      ? isInfinitiveClause(next) || getAspect(verb) === getAspect(nextVerb)
      : clause.predicate.type === next.predicate.type;
  const hasOwnActor =
    (nextVerb?.entry.voice ?? 'actor') === 'actor' &&
    getSubject(next) !== undefined &&
    getSubject(clause) !== undefined;
  if (hasOwnOperator || !isParallel || hasOwnActor) return undefined;
  const modals = listDependents(clause, 'modal');
  const isGoverned =
    isInfinitiveClause(next) && (modals.length > 0 || listDependents(clause, 'request').length > 0);
  // "Maaaring hindi siya kumain o umuwi" lists two possibilities, and denies only the first.
  const [firstOperator] = clause.dependents.filter(({ type }) => type === 'modal' || type === 'negator');
  const isNegationLocal = firstOperator?.type === 'modal' && firstOperator.modal.span.key === 'maaari';
  const isNegative =
    (isNegated(clause) && !isNegationLocal) || modals.some(({ modal }) => modal.rule.affirmative.isNegative);
  const isDenied = isNegative && coordinate.conjunction === OR;
  if (!isGoverned && !isDenied) return undefined;
  const operators = clause.dependents.filter(
    ({ type }) => type === 'modal' || type === 'request' || (type === 'negator' && !isNegationLocal),
  );
  const governedNext: Dependent = {
    ...coordinate,
    conjunction: isDenied ? AND : coordinate.conjunction,
    clause: { ...next, dependents: [...operators, ...next.dependents] },
  };
  // A time or a condition after the last verb limits a bare first verb too.
  const isBare = clause.dependents.every((each) => each.type !== 'oblique' && each.type !== 'subordinate');
  const limits =
    isDenied && isBare
      ? next.dependents.filter(
          (each) =>
            each.type === 'subordinate' ||
            (each.type === 'oblique' && (each.preposition !== SA || hasClass(each.phrase, 'time', 'place'))),
        )
      : [];
  return replaceDependent(
    {
      ...clause,
      // Japanese says a modal once, on the last verb, unless it is negative.
      dependents: [...limits, ...clause.dependents.filter((each) => isNegative || each.type !== 'modal')],
    },
    coordinate,
    governedNext,
  );
};

/** "Hindi lang A kundi B" affirms both: AだけでなくB. */
export const readNotOnly: Rewrite = (clause) => {
  const [coordinate] = listDependents(clause, 'coordinate');
  const [negator] = listDependents(clause, 'negator');
  if (coordinate?.conjunction !== BUT_RATHER || !negator || !clause.enclitics.includes('lang'))
    return undefined;
  const enclitics = clause.enclitics.filter((enclitic) => enclitic !== 'lang');
  const addition = coordinate.clause.predicate;
  const [oblique] = listDependents(clause, 'oblique')
    .filter(({ preposition }) => preposition === SA)
    .reverse();
  // "… sa A kundi pati sa B" adds only a phrase: AだけでなくBにも.
  if (oblique && addition.type === 'oblique' && coordinate.clause.dependents.length === 0) {
    const list = createNounPhrase({
      type: 'list',
      items: [oblique.phrase, addition.phrase],
      conjunction: 'だけ で なく',
    });
    const rest = clause.dependents.filter((dependent) => dependent !== negator && dependent !== coordinate);
    return replaceDependent({ ...clause, dependents: rest, enclitics }, oblique, {
      ...oblique,
      phrase: { ...list, enclitics: ['rin'] },
    });
  }
  const dependents = clause.dependents
    .filter((dependent) => dependent !== negator)
    .map((dependent) => (dependent === coordinate ? { ...coordinate, conjunction: NOT_ONLY } : dependent));
  return { ...clause, dependents, enclitics };
};

/** "Iwasang tumakbo at lumangoy" avoids both, where the te form would ask for the first. */
export const listAvoidedActions: Rewrite = (clause) => {
  const [complement] = listDependents(clause, 'complement');
  if (!complement || getVerb(clause)?.entry.senses[0].ja !== '避ける') return undefined;
  const [coordinate] = listDependents(complement.clause, 'coordinate');
  if (coordinate?.conjunction !== AND) return undefined;
  const actions = replaceDependent(complement.clause, coordinate, {
    ...coordinate,
    conjunction: { form: 'past', suffix: 'り 、' },
  });
  return replaceDependent(clause, complement, { ...complement, clause: actions });
};
