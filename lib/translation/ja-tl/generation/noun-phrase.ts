import { isListItem } from '../analysis/list-items';
import type { Context, NounPhrase } from '../context';
import { PRONOUNS } from '../grammar/pronouns';
import { hasFlag, type Lexeme } from '../lexicon';
import { hasClass, isPerson } from '../semantics';
import { hasHonorificPrefix } from '../transfer/register';
import { findNominalizedClause, getHeadLexeme, hasParticle, isTemporal, type Phrase } from '../tree';
import { applyDegrees, findDegree } from './degree';
import { applyMarker, applyTemplate, createPronounPhrase, markNounPhrase } from './marking';
import { translateNominalization, type NominalizationOptions } from './nominalization';
import {
  addDeterminer,
  addGenitive,
  addNominalModifier,
  addQuantity,
  arrangeModifiers,
  createNounModifiers,
  type NounModifiers,
} from './noun-modifiers';
import { translateNounWords } from './noun-words';
import { isGenericPlural } from './number';
import { addRelativeClause } from './relative-clause';
import { fillTemplate, joinWords } from './text';

export interface NounPhraseOptions extends NominalizationOptions {
  /** Replaces the translation of the noun, for a collocation. */
  noun?: string;
  /** Quantities that the clause holds apart from their noun: 本を3冊. */
  quantities?: Phrase[];
  /** The owner that the clause names; null when there is none to infer. */
  possessor?: NounPhrase | null;
  /** Whether the clause says that someone has the noun. */
  isOwned?: boolean;
}

/** The dependents of a noun, by what they contribute. */
interface NounDependents {
  listItems: Phrase[];
  degrees: Phrase[];
  /** The genitive that a relational noun takes into its template: 日本の出身, taga-Japan. */
  relatum: Phrase | undefined;
  modifiers: Phrase[];
}

/** Whether `dependent` belongs inside the noun phrase of `head` rather than to its clause. */
export function isNounModifier(dependent: Phrase, head: Phrase): boolean {
  return head.category === 'noun' && (dependent.isAdnominal || isListItem(dependent, head));
}

function groupDependents(phrase: Phrase, head: Lexeme): NounDependents {
  const clause = findNominalizedClause(phrase);
  const dependents = phrase.dependents.filter(
    (dependent) => dependent !== clause && (!phrase.predicate || isNounModifier(dependent, phrase)),
  );
  const listItems = dependents.filter((dependent) => isListItem(dependent, phrase));
  const others = dependents.filter((dependent) => !listItems.includes(dependent));
  const degrees = others.filter(
    (dependent) => findDegree(dependent) && !dependent.isAdnominal && dependent.dependents.length === 0,
  );
  // 写真ありがとう thanks for the noun before it.
  const isRelatum = (dependent: Phrase): boolean =>
    head.kind === 'interjection'
      ? dependent.category === 'noun' &&
        !dependent.predicate &&
        hasParticle(dependent, '', 'を', '、') &&
        !isTemporal(dependent)
      : hasParticle(dependent, 'の');
  const relatum = head.kind !== 'quantity' && head.template ? others.filter(isRelatum).pop() : undefined;
  return {
    listItems,
    degrees,
    relatum,
    modifiers: others.filter((dependent) => !degrees.includes(dependent) && dependent !== relatum),
  };
}

function addModifier(
  modifiers: NounModifiers,
  dependent: Phrase,
  phrase: Phrase,
  head: Lexeme,
  context: Context,
): void {
  const lexeme = getHeadLexeme(dependent);
  if (dependent.predicate) {
    addRelativeClause(modifiers, dependent, phrase, head, context);
  } else if (dependent.words[0].surface === 'その' && hasClass(head, 'time')) {
    // A marker alone makes any other noun definite, but "sa araw" means "by day".
    addDeterminer(modifiers, { ...lexeme, tl: '{}~ iyon' });
  } else if (dependent.category === 'determiner') {
    addDeterminer(modifiers, { ...lexeme, tl: applyDegrees(dependent.dependents, lexeme.tl) });
    modifiers.complements.push(
      ...dependent.dependents
        .filter((inner) => !findDegree(inner))
        .map((inner) => generateFragment(inner, context)),
    );
  } else if (dependent.isAdnominal) {
    addNominalModifier(modifiers, dependent, generateNounPhrase(dependent, context), head, context);
  } else if (lexeme.kind === 'quantity' && !dependent.marker && !dependent.isTopic) {
    addQuantity(modifiers, generateNounPhrase(dependent, context));
  } else {
    modifiers.complements.unshift(generateFragment(dependent, context));
  }
}

/** 母 and 頭 without a possessor are the speaker's; ご住所, and a body part in a question or a request, the listener's. */
function inferPossessor({ words: [word] }: Phrase, head: Lexeme, context: Context): NounPhrase | null {
  if (hasHonorificPrefix(word))
    return head.kind === 'noun' && !hasClass(head, 'event') ? createPronounPhrase(context.listener) : null;
  if (context.isImpersonal || !hasFlag(head, 'owned') || (context.isOfficial && !context.isAddressed))
    return null;
  if (hasClass(head, 'person')) return createPronounPhrase(context.kinOwner);
  if (context.isFinding || context.mayDescribeListener) return null;
  if (context.hasThirdPerson) return context.kinOwner === 'siya' ? createPronounPhrase('siya') : null;
  return createPronounPhrase(context.isAddressed ? context.listener : 'ako');
}

