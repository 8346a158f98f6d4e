import type { SlotType } from '../patterns';

import { hasFlag } from './lexicon';
import { findNominalizedClause, getHeadLexeme, type Phrase, type Sentence } from './tree';

function isBareNoun({ category, predicate, marker, isTopic, dependents }: Phrase): boolean {
  const hasOnlyModifiers = dependents.every(
    (dependent) => dependent.isAdnominal || dependent.marker?.conjunction,
  );
  return category === 'noun' && !predicate && !marker && !isTopic && hasOnlyModifiers;
}

/** Whether `sentences` are wholly one phrase that can fill a pattern's slot of `type`. */
export function fitsSlot(type: SlotType, sentences: Sentence[]): boolean {
  const root = sentences.length === 1 ? sentences[0]?.root : null;
  if (!root) return false;
  if (type === 'clause')
    return root.predicate?.mood === 'statement' && !root.predicate.isQuestion && !root.link;
  const lexeme = getHeadLexeme(root);
  if (!isBareNoun(root) || hasFlag(lexeme, 'question')) return false;
  switch (type) {
    case 'noun':
      // A pronoun or a personal name would need another marker than the pattern has.
      return (
        (lexeme.kind === 'noun' || (lexeme.kind === 'name' && lexeme.semanticClass !== 'person')) &&
        !findNominalizedClause(root)
      );
    case 'name':
      return root.words.every((word) => word.lexemes[0].kind === 'name') && lexeme.semanticClass !== 'place';
    case 'number':
      return /^[0-9,.]+$/.test(lexeme.tl) && root.words.length === 1;
    case 'date':
      return (lexeme.kind === 'date' || lexeme.kind === 'time') && !hasFlag(lexeme, 'clock');
    case 'time':
      return hasFlag(lexeme, 'clock') && root.words.length === 1;
  }
}
