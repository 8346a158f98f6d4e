import type { Language } from '@/lib/language';
import type { SqlDatabase } from '@/lib/services/database';

import { fitsSentenceType, isQuestion, normalizeSentence } from './memory';

export const SLOT_TYPES = ['noun', 'name', 'number', 'date', 'time', 'clause'] as const;
export type SlotType = (typeof SLOT_TYPES)[number];

/** Matches a slot such as {noun} or {noun2}, and captures its name. */
export const SLOT = /\{([a-z]+\d?)\}/g;

/** A sentence with typed slots. Its source side is `literals[0]`, `slots[0]`, `literals[1]` and so on. */
export interface Pattern {
  literals: string[];
  slots: { name: string; type: SlotType }[];
  isQuestion: boolean;
  target: string;
  /** The reading of the Japanese side, with the same slots. */
  reading: string;
}

export interface PhraseTranslation {
  text: string;
  /** The reading of the Japanese side. */
  reading: string;
}

/** Translates the text in one slot, or returns null when that text is not wholly a phrase of `type`. */
export type SlotTranslator = (type: SlotType, text: string) => PhraseTranslation | null;

type SlotValues = Record<string, PhraseTranslation>;

const MAX_PATTERN_SENTENCE_LENGTH = 160;
/** "sa {date}" fits Lunes, but bukas and its like take no sa. */
const SA_BEFORE_RELATIVE_DAY =
  /\b(?:sa|noong) (?=(?:bukas|ngayon|ngayong|kahapon|kagabi|noong|mamaya|mamayang|kanina|kaninang|sa)\b)/gi;

/** Compiles one side of a formula row. Throws on an unknown slot type. */
export function compilePattern(source: string, language: Language, target: string, reading: string): Pattern {
  const parts = normalizeSentence(source, language).toLowerCase().split(SLOT);
  const slots = parts
    .filter((_, index) => index % 2 === 1)
    .map((name) => {
      const type = SLOT_TYPES.find((slotType) => slotType === name.replace(/\d$/, ''));
      if (!type) throw new Error(`Unknown slot {${name}}; expected one of ${SLOT_TYPES.join(', ')}`);
      return { name, type };
    });
  const literals = parts.filter((_, index) => index % 2 === 0);
  return { literals, slots, isQuestion: isQuestion(source), target, reading };
}

/** Returns the pack's patterns, the most specific first. */
export async function loadPatterns(pack: SqlDatabase): Promise<Pattern[]> {
  const rows = await pack.queryRows<{ pattern: string }>('SELECT pattern FROM patterns ORDER BY rowid');
  return rows.map((row) => JSON.parse(row.pattern) as Pattern);
}

/** Fills the slots from `slotIndex` on; `text` starts at that slot. */
function fillSlots(
  pattern: Pattern,
  slotIndex: number,
  text: string,
  translateSlot: SlotTranslator,
): SlotValues | null {
  const slot = pattern.slots[slotIndex];
  if (!slot) return text === '' ? {} : null;
  const literal = pattern.literals[slotIndex + 1] ?? '';
  const isLastSlot = slotIndex === pattern.slots.length - 1;
  for (let end = isLastSlot ? text.length - literal.length : 1; end > 0 && end <= text.length; end++) {
    if (text.slice(end, end + literal.length).toLowerCase() !== literal) continue;
    const laterValues = fillSlots(pattern, slotIndex + 1, text.slice(end + literal.length), translateSlot);
    const value = laterValues && translateSlot(slot.type, text.slice(0, end).trim());
    if (value) return { ...laterValues, [slot.name]: value };
  }
  return null;
}

/** Translates `sentence` with the first pattern whose literals match and whose slots all translate. */
export function applyPatterns(
  patterns: readonly Pattern[],
  sentence: string,
  language: Language,
  translateSlot: SlotTranslator,
): PhraseTranslation | null {
  if (sentence.length > MAX_PATTERN_SENTENCE_LENGTH) return null;
  const text = normalizeSentence(sentence, language);
  const lowerCaseText = text.toLowerCase();
  for (const pattern of patterns) {
    const firstLiteral = pattern.literals[0] ?? '';
    const isCandidate =
      lowerCaseText.startsWith(firstLiteral) &&
      lowerCaseText.endsWith(pattern.literals[pattern.slots.length] ?? '') &&
      pattern.literals.every((literal) => lowerCaseText.includes(literal)) &&
      fitsSentenceType(sentence, pattern.isQuestion);
    const values = isCandidate && fillSlots(pattern, 0, text.slice(firstLiteral.length), translateSlot);
    if (!values) continue;
    const target = pattern.target.replace(SLOT, (slot, name: string) => values[name]?.text ?? slot);
    return {
      text: language === 'ja' ? capitalizeText(target.replace(SA_BEFORE_RELATIVE_DAY, '')) : target,
      reading: pattern.reading.replace(SLOT, (slot, name: string) => values[name]?.reading ?? slot),
    };
  }
  return null;
}

function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
