import type { Context, NounPhrase } from '../context';
import type { Pronoun } from '../grammar/pronouns';
import { hasFlag, type Lexeme } from '../lexicon';
import { hasClass, isPronoun } from '../semantics';
import { hasParticle, type Phrase } from '../tree';
import { takesSaComplement } from './compounds';
import { applyMarker, applyTemplate, markNounPhrase, markTime } from './marking';
import { countWords, fillTemplate, joinLinked, joinWords } from './text';

/** The translated modifiers of one noun, by their position around it. */
export interface NounModifiers {
  /** Templates that go outermost: "lahat ng {}", "tatlong {}". */
  quantifiers: string[];
  adjectives: string[];
  possessor: NounPhrase | null;
  /** Templates that follow the noun directly: "{}~ ito". */
  demonstratives: string[];
  /** Phrases that follow without a linker. */
  complements: string[];
  /** Clauses and names that follow with a linker. */
  relatives: string[];
  isQuestion: boolean;
  isDefinite: boolean;
}

/** A place that modifies a noun of these classes says where it is, not whose. */
const LOCATED_CLASSES = ['person', 'event', 'thing', 'food', 'animal', 'plant', 'vehicle', 'substance'];

/** Some nouns translate with a preposition: 次第 is "depende sa". */
const PREPOSITION = /^(depende|tungkol|para) sa /;

export function createNounModifiers(): NounModifiers {
  const lists = { quantifiers: [], adjectives: [], demonstratives: [], complements: [], relatives: [] };
  return { ...lists, possessor: null, isQuestion: false, isDefinite: false };
}

export function addDeterminer(modifiers: NounModifiers, lexeme: Lexeme): void {
  modifiers.isQuestion ||= hasFlag(lexeme, 'question');
  modifiers.isDefinite ||= hasFlag(lexeme, 'definite');
  if (!lexeme.tl.includes('{}')) modifiers.adjectives.push(lexeme.tl);
  else (lexeme.tl.startsWith('{}') ? modifiers.demonstratives : modifiers.quantifiers).push(lexeme.tl);
}

export function addQuantity(modifiers: NounModifiers, quantity: NounPhrase): void {
  const { head, text } = quantity;
  const template = head.template ?? joinLinked(head.tl, '{}');
  // The text may add words around the number: "mga tatlo", "tatlo lang".
  const [before = '', after = ''] = text.includes(head.tl) ? text.split(head.tl) : [];
  const isPlain = text.includes(head.tl) && !quantity.listItems;
  modifiers.quantifiers.push(
    isPlain ? before + template + after : joinLinked(markNounPhrase(quantity, null), '{}'),
  );
  modifiers.isQuestion ||= quantity.isQuestion;
  modifiers.isDefinite ||= hasFlag(head, 'definite');
}

/** 銀のスプーン, 男の子供 and 友達の田中さん describe, and take the linker. */
function isAttribute({ head: genitive, text }: NounPhrase, head: Lexeme): boolean {
  // 新宿行きの and 子供用の bring their own preposition.
  if (/^(?:papuntang |para sa |mula sa |gawa sa |galing |may |walang |taga-)/.test(text)) return true;
  if (genitive.kind !== 'noun') return false;
  if (hasClass(genitive, 'substance')) return hasClass(head, 'thing', 'clothing') && text === genitive.tl;
  return (
    hasClass(genitive, 'person') &&
    (head.kind === 'name' || (hasClass(head, 'person') && ['lalaki', 'babae'].includes(text)))
  );
}

/** Whether `genitive` says where `head` is or what it concerns (sa), as opposed to whose it is (ng). */
function takesSa(genitive: Lexeme, head: Lexeme, { isImpersonal }: Context): boolean {
  const isInNamedPlace =
    genitive.kind === 'name' &&
    (!isImpersonal || head.kind === 'name') &&
    !hasClass(head, 'abstract') &&
    !hasFlag(head, 'relational');
  const isLocation =
    hasClass(genitive, 'place') &&
    !hasFlag(head, 'title') &&
    (isInNamedPlace || LOCATED_CLASSES.includes(head.semanticClass ?? ''));
  const isAffectedBodyPart = hasClass(genitive, 'body') && hasClass(head, 'illness');
  return (
    isLocation ||
    isAffectedBodyPart ||
    takesSaComplement(head, genitive) ||
    hasClass(genitive, 'language') ||
    head.kind === 'quantity'
  );
}

/** Returns `genitive` as it follows `head`, or null when it is an attribute and takes the linker. */
function markGenitive(genitive: NounPhrase, head: Lexeme, context: Context): string | null {
  const { text, listItems } = genitive;
  const { kind } = genitive.head;
  if (kind === 'adverb') return text;
  // 午後の授業 is "klase sa hapon" in any tense; only a dated event takes noong.
  if (kind === 'time' || (kind === 'date' && head.kind !== 'date' && !hasClass(head, 'time')))
    return markTime(genitive, { ...context, isPast: context.isPast && /\d/.test(text) });
  if (head.tl.endsWith(' bago')) return markNounPhrase(genitive, 'ang');
  if (text.startsWith('maliban ')) return text;
  if (isAttribute(genitive, head)) return null;
  // 学生の2人 is "dalawa sa mga estudyante".
  const isPartitive =
    head.kind === 'quantity' &&
    kind === 'noun' &&
    !hasFlag(head, 'measure') &&
    !text.includes('mga ') &&
    !listItems;
  return isPartitive
    ? `sa mga ${text}`
    : markNounPhrase(genitive, takesSa(genitive.head, head, context) ? 'sa' : 'ng');
}

