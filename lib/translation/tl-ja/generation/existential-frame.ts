// may, mayroon, wala and marami: existence and possession.
import {
  getPronoun,
  getSubject,
  isAnimate,
  isQuestionPhrase,
  listArguments,
  listDependents,
} from '../analysis/features';
import type { Clause, Modifier, NounPhrase } from '../analysis/tree';
import type { Existential } from '../grammar/nouns';
import type { Context, Frame } from './context';
import { join, makeInflectable } from './phrase';
import { hasPastAdverbial } from './tense';

export function createExistentialFrame(
  clause: Clause,
  existential: Existential,
  object: NounPhrase | undefined,
  context: Context,
): Frame {
  const subject = getSubject(clause);
  const ngPhrases = listArguments(clause, 'ng').map(({ phrase }) => phrase);
  const possessors = ngPhrases.map((phrase): Modifier => ({ type: 'possessor', phrase }));
  const phrase = object ? { ...object, modifiers: [...object.modifiers, ...possessors] } : ngPhrases[0];
  // With no object the subject is what is present or absent, unless it is asked whether it has some.
  const isAbsentee = !phrase && (existential.isNegative || !getPronoun(subject)?.person);
  const isBeing = isAnimate(isAbsentee ? (subject ?? context.antecedent) : phrase);
  const isAsked =
    context.isQuestion &&
    context.level === 'main' &&
    phrase !== undefined &&
    !isQuestionPhrase(phrase) &&
    (!subject || getPronoun(subject)?.person === 2);
  return {
    subject,
    omitsSubject: !isAbsentee,
    complements: phrase ? [{ phrase, particle: isAsked ? 'は' : 'が' }] : [],
    obliques: listDependents(clause, 'oblique'),
    preverbal: join(existential.amount),
    predicate: makeInflectable(isBeing ? 'いる' : 'ある', isBeing ? 'ichidan' : 'godan'),
    governor: {
      verb: 'ある',
      particle: context.level === 'main' && !subject && !context.isQuestion ? 'に は' : 'に',
      hasObject: true,
    },
    isNegated: existential.isNegative,
    isPast: hasPastAdverbial(clause),
  };
}
