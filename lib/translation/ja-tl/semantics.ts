import type { SemanticClass } from '@/lib/dictionary/entry';

import { hasFlag, type Lexeme } from './lexicon';
import { findSuffix, getHeadLexeme, getHeadWord, type Phrase, type Word } from './tree';

export function hasClass({ semanticClass }: Lexeme, ...classes: SemanticClass[]): boolean {
  return semanticClass !== undefined && classes.includes(semanticClass);
}

/** Whether `lexeme` can act. A name of unknown class is taken for a person's or an organisation's. */
export function isAnimate(lexeme: Lexeme): boolean {
  return (
    hasClass(lexeme, 'person', 'animal', 'organization') || (lexeme.kind === 'name' && !lexeme.semanticClass)
  );
}

/** A suffix decides when it has a class of its own (研究者), and otherwise the first word does (田中さん, 学生たち). */
export function isAnimatePhrase(phrase: Phrase): boolean {
  const headWord = getHeadWord(phrase);
  const suffix = phrase.words.length > 1 ? findSuffix(headWord) : undefined;
  if (!suffix) return isAnimate(headWord.lexemes[0]);
  return hasFlag(suffix, 'title') || isAnimate(suffix.semanticClass ? suffix : phrase.words[0].lexemes[0]);
}

/** Whether `lexeme` is a verb with one form, such as gusto, alam or mayroon. */
export function isPseudoVerb(lexeme: Lexeme): boolean {
  return lexeme.verb?.affixClass === 'none' || isExistential([lexeme]);
}

export function isTransitive(lexemes: Lexeme[]): boolean {
  return lexemes.some((lexeme) => lexeme.verb?.pivot === 'を' || lexeme.roles?.['を'] === 'を');
}

/** Whether the verb passes something on to the person in its に phrase. */
export function takesRecipient(lexemes: Lexeme[]): boolean {
  return lexemes.some(({ verb, roles }) => verb?.pivot === 'に' || roles?.['に'] === '{sa}');
}

export function isExistential([lexeme]: Lexeme[]): boolean {
  return lexeme?.tl === 'mayroon';
}

export function hasHeadClass(phrase: Phrase, ...classes: SemanticClass[]): boolean {
  return hasClass(getHeadLexeme(phrase), ...classes);
}

export function isPerson(phrase: Phrase): boolean {
  return hasHeadClass(phrase, 'person');
}

export function isPronoun(phrase: Phrase): boolean {
  return getHeadLexeme(phrase).kind === 'pronoun';
}

export function isQuestionWord(phrase: Phrase): boolean {
  return hasFlag(getHeadLexeme(phrase), 'question');
}

export function isAmountLexeme({ kind }: Lexeme): boolean {
  return kind === 'quantity' || kind === 'duration';
}

/** Whether `word` is the speaker, or a relative who is implicitly the speaker's: 私, 母. */
export function refersToSpeaker({ lexemes: [lexeme] }: Word): boolean {
  return lexeme.tl === 'ako' || (hasClass(lexeme, 'person') && hasFlag(lexeme, 'owned'));
}

/** Whether `phrase` names a person with a noun or a name, and not a pronoun. */
export function isPersonNoun(phrase: Phrase): boolean {
  return isPerson(phrase) && !isPronoun(phrase);
}
