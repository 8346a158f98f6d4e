import type { Context } from '../context';
import type { Lexeme } from '../lexicon';
import { findSuffix, hasParticle, type Phrase, type Sentence, type Word } from '../tree';
import { combineNouns } from './compounds';
import { capitalize } from './text';
import { getGerund } from './verb-forms';

function translateQuotation(word: Word, sentences: Sentence[], context: Context): Lexeme {
  const text = context.generateSentences(sentences, context.collocations);
  const root = sentences[0]?.root;
  const content = root?.predicate || root?.category === 'interjection' ? capitalize(text) : text;
  return {
    kind: 'noun',
    tl: /^[「『“"]/.test(word.surface) ? `"${content}"` : `(${content})`,
    flags: ['definite'],
  };
}

/** 1か月前に is "a month ago" in the past, and otherwise "a month before". */
function findAdvanceSuffix(word: Word, phrase: Phrase, context: Context): Lexeme | undefined {
  const hasReference = phrase.dependents.length > 0;
  if (word.surface !== '前' || context.isPast || !(hasReference || hasParticle(phrase, 'に')))
    return undefined;
  const roles = { duration: hasReference ? '{} bago' : '{} bago nito', place: 'sa harap ng {}' };
  return { kind: 'suffix', tl: 'bago ang {}', roles, semanticClass: 'time' };
}

/** 安全 is an adjective before another noun, and a noun before a suffix or as an argument. */
function findPositionalLexeme(word: Word, next: Word | undefined, phrase: Phrase): Lexeme | undefined {
  const isArgument = phrase.category === 'noun' && !phrase.predicate && !phrase.isAdnominal;
  const isAmbiguous = word.lexemes[0].kind === 'adjective' || word.lexemes[0].isCurated;
  if (!isAmbiguous || (phrase.words.length === 1 && !isArgument)) return undefined;
  const kind = next && !findSuffix(next) ? 'adjective' : 'noun';
  return word.lexemes.find((lexeme) => lexeme.kind === kind);
}

function isSchool({ words }: Phrase): boolean {
  return words.some(({ surface }) => /学|校|園|担任/.test(surface));
}

/** あなた follows the politeness of its sentence, and 先生 is a doctor where the subject is health. */
function adaptToRegister(lexeme: Lexeme, { words, dependents }: Phrase, context: Context): Lexeme {
  if (lexeme.tl === 'ikaw') return { ...lexeme, tl: context.listener };
  const isDoctor =
    context.isMedical && lexeme.tl === 'guro' && words.some(({ surface }) => surface === '先生');
  return isDoctor && !dependents.some(isSchool) ? { ...lexeme, tl: 'doktor', entryId: undefined } : lexeme;
}

function selectLexeme(word: Word, index: number, phrase: Phrase, context: Context): Lexeme {
  if (word.quotation) return translateQuotation(word, word.quotation, context);
  const next = phrase.words[index + 1];
  const suffix = index > 0 ? (findAdvanceSuffix(word, phrase, context) ?? findSuffix(word)) : undefined;
  const prefix = next && word.lexemes.find(({ kind }) => kind === 'prefix');
  const lexeme = suffix ?? prefix ?? findPositionalLexeme(word, next, phrase) ?? word.lexemes[0];
  return lexeme.verb
    ? { kind: 'noun', tl: getGerund(lexeme), entryId: lexeme.entryId, semanticClass: 'event' }
    : adaptToRegister(lexeme, phrase, context);
}

/** A foreign name that no table lists is a person's when it acts, or in conversation when it owns or undergoes. */
function isPersonByPosition(phrase: Phrase, context: Context): boolean {
  if (!phrase.words.every(({ surface, lexemes }) => /^[ァ-ー]+$/.test(surface) && lexemes[0].kind === 'name'))
    return false;
  return (
    (hasParticle(phrase, '', 'が', 'と') && !phrase.predicate) ||
    (!context.isImpersonal && hasParticle(phrase, 'の', 'を'))
  );
}

/** Translates the words of `phrase`, without its modifiers, as one noun. */
export function translateNounWords(phrase: Phrase, context: Context): Lexeme {
  const [first = phrase.words[0].lexemes[0], ...others] = phrase.words.map((word, index) =>
    selectLexeme(word, index, phrase, context),
  );
  const noun = combineNouns([first, ...others]);
  const isPersonalName = noun.kind === 'name' && !noun.semanticClass && isPersonByPosition(phrase, context);
  return isPersonalName ? { ...noun, semanticClass: 'person' } : noun;
}
