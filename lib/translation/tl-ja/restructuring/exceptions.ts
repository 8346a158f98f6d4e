// kundi after a negation names the one exception (しか), or corrects what was denied (ではなく).
import {
  addDependents,
  createNounPhrase,
  getAspect,
  getSubject,
  getVerb,
  hasClass,
  isInfinitiveClause,
  listArguments,
  listDependents,
  listModifiers,
} from '../analysis/features';
import type { Argument, Clause, Dependent, NounPhrase, Oblique } from '../analysis/tree';
import { getActorCase, isNonVolitional } from '../clause-queries';
import { NO_CHOICE_BUT, NOTHING_BUT } from '../grammar/auxiliaries';
import { BUT_RATHER } from '../grammar/conjunctions';
import { PREPOSITIONS, TOPIC, type Preposition } from '../grammar/prepositions';
import {
  createArgument,
  mergeClauses,
  PLAIN_NEGATOR,
  removeDependents,
  replaceDependent,
  withoutSubject,
  type Rewrite,
} from './editing';

interface Exception {
  dependent: Dependent;
  phrase: NounPhrase;
}

function findException(clause: Clause): Exception | undefined {
  const oblique = listDependents(clause, 'oblique').find(
    ({ preposition }) => preposition === PREPOSITIONS.get('kundi'),
  );
  if (oblique) return { dependent: oblique, phrase: oblique.phrase };
  const [coordinate] = listDependents(clause, 'coordinate');
  if (coordinate?.conjunction !== BUT_RATHER || getSubject(coordinate.clause)) return undefined;
  const { predicate, dependents } = coordinate.clause;
  if (predicate.type === 'nominal' && dependents.length === 0)
    return { dependent: coordinate, phrase: predicate.phrase };
  return predicate.type === 'verb'
    ? { dependent: coordinate, phrase: createNounPhrase({ type: 'statement', clause: coordinate.clause }) }
    : undefined;
}

/** "Wala akong kinain kundi tinapay" → パンしか食べませんでした; "wala akong kaibigan kundi ikaw" → 友達はあなたしかいません. */
export const readAsOnly: Rewrite = (clause) => {
  const { predicate } = clause;
  if (predicate.type !== 'existential' || !predicate.existential.isNegative || !predicate.phrase)
    return undefined;
  const exception = findException(clause);
  if (!exception) return undefined;
  const rest = removeDependents(clause, exception.dependent);
  const only = { ...exception.phrase, enclitics: ['kundi'] };
  const { head } = predicate.phrase;
  const isOther = head.type === 'grammatical' && head.noun.span.key === 'iba';
  const relative =
    head.type === 'relative' ? head : isOther && listModifiers(predicate.phrase, 'relative')[0];
  const owner = getSubject(rest);
  if (relative && getVerb(relative.clause) && only.head.type !== 'statement') {
    const dependents: Dependent[] = [
      ...withoutSubject(rest),
      PLAIN_NEGATOR,
      ...(owner ? [createArgument('ng', owner)] : []),
      createArgument('ang', only),
    ];
    return mergeClauses(rest, dependents, relative.clause);
  }
  const domain: Dependent = {
    type: 'oblique',
    preposition: TOPIC,
    phrase: predicate.phrase,
  };
  return { ...rest, predicate: { ...predicate, phrase: only }, dependents: [...rest.dependents, domain] };
};

/** "Wala siyang ginawa kundi umiyak" → 泣いてばかりいました; "wala akong magawa kundi maghintay" → 待つしかありません. */
export const readAsOnlyAction: Rewrite = (clause) => {
  const { predicate } = clause;
  if (predicate.type !== 'existential' || !predicate.existential.isNegative) return undefined;
  const head = predicate.phrase?.head;
  const doVerb = head?.type === 'relative' ? getVerb(head.clause) : undefined;
  const [coordinate] = listDependents(clause, 'coordinate');
  if (doVerb?.entry.root !== 'gawa' || coordinate?.conjunction !== BUT_RATHER) return undefined;
  if (!isInfinitiveClause(coordinate.clause)) return undefined;
  const auxiliary = isNonVolitional(doVerb) ? NO_CHOICE_BUT : NOTHING_BUT;
  const rule = { affirmative: { ...auxiliary, isPast: getAspect(doVerb) === 'completed' } };
  const actor = getSubject(clause);
  const dependents: Dependent[] = [
    ...withoutSubject(removeDependents(clause, coordinate)),
    ...(actor ? [createArgument(getActorCase(getVerb(coordinate.clause)), actor)] : []),
    { type: 'modal', modal: { rule, span: doVerb.span } },
  ];
  return mergeClauses(clause, dependents, coordinate.clause);
};

/** Returns the last phrase of `clause` that `correction`, the phrase after kundi, can stand for. */
function findCorrectedPhrase(
  clause: Clause,
  correction: NounPhrase,
  preposition?: Preposition,
): Argument | Oblique | undefined {
  const candidates = preposition
    ? listDependents(clause, 'oblique').filter((oblique) => oblique.preposition === preposition)
    : listDependents(clause, 'argument');
  const isSameKind = ({ phrase }: Argument | Oblique): boolean =>
    hasClass(phrase, 'person') === hasClass(correction, 'person') &&
    hasClass(phrase, 'time') === hasClass(correction, 'time');
  return candidates.filter(isSameKind).pop();
}

/** "Hindi ako bumili ng isda kundi karne" → 魚ではなく肉を買いました; with no ng isda, 肉しか買いませんでした. */
export const readAsCorrection: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const [negator] = listDependents(clause, 'negator');
  const [coordinate] = listDependents(clause, 'coordinate');
  if (!verb || negator?.negation !== 'plain' || coordinate?.conjunction !== BUT_RATHER) return undefined;
  const { predicate, dependents } = coordinate.clause;
  const isPhrase = predicate.type === 'nominal' || predicate.type === 'oblique';
  // "Hindi lang … kundi" adds rather than corrects.
  if (!isPhrase || dependents.length > 0 || clause.enclitics.includes('lang')) return undefined;
  const rest = removeDependents(clause, coordinate);
  const preposition = predicate.type === 'oblique' ? predicate.preposition : undefined;
  const corrected = findCorrectedPhrase(clause, predicate.phrase, preposition);
  const only = { ...predicate.phrase, enclitics: ['kundi'] };
  if (!corrected) {
    if (predicate.type === 'oblique') return addDependents(rest, { ...predicate, phrase: only });
    const objectCase = verb.entry.voice === 'actor' ? 'ng' : 'ang';
    const lacksObject = verb.entry.senses[0].isTransitive && listArguments(clause, objectCase).length === 0;
    return lacksObject ? addDependents(rest, createArgument(objectCase, only)) : undefined;
  }
  // An indefinite such as kahit ano is replaced by its exception.
  if (corrected.phrase.head.type === 'grammatical' && !hasClass(corrected.phrase, 'time'))
    return replaceDependent(rest, corrected, { ...corrected, phrase: only });
  const pair = createNounPhrase({
    type: 'list',
    items: [corrected.phrase, predicate.phrase],
    conjunction: 'で は なく',
  });
  return removeDependents(
    replaceDependent(rest, corrected, { ...corrected, phrase: { ...pair, isFocused: true } }),
    negator,
  );
};
