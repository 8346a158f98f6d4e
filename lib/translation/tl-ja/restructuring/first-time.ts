// "Unang beses kong…" says that an action is new to somebody: 雪を見るのは初めてです.
import {
  getHeadLexeme,
  getPronoun,
  getSubject,
  getVerb,
  listDependents,
  listModifiers,
} from '../analysis/features';
import type { Clause, NounPhrase } from '../analysis/tree';
import { getActorCase } from '../clause-queries';
import { createArgument, removeDependents, replaceVerb, withoutSubject, type Rewrite } from './editing';

interface FirstTime {
  phrase: NounPhrase;
  action: Clause;
  /** The clause without the action. */
  rest: Clause;
}

function isFirstTime(phrase: NounPhrase | undefined): phrase is NounPhrase {
  const isOwned = phrase !== undefined && listModifiers(phrase, 'possessor').length > 0;
  return isOwned && getHeadLexeme(phrase)?.entry.senses[0].ja === '初めて';
}

/** Finds it as the subject of "Ito ang unang beses kong…", or as an adverbial of the action. */
function findFirstTime(clause: Clause): FirstTime | undefined {
  const { predicate } = clause;
  const subject = getSubject(clause);
  if (predicate.type === 'nominal' && getPronoun(predicate.phrase)?.attributive && isFirstTime(subject)) {
    const [relative] = listModifiers(subject, 'relative');
    return (
      relative && {
        phrase: subject,
        action: relative.clause,
        rest: { ...clause, dependents: withoutSubject(clause) },
      }
    );
  }
  const adverbial = listDependents(clause, 'oblique').find(({ phrase }) => isFirstTime(phrase));
  if (!adverbial || clause.dependents.some(({ type }) => type === 'negator' || type === 'coordinate'))
    return undefined;
  const action = { ...removeDependents(clause, adverbial), enclitics: [] };
  return { phrase: adverbial.phrase, action, rest: { ...clause, dependents: [] } };
}

export const readAsFirstTime: Rewrite = (clause) => {
  const firstTime = findFirstTime(clause);
  const verb = firstTime && getVerb(firstTime.action);
  if (!verb) return undefined;
  const { phrase, action, rest } = firstTime;
  const actors = listModifiers(phrase, 'possessor').map((owner) =>
    createArgument(getActorCase(verb), owner.phrase),
  );
  // As a mag- verb in the future, it is neither potential nor past.
  const plainVerb = {
    ...verb,
    steps: ['future' as const],
    entry: { ...verb.entry, affixClass: 'mag' as const },
  };
  const event = replaceVerb({ ...action, dependents: [...actors, ...action.dependents] }, plainVerb);
  const subject: NounPhrase = { head: { type: 'relative', clause: event }, modifiers: [], isCleft: true };
  return {
    predicate: { type: 'nominal', phrase: { ...phrase, modifiers: [] } },
    dependents: [...rest.dependents, { ...createArgument('ang', subject), isTopic: true }],
    enclitics: rest.enclitics,
  };
};
