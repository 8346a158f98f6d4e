// Tagalog helps a person with a task, and Japanese helps the person's task: 母の料理を手伝う.
import { getPerson, getPronoun, hasClass, isActionNoun, isAnimate } from '../analysis/features';
import type { Modifier, Oblique } from '../analysis/tree';
import { SA } from '../grammar/prepositions';
import type { Frame } from './context';

export function isTask({ preposition, phrase }: Oblique): boolean {
  return preposition === SA && (isActionNoun(phrase) || hasClass(phrase, 'document'));
}

/** Makes the task the object of 手伝う. The speaker or the listener who is helped goes unsaid. */
export function makeTaskTheObject(frame: Frame): Frame {
  const task = frame.obliques.find(isTask);
  const [helped, other] = frame.complements;
  if (frame.governor?.verb !== '手伝う' || !task || other || !isAnimate(helped?.phrase) || !helped)
    return frame;
  const isParticipant = getPerson(helped.phrase) !== 3;
  const modifiers: readonly Modifier[] = isParticipant
    ? task.phrase.modifiers
    : [
        { type: 'possessor', phrase: helped.phrase },
        ...task.phrase.modifiers.filter(
          (each) => each.type !== 'possessor' || getPronoun(each.phrase)?.person !== 3,
        ),
      ];
  return {
    ...frame,
    omitsSubject: isParticipant,
    complements: [{ phrase: { ...task.phrase, modifiers }, particle: 'を' }],
    obliques: frame.obliques.filter((each) => each !== task),
  };
}