function collectModifiers(
  phrase: Phrase,
  dependents: NounDependents,
  head: Lexeme,
  context: Context,
  options: NounPhraseOptions,
): NounModifiers {
  const modifiers = createNounModifiers();
  for (const dependent of [...(options.quantities ?? []), ...dependents.modifiers])
    addModifier(modifiers, dependent, phrase, head, context);
  const isBare = dependents.modifiers.length === 0 && !dependents.relatum;
  const possessor =
    options.possessor === undefined && isBare ? inferPossessor(phrase, head, context) : options.possessor;
  if (possessor) addGenitive(modifiers, possessor, head, context);
  return modifiers;
}

function selectNoun(head: Lexeme, dependents: NounDependents, isOwned: boolean, context: Context): string {
  if (dependents.relatum && head.template)
    return applyTemplate(head.template, generateNounPhrase(dependents.relatum, context));
  const hasOwner = dependents.modifiers.some((modifier) => hasParticle(modifier, 'の') && isPerson(modifier));
  return ((isOwned || hasOwner) && head.noun) || head.tl;
}

/** In 一人も来ない, も is "not even". In the request これだけは守って, だけは is "at least", and excludes nothing. */
function applyFocusParticles(
  { focusParticles, isTopic }: Phrase,
  head: Lexeme,
  text: string,
  { isNegative, isAddressed }: Context,
): string {
  const isMinimum = isNegative && head.kind !== 'noun' && /^isa(ng)?\b/.test(text);
  const isPriority = isTopic && isAddressed;
  return focusParticles
    .filter(({ key }) => !(isPriority && key === 'だけ'))
    .reduce(
      (focused, { key, template }) =>
        fillTemplate(key === 'も' && isMinimum ? 'kahit {}' : template, focused),
      text,
    );
}

function isInherentlyDefinite(head: Lexeme): boolean {
  const isIndefinite =
    hasFlag(head, 'indefinite') || hasFlag(head, 'negative') || head.tl.startsWith('kahit');
  return head.kind === 'name' || hasFlag(head, 'definite') || (head.kind === 'pronoun' && !isIndefinite);
}

function generateListItems(
  item: Phrase,
  context: Context,
  options: NounPhraseOptions,
): NonNullable<NounPhrase['listItems']> {
  const { listItems = [], ...nounPhrase } = generateNounPhrase(item, context, {
    isOwned: options.isOwned,
    possessor: options.isOwned ? null : undefined,
  });
  return [...listItems, { nounPhrase, conjunction: item.marker?.conjunction ?? 'at' }];
}

/** 兄と私 is "kami ng kuya ko", and あなたと私 is tayo. */
function mergeSpeakerIntoPlural(nounPhrase: NounPhrase): NounPhrase {
  const { listItems = [], ...last } = nounPhrase;
  const [first] = listItems;
  if (!first || listItems.length > 1 || first.conjunction !== 'at') return nounPhrase;
  const [other, ...rest] = [first.nounPhrase, last].filter(({ text }) => text !== 'ako');
  if (!other || rest.length > 0 || !hasClass(other.head, 'person')) return nounPhrase;
  if (['ikaw', 'kayo'].includes(other.text)) return createPronounPhrase('tayo');
  return other.pronoun
    ? nounPhrase
    : { ...createPronounPhrase('kami'), text: `kami ${markNounPhrase(other, 'ng')}` };
}

/** Translates a noun with its modifiers, leaving the dependents of a nominal predicate to its clause. */
export function generateNounPhrase(
  phrase: Phrase,
  context: Context,
  options: NounPhraseOptions = {},
): NounPhrase {
  const clause = findNominalizedClause(phrase);
  const { head, isClause } = clause
    ? translateNominalization(phrase, clause, options, context)
    : { head: translateNounWords(phrase, context), isClause: false };
  const dependents = groupDependents(phrase, head);
  const modifiers = collectModifiers(phrase, dependents, head, context, options);
  const isOwned = options.isOwned === true || modifiers.possessor !== null;
  const noun = applyDegrees(
    dependents.degrees,
    options.noun ?? selectNoun(head, dependents, isOwned, context),
  );
  const annotation = phrase.predicate
    ? ''
    : context.generateSentences(phrase.annotation, context.collocations);
  const isPlural = isGenericPlural(phrase, head, modifiers, context);
  const text = joinWords(
    arrangeModifiers(isPlural ? `mga ${noun}` : noun, modifiers, context),
    annotation && `(${annotation})`,
  );
  const nounPhrase: NounPhrase = {
    text: applyFocusParticles(phrase, head, text, context),
    head: dependents.degrees.length > 0 ? { ...head, tl: noun, template: undefined } : head,
    pronoun:
      head.kind === 'pronoun' && !dependents.relatum
        ? PRONOUNS.get(head.tl.replace(/ lahat$/, ''))
        : undefined,
    isPersonalName: head.kind === 'name' && hasClass(head, 'person') && text.startsWith(head.tl),
    isDefinite: isInherentlyDefinite(head) || modifiers.isDefinite || modifiers.possessor !== null,
    isQuestion: hasFlag(head, 'question') || modifiers.isQuestion,
    isClause,
    listItems:
      dependents.listItems.length > 0
        ? dependents.listItems.flatMap((item) => generateListItems(item, context, options))
        : undefined,
  };
  return mergeSpeakerIntoPlural(nounPhrase);
}

/** Translates a phrase that no clause governs, with its own marker. */
export function generateFragment(phrase: Phrase, context: Context): string {
  if (phrase.predicate)
    return context.generateClause(phrase, context, { position: 'subordinate', impliedSubject: null });
  const marker = phrase.marker ?? { particle: '', template: phrase.isTopic ? '{ang}' : '{}' };
  return applyMarker(marker, generateNounPhrase(phrase, context, { possessor: null }), context);
}