/** Adds a noun that modifies `head` through の. */
export function addGenitive(
  modifiers: NounModifiers,
  genitive: NounPhrase,
  head: Lexeme,
  context: Context,
): void {
  const { text, pronoun, listItems } = genitive;
  const { kind } = genitive.head;
  if (kind === 'quantity' || (kind === 'duration' && head.kind !== 'quantity'))
    return addQuantity(modifiers, genitive);
  if (kind === 'adjective' && !listItems) {
    modifiers.adjectives.push(text);
    return;
  }
  modifiers.isQuestion ||= genitive.isQuestion;
  modifiers.isDefinite ||= genitive.isDefinite;
  if (genitive.isQuestion && pronoun) {
    modifiers.quantifiers.push(joinLinked(text === 'sino' ? 'kanino' : text, '{}'));
  } else if (pronoun?.possessive && !listItems && text === pronoun.ang && !modifiers.possessor) {
    modifiers.possessor = genitive;
  } else {
    const complement = markGenitive(genitive, head, context);
    if (complement === null) modifiers.relatives.push(markNounPhrase(genitive, null));
    else modifiers.complements.unshift(complement);
  }
}

/** Adds a noun that modifies `head` through の, a postposition or という. */
export function addNominalModifier(
  modifiers: NounModifiers,
  phrase: Phrase,
  nounPhrase: NounPhrase,
  head: Lexeme,
  context: Context,
): void {
  const { marker } = phrase;
  if (!marker || marker.particle === 'の') {
    addGenitive(modifiers, nounPhrase, head, context);
  } else if (hasParticle(phrase, 'という')) {
    modifiers.relatives.unshift(
      applyTemplate(head.semanticClass === 'person' ? 'nagngangalang {}' : 'tinatawag na {}', nounPhrase),
    );
  } else {
    const text = marker.adnominalTemplate
      ? applyTemplate(marker.adnominalTemplate, nounPhrase)
      : applyMarker(marker, nounPhrase, context);
    modifiers.complements.push(text);
    modifiers.isDefinite ||= isPronoun(phrase);
  }
}

/** The linker attaches to a word, so after punctuation or a long phrase it stands alone. */
function appendRelative(text: string, relative: string): string {
  if (/^(kung|para|upang) /.test(relative)) return joinWords(text, relative);
  return countWords(text) > 3 || /[0-9]$/.test(text)
    ? joinWords(text, text && 'na', relative)
    : joinLinked(text, relative);
}

/** A pronoun follows the head of its noun (anak kong babae, guro ko sa Ingles), or precedes a long or a formal one. */
function attachPossessor(text: string, noun: string, { ng, possessive }: Pronoun, isFormal: boolean): string {
  if (!possessive) return text;
  if (PREPOSITION.test(text)) return joinWords(text, ng);
  if (isFormal) return joinLinked(possessive, text);
  const [, connector, rest] = /^\S+ (na|sa) (.+)$/.exec(noun) ?? [];
  if (connector && rest) {
    const head = joinWords(text.slice(0, -` ${connector} ${rest}`.length), ng);
    return connector === 'na' ? joinLinked(head, rest) : joinWords(head, connector, rest);
  }
  return countWords(noun) > 2 || text === '' ? joinLinked(possessive, text) : joinWords(text, ng);
}

/** Arranges `modifiers` around `noun`. */
export function arrangeModifiers(noun: string, modifiers: NounModifiers, context: Context): string {
  const { possessor, adjectives, demonstratives, complements, relatives, quantifiers } = modifiers;
  const [, plural = '', bareNoun = ''] = /^(mga )?(.*)$/s.exec(noun) ?? [];
  const leadingAdjectives = adjectives.filter(
    (adjective) => countWords(adjective) <= 2 && !adjective.includes(' ng '),
  );
  const trailingAdjectives = adjectives.filter((adjective) => !leadingAdjectives.includes(adjective));
  let text =
    plural + leadingAdjectives.reduceRight((head, adjective) => joinLinked(adjective, head), bareNoun);
  if (possessor?.pronoun)
    text = attachPossessor(text, bareNoun, possessor.pronoun, context.isImpersonal || context.isOfficial);
  text = demonstratives.reduce((head, template) => fillTemplate(template, head), text);
  text = trailingAdjectives.reduce(appendRelative, text);
  text = relatives.reduce(appendRelative, joinWords(text, ...complements));
  return quantifiers
    .reduceRight((head, template) => fillTemplate(template, head), text)
    .replace(/\bmga mga\b/, 'mga');
}
