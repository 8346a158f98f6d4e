import type { Context, NounPhrase } from '../context';
import type { Marker } from '../grammar/markers';
import { PRONOUNS, type NounCase } from '../grammar/pronouns';
import { hasFlag, type Lexeme } from '../lexicon';
import { fillTemplate, joinWords } from './text';

const NAME_MARKERS: Record<NounCase, string> = { ang: 'si', ng: 'ni', sa: 'kay' };

export function createPronounPhrase(tl: string): NounPhrase {
  const pronoun = PRONOUNS.get(tl);
  const head: Lexeme = { kind: 'pronoun', tl, semanticClass: pronoun?.possessive ? 'person' : undefined };
  return { text: tl, head, pronoun, isPersonalName: false, isDefinite: true, isQuestion: false };
}

function markItem(
  { text, pronoun, isPersonalName, isClause, head }: NounPhrase,
  nounCase: NounCase | null,
): string {
  if (!nounCase || isClause || text === '') return text;
  if (pronoun) return text.replace(pronoun.ang, pronoun[nounCase]);
  if (isPersonalName) return `${NAME_MARKERS[nounCase]} ${text}`;
  if ((head.kind === 'time' && nounCase !== 'ang') || (nounCase === 'sa' && text.startsWith('malapit sa ')))
    return text;
  return joinWords(nounCase, nounCase === 'sa' ? text.replace(/^sa /, '') : text);
}

/** Returns `nounPhrase` in `nounCase`, or bare when that is null. Common nouns in a list share one marker. */
export function markNounPhrase(nounPhrase: NounPhrase, nounCase: NounCase | null): string {
  const items = [...(nounPhrase.listItems ?? []), { nounPhrase, conjunction: '' }];
  return items
    .map(({ nounPhrase: item, conjunction }, index) => {
      const needsMarker = index === 0 || item.pronoun !== undefined || item.isPersonalName;
      const text = markItem(item, needsMarker ? nounCase : null);
      if (index === items.length - 1) return text;
      return index < items.length - 2 && conjunction === items[index + 1]?.conjunction
        ? `${text},`
        : `${text} ${conjunction}`;
    })
    .join(' ');
}

/** Fills a marker's template: "tungkol {sa}" gives "tungkol sa akin" or "tungkol kay Ana". */
export function applyTemplate(template: string, nounPhrase: NounPhrase): string {
  const nounCase = (['ang', 'ng', 'sa'] as const).find((name) => template.includes(`{${name}}`)) ?? null;
  return fillTemplate(template.replace(/\{\w+\}/, '{}'), markNounPhrase(nounPhrase, nounCase));
}

/** Returns a time as an adverbial: kahapon, noong Lunes, sa Marso, nang alas-tres. */
export function markTime(nounPhrase: NounPhrase, { isPast }: Context): string {
  const { head, isQuestion } = nounPhrase;
  const text = markNounPhrase(nounPhrase, null);
  if (head.kind === 'time' || isQuestion) return text;
  if (head.kind === 'duration' || hasFlag(head, 'clock')) return `nang ${text}`;
  return `${isPast ? 'noong' : 'sa'} ${text}`;
}

export function applyMarker(marker: Marker, nounPhrase: NounPhrase, context: Context): string {
  const { kind, semanticClass } = nounPhrase.head;
  // The variant `time` is for the lexeme kind (kahapon), not for a noun such as araw.
  const clockVariant = hasFlag(nounPhrase.head, 'clock') ? marker.variants?.clock : undefined;
  const variant =
    clockVariant ??
    marker.variants?.[kind] ??
    (semanticClass && semanticClass !== 'time' ? marker.variants?.[semanticClass] : undefined);
  const isPointInTime = (kind === 'date' || kind === 'time') && marker.template === '{sa}';
  if (isPointInTime) return markTime(nounPhrase, context);
  return applyTemplate(variant || marker.template, nounPhrase);
}

/** Returns the pronoun that refers back to `nounPhrase`, or null when Tagalog would leave it out. */
export function createAnaphor({ head, pronoun, text, listItems }: NounPhrase): NounPhrase | null {
  if (pronoun && !listItems)
    return pronoun.possessive || pronoun.ang === 'ito' ? createPronounPhrase(pronoun.ang) : null;
  if (head.semanticClass !== 'person') return null;
  return createPronounPhrase(listItems || text.startsWith('mga ') ? 'sila' : 'siya');
}
