import { containsJapanese, containsKanji } from '@/lib/japanese/kana';
import { convertToRomaji } from '@/lib/japanese/romaji';

import { combineNouns } from '../generation/compounds';
import { capitalize } from '../generation/text';
import { getGerund } from '../generation/verb-forms';
import type { Lexeme, Lexicon } from '../lexicon';
import type { SourceToken, Word } from '../tree';
import { FOREIGN_NAME_POS } from './token-boundaries';
import { listDerivations, listSplits, type Derivation } from './word-keys';

export interface DerivedWord {
  lemma: string;
  lexemes: Word['lexemes'];
  isPotential: boolean;
  isGuessed: boolean;
}

/** A homophone is the same word only if one spelling is kana, or both share a kanji. */
function isSameWord(token: SourceToken, spelling = ''): boolean {
  if (!containsKanji(token.lemma)) return token.lemma.length > 1;
  if (!containsKanji(spelling)) return /[ぁ-ん]/.test(token.lemma) || !/^[ァ-ー]+$/.test(spelling);
  const kanji = [...token.lemma].filter(containsKanji);
  const isNativeWord = /[ぁ-ん]/.test(token.lemma) || /[ぁ-ん]/.test(spelling);
  return isNativeWord && kanji.some((character) => spelling.includes(character));
}

function deriveLexeme(type: Derivation['type'], lexeme: Lexeme, token: SourceToken): Lexeme | null {
  const { entryId } = lexeme;
  const isVerbToken = token.pos.startsWith('動詞');
  switch (type) {
    case 'spelling':
      return lexeme;
    case 'reading':
      return isSameWord(token, lexeme.spelling) && isVerbToken === (lexeme.kind === 'verb') ? lexeme : null;
    case 'potential':
    case 'lightVerb':
      return lexeme.verb ? lexeme : null;
    case 'verbalNoun':
      return lexeme.verb ? { kind: 'noun', tl: getGerund(lexeme), entryId, semanticClass: 'event' } : null;
    case 'manner':
      return lexeme.verb
        ? { kind: 'noun', tl: `paraan ng ${getGerund(lexeme)}`, entryId, flags: ['definite'] }
        : null;
    case 'absence':
      return lexeme.kind === 'noun' ? { kind: 'adjective', tl: `walang ${lexeme.tl}`, entryId } : null;
    case 'quality':
      return lexeme.kind === 'adjective' ? { kind: 'noun', tl: `pagiging ${lexeme.tl}`, entryId } : null;
  }
}

function findCompound(token: SourceToken, lexicon: Lexicon): Lexeme | null {
  const isNominal = (lexeme: Lexeme): boolean => ['noun', 'name', 'adjective'].includes(lexeme.kind);
  for (const [modifierKey, headKey] of listSplits(token)) {
    const modifier = lexicon
      .get(modifierKey)
      ?.find((lexeme) => (modifierKey.length > 1 ? isNominal(lexeme) : lexeme.kind === 'prefix'));
    const heads = lexicon.get(headKey) ?? [];
    const head = heads.find((lexeme) => lexeme.kind === 'suffix') ?? heads.find(isNominal);
    if (modifier && head) return combineNouns([modifier, head]);
  }
  return null;
}

/** Translates a token that the lexicon lacks through a related word that it has. */
export function deriveWord(token: SourceToken, lexicon: Lexicon): DerivedWord | null {
  for (const { type, key } of listDerivations(token)) {
    const lexemes = (lexicon.get(key) ?? []).flatMap((lexeme) => deriveLexeme(type, lexeme, token) ?? []);
    const isPotential = type === 'potential';
    const lemma = isPotential || type === 'spelling' ? key : (lexemes[0]?.spelling ?? token.lemma);
    const [first, ...others] = lexemes;
    if (first)
      return {
        lemma,
        lexemes: [first, ...others],
        isPotential,
        isGuessed: type === 'reading' && new Set(lexemes.map(({ spelling }) => spelling)).size > 1,
      };
  }
  const compound = findCompound(token, lexicon);
  return compound && { lemma: token.lemma, lexemes: [compound], isPotential: false, isGuessed: true };
}

/** Translates noun + する when the lexicon has only the noun: mag-undertime, "magsagawa ng pagsusuri". */
export function deriveLightVerb({ lexemes, isUnknown, surface }: Word): Word['lexemes'] {
  const noun = lexemes.find(({ kind }) => kind === 'noun') ?? lexemes[0];
  const { entryId } = noun;
  if (noun.kind === 'adjective') {
    return [
      {
        kind: 'verb',
        tl: `maging ${noun.tl}`,
        entryId,
        verb: { affixClass: 'mag', root: 'ging', pivot: null },
        flags: ['impersonal'],
      },
    ];
  }
  const isLoanword = isUnknown || (/^[ァ-ー]+$/.test(surface) && !noun.tl.startsWith('pag'));
  if (!isLoanword) {
    return [
      {
        kind: 'verb',
        tl: `magsagawa ng ${noun.tl}`,
        entryId,
        verb: { affixClass: 'mag', root: 'gawa', pivot: null },
        roles: { を: '{sa}' },
      },
    ];
  }
  const root = noun.tl.toLowerCase();
  return [
    { kind: 'verb', tl: `mag-${root}`, entryId, verb: { affixClass: 'mag', root, pivot: null } },
    { kind: 'verb', tl: `i-${root}`, entryId, verb: { affixClass: 'i', root, pivot: 'を' } },
  ];
}

/** Names are written without macrons, as on passports and station signs. */
function romanizeToken(token: SourceToken): string {
  if (!containsJapanese(token.surface)) return token.surface;
  const inflectionLength = token.surface.replace(/^.*[^ぁ-ん]/, '').length;
  const isInflectedKanjiWord = token.lemma !== token.surface && containsKanji(token.surface);
  const reading = isInflectedKanjiWord
    ? token.reading.slice(0, token.reading.length - inflectionLength) + token.lemma.replace(/^.*[^ぁ-ん]/, '')
    : token.reading;
  return convertToRomaji(reading)
    .normalize('NFD')
    .replace(/\u0304/g, '')
    .normalize('NFC');
}

/** Returns the lexeme of a token that stays as it is or in romaji: a name, Latin text or an unknown word. */
export function createVerbatimLexeme(token: SourceToken): Lexeme {
  const tl = romanizeToken(token);
  if (!containsJapanese(token.surface)) return { kind: 'name', tl };
  if (token.pos.includes('固有名詞,人名') || token.pos === FOREIGN_NAME_POS)
    return { kind: 'name', tl: capitalize(tl), semanticClass: 'person' };
  if (token.pos.includes('固有名詞,地域'))
    return { kind: 'name', tl: capitalize(tl), semanticClass: 'place' };
  const isName = token.pos.includes('固有名詞') || /^[ァ-ー]+$/.test(token.surface);
  return isName ? { kind: 'name', tl: capitalize(tl) } : { kind: 'noun', tl };
}
