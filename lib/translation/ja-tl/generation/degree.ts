import type { Lexeme } from '../lexicon';
import { getHeadWord, type Phrase } from '../tree';
import { fillTemplate } from './text';

/** Adjectives whose ma- belongs to the root, and so stays after napaka-. */
const UNPREFIXED_ADJECTIVES = ['mahal', 'mali', 'malas'];

export function findDegree(phrase: Phrase): Lexeme | undefined {
  return phrase.predicate ? undefined : getHeadWord(phrase).lexemes.find(({ kind }) => kind === 'degree');
}

/** Applies a degree template to `adjective`: medyo mainit, napakainit, pinakamainit, gaano kainit. */
export function applyDegree(template: string, adjective: string): string {
  if (adjective.startsWith('nang ')) return `nang ${applyDegree(template, adjective.slice('nang '.length))}`;
  const [firstWord = ''] = adjective.split(' ');
  const isPrefixed =
    firstWord.startsWith('ma') && firstWord !== 'may' && !UNPREFIXED_ADJECTIVES.includes(firstWord);
  const stem = isPrefixed ? adjective.slice(2).replace(/^r(?=ami|umi)/, 'd') : adjective;
  const isSimple = !/^(hindi|di|may|walang|naka|nakaka|napaka|pinaka|inaantok|nag-|nahihiya|naiinggit)/.test(
    adjective,
  );
  if (template === 'napaka{}')
    return isSimple && (isPrefixed || adjective === firstWord) ? `napaka${stem}` : `talagang ${adjective}`;
  if (template === 'pinaka{}' && !isSimple) return `lalong ${adjective}`;
  return fillTemplate(template, template.endsWith(' ka{}') ? stem : adjective);
}

/** Applies every degree adverb among `dependents` to `adjective`, the nearest first. */
export function applyDegrees(dependents: Phrase[], adjective: string): string {
  return dependents.reduceRight((text, dependent) => {
    const degree = findDegree(dependent);
    return degree ? applyDegree(degree.tl, text) : text;
  }, adjective);
}
