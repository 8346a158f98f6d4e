import { LINKS } from '../grammar/links';
import { isAmountLexeme } from '../semantics';
import { getParticle, hasParticle, type Phrase } from '../tree';

function isAmount(phrase: Phrase | undefined): phrase is Phrase {
  return (
    phrase !== undefined &&
    !phrase.predicate &&
    !phrase.isAdnominal &&
    isAmountLexeme(phrase.words[0].lexemes[0])
  );
}

function getCase(phrase: Phrase): string {
  return phrase.isTopic ? 'は' : getParticle(phrase);
}

/** Returns the verb that the argument and the amount at `index` share with a later pair of the same case. */
function findSharedVerb(phrases: Phrase[], index: number): Phrase | undefined {
  const [argument, amount] = [phrases[index - 1], phrases[index]];
  if (!argument || !isAmount(amount) || !/^[はがをに]$/.test(getCase(argument))) return undefined;
  if (!(amount.hasComma && hasParticle(amount, '', '、')) && !hasParticle(amount, 'と')) return undefined;
  const following = phrases.slice(index + 1);
  const verbIndex = following.findIndex(
    ({ predicate, category, isAdnominal }) => predicate && !(isAdnominal && category === 'adjective'),
  );
  const hasParallelPair = following
    .slice(0, verbIndex)
    .some((phrase, offset) => getCase(phrase) === getCase(argument) && isAmount(following[offset + 1]));
  const verb = following[verbIndex];
  return hasParallelPair && verb?.category !== 'noun' ? verb : undefined;
}

/** Repeats the verb of 母に1万円、父に2万円送る after the first pair, so that each amount stays with its noun. */
export function fillVerbGaps(phrases: Phrase[]): Phrase[] {
  return phrases.flatMap((phrase, index) => {
    const verb = findSharedVerb(phrases, index);
    if (!verb?.predicate) return [phrase];
    const predicate = {
      ...verb.predicate,
      isQuestion: false,
      mood: verb.predicate.layers[0].isNegative ? verb.predicate.mood : 'statement',
    };
    return [
      { ...phrase, marker: null, hasComma: false },
      {
        ...verb,
        predicate,
        link: LINKS.sequence,
        isAdnominal: false,
        hasComma: true,
        annotation: [],
        dependents: [],
      },
    ];
  });
}
