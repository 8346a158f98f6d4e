import type { Clause, Head } from '../transfer/clause-model';
import { createNegator, listAuxiliaryHeads } from './auxiliaries';

/** Clitics follow the first of these two linked words: "hirap akong huminga", "masyado kang mabait". */
const LINKED_PREDICATE = /^(madalas|hirap|magaling|masyado(?=ng )|sobra(?=ng ))(?:ng)? (\S+)$/;

/** Clitics split "walang pera": "wala akong pera". */
function listAbsenceHeads(noun: string): Head[] {
  return [
    { text: 'wala', attachment: 'linked' },
    { text: noun, attachment: 'host' },
  ];
}

/** Splits `text` at the positions that a clitic may take. */
function splitIntoHeads(text: string, { predicate, infinitive }: Clause): Head[] {
  const [, quality, activity] = LINKED_PREDICATE.exec(text) ?? [];
  if (quality && activity && !infinitive)
    return [
      { text: quality, attachment: 'linked' },
      { text: activity, attachment: 'host' },
    ];
  const attachment = infinitive ? 'linked' : 'host';
  const [, negatedWord] = /^hindi (\S+)$/.exec(text) ?? [];
  if (negatedWord)
    return [
      { text: 'hindi', attachment: 'host' },
      { text: negatedWord, attachment },
    ];
  // "Tapos na" is negated as "hindi pa tapos".
  return [{ text: predicate.layers[0].isNegative ? text.replace(/^(\S+) na$/, '$1') : text, attachment }];
}

/** Returns the auxiliaries, the negation and `text`, which is an adjective or a noun. */
export function listNonverbalHeads(clause: Clause, text: string): Head[] {
  const [{ isNegative }, governor] = clause.predicate.layers;
  const heads = listAuxiliaryHeads(clause);
  // "May lagnat" is negated as "walang lagnat".
  if (isNegative && text.startsWith('may '))
    return [...heads, ...listAbsenceHeads(text.slice('may '.length))];
  if (!isNegative && !governor && !clause.infinitive && text.startsWith('walang '))
    return listAbsenceHeads(text.slice('walang '.length));
  if (isNegative) heads.push(createNegator(clause, 0));
  const needsVerb =
    governor?.modal?.aspect === 'infinitive' &&
    governor.modal.attachment === 'linked' &&
    !text.startsWith('naka');
  if (needsVerb) heads.push({ text: 'maging', attachment: 'host' });
  return [...heads, ...splitIntoHeads(text, clause)];
}
