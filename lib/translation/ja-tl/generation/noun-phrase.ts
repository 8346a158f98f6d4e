import { isListItem } from '../analysis/attachment-costs';
import { PRONOUNS } from '../grammar/pronouns';
import { hasFlag, type Lexeme } from '../lexicon';
import {
  findNominalizedClause,
  findSuffix,
  getHeadLexeme,
  getHeadWord,
  getOuterLayer,
  getParticle,
  type Phrase,
  type Word,
} from '../tree';
import { isTransitive } from './clause-model';
import { combineNouns } from './compounds';
import type { Context, NounPhrase } from './context';
import { applyDegrees, findDegree } from './degree';
import { isGenericPlural } from './number';
import { applyMarker, applyTemplate, createPronounPhrase, isAnimate } from './marking';
import {
  addDeterminer,
  addNominalModifier,
  addQuantity,
  arrangeModifiers,
  createNounModifiers,
  type NounModifiers,
} from './noun-modifiers';
import { capitalize, fillTemplate, joinWords } from './text';
import { getGerund } from './verb-forms';

/** Whether `dependent` belongs inside the noun phrase of `head` rather than to its clause. */
export function isNounModifier(dependent: Phrase, head: Phrase): boolean {
  return head.category === 'noun' && (dependent.isAdnominal || isListItem(dependent, head));
}

/** Whether a clause states a fact (彼が来たこと) as opposed to naming an activity (泳ぐこと). */
export function isFactual(clause: Phrase): boolean {
  const layer = clause.predicate && getOuterLayer(clause.predicate);
  const hasSubject = clause.dependents.some(
    (dependent) => getParticle(dependent) === 'が' || dependent.isTopic,
  );
  const isInflected =
    !!layer && (layer.isPast || layer.isProgressive || layer.isNegative || layer.modal !== null);
  return (
    hasSubject ||
    clause.category !== 'verb' ||
    isInflected ||
    !!clause.predicate?.features.includes('potential')
  );
}

/** Whether a clause can become a gerund, which has a subject and a negation but no tense: "ang hindi pagpasok mo". */
function isTenseless({ predicate, category, words }: Phrase): boolean {
  const isInflectable = category === 'verb' && words[0].lexemes[0].verb?.affixClass !== 'none';
  return (
    isInflectable &&
    predicate?.layers.length === 1 &&
    !predicate.layers[0].isPast &&
    !predicate.layers[0].isProgressive &&
    !predicate.features.includes('potential')
  );
}

function capitalizeSentence(text: string, { quotation }: Word): string {
  return quotation?.[0]?.root?.predicate ? capitalize(text) : text;
}

function selectLexeme(word: Word, index: number, phrase: Phrase, context: Context): Lexeme {
  const { words } = phrase;
  if (word.quotation) {
    const text = capitalizeSentence(context.generateSentences(word.quotation, context.collocations), word);
    const isQuoted = /^[「『“"]/.test(word.surface);
    return { kind: 'noun', tl: isQuoted ? `"${text}"` : `(${text})`, flags: ['definite'] };
  }
  const prefix = index < words.length - 1 && word.lexemes.find(({ kind }) => kind === 'prefix');
  // In a compound, 安全 is an adjective before its head and a noun as the head.
  const positionalKind = index === words.length - 1 ? 'noun' : 'adjective';
  const isBeforeSuffix = words[index + 1] !== undefined && findSuffix(words[index + 1] ?? word) !== undefined;
  const isArgument = phrase.category === 'noun' && !phrase.predicate && !phrase.isAdnominal;
  const positional =
    (words.length > 1 || isArgument) &&
    word.lexemes.find(({ kind }) => kind === (isBeforeSuffix ? 'noun' : positionalKind));
  const isAmbiguous = word.lexemes[0].kind === 'adjective' || word.lexemes[0].isCurated;
  // 1か月前に is "a month ago" in the past, and otherwise "a month before".
  const isAhead =
    index > 0 &&
    word.surface === '前' &&
    !context.isPast &&
    (getParticle(phrase) === 'に' || phrase.dependents.length > 0);
  if (isAhead)
    return {
      kind: 'suffix',
      tl: 'bago ang {}',
      roles: { duration: phrase.dependents.length > 0 ? '{} bago' : '{} bago nito', place: 'sa harap ng {}' },
      semanticClass: 'time',
    };
  const lexeme = (index > 0 && findSuffix(word)) || prefix || (isAmbiguous && positional) || word.lexemes[0];
  return lexeme.verb ? { ...lexeme, kind: 'noun', tl: getGerund(lexeme) } : lexeme;
}

/** A foreign name that no table lists is a person's when it has two parts, or acts or owns in conversation. */
function isPersonByPosition(phrase: Phrase, context: Context): boolean {
  if (!phrase.words.every(({ surface, lexemes }) => /^[ァ-ー]+$/.test(surface) && lexemes[0].kind === 'name'))
    return false;
  const isActor = /^(が|と|)$/.test(getParticle(phrase)) && !phrase.predicate;
  return isActor || (!context.isImpersonal && /^[のを]$/.test(getParticle(phrase)));
}

function translateCompound(phrase: Phrase, context: Context): Lexeme {
  const { words } = phrase;
  const [first = words[0].lexemes[0], ...others] = words.map((word, index) =>
    selectLexeme(word, index, phrase, context),
  );
  const compound = combineNouns([first, ...others]);
  const isPerson = compound.kind === 'name' && !compound.semanticClass && isPersonByPosition(phrase, context);
  return isPerson ? { ...compound, semanticClass: 'person' } : compound;
}

function isPlainAction({ predicate, dependents, words }: Phrase): boolean {
  const hasSubject = dependents.some((dependent) => getParticle(dependent) === 'が' || dependent.predicate);
  const isInflectable =
    words[0].lexemes[0].verb !== undefined && words[0].lexemes[0].verb.affixClass !== 'none';
  return (
    isInflectable &&
    !hasSubject &&
    predicate?.layers.length === 1 &&
    !predicate.layers[0].isNegative &&
    predicate.features.length === 0
  );
}

function addClause(modifiers: NounModifiers, clause: Phrase, head: Lexeme, context: Context): void {
  if (clause.link) {
    const { aspect, host } = clause.link;
    const form = aspect === 'inherited' ? undefined : aspect;
    const text = context.generateClause(clause, context, {
      position: 'subordinate',
      form,
      host,
      impliedSubject: null,
    });
    modifiers.complements.push(fillTemplate(clause.link.template, text).replace(/,$/, ''));
    return;
  }
  // 引っ越した日 is "araw ng paglipat".
  const isPointInTime =
    head.semanticClass === 'time' && !hasFlag(head, 'purpose') && clause.category === 'verb';
  if (isPointInTime && isPlainAction(clause)) {
    modifiers.complements.unshift(
      `ng ${context.generateClause(clause, context, { position: 'subordinate', form: 'gerund', impliedSubject: null })}`,
    );
    return;
  }
  const text = context.generateClause(clause, context, { position: 'relative', antecedent: head });
  const isAdjective = clause.category === 'adjective' && clause.dependents.every(findDegree);
  if (isAdjective) modifiers.adjectives.push(text);
  else modifiers.relatives.unshift(text);
  modifiers.isDefinite ||= !isAdjective && !!clause.predicate?.layers[0].isPast;
}

function collectModifiers(dependents: Phrase[], head: Lexeme, context: Context): NounModifiers {
  const modifiers = createNounModifiers();
  for (const dependent of dependents) {
    if (dependent.predicate) {
      addClause(modifiers, dependent, head, context);
    } else if (dependent.category === 'determiner') {
      addDeterminer(modifiers, {
        ...getHeadLexeme(dependent),
        tl: applyDegrees(dependent.dependents, getHeadLexeme(dependent).tl),
      });
      modifiers.complements.push(
        ...dependent.dependents
          .filter((inner) => !findDegree(inner))
          .map((inner) => generateFragment(inner, context)),
      );
    } else if (dependent.isAdnominal) {
      addNominalModifier(modifiers, dependent, generateNounPhrase(dependent, context), head, context);
    } else if (getHeadLexeme(dependent).kind === 'quantity' && !dependent.marker && !dependent.isTopic) {
      addQuantity(modifiers, generateNounPhrase(dependent, context));
    } else {
      modifiers.complements.unshift(generateFragment(dependent, context));
    }
  }
  return modifiers;
}

/** Whether the nominalised clause names its own object: 彼が言ったこと is "what he said". */
function lacksObject(clause: Phrase): boolean {
  const hasObject = clause.dependents.some(
    (dependent) => /^[をと]$/.test(getParticle(dependent)) || dependent.link?.type === 'quotation',
  );
  const isActive = clause.predicate?.features.every(
    (feature) => feature !== 'passive' && feature !== 'appositive',
  );
  const hasThing = clause.dependents.some(
    (dependent) => getParticle(dependent) === 'が' && !isAnimate(getHeadLexeme(dependent)),
  );
  return (
    isFactual(clause) &&
    isTransitive(getHeadWord(clause).lexemes) &&
    !hasObject &&
    !hasThing &&
    isActive === true
  );
}

/** 安いの is "ang mura", 泳ぐこと "ang paglangoy", and 彼が来たこと "na dumating siya". */
function translateNominalization(
  phrase: Phrase,
  clause: Phrase,
  isIdentified: boolean,
  context: Context,
): { head: Lexeme; isClause: boolean } {
  const { key } = getHeadWord(phrase).lastToken;
  const isAdjective = clause.category === 'adjective' && clause.dependents.every(findDegree);
  const head: Lexeme = { kind: 'noun', tl: '', semanticClass: 'abstract', flags: ['definite'] };
  if (
    isAdjective ||
    (isIdentified && key === 'の') ||
    (key === 'の' &&
      phrase.isTopic &&
      isFactual(clause) &&
      (!isTenseless(clause) || clause.dependents.length === 0)) ||
    lacksObject(clause)
  ) {
    const text = context.generateClause(clause, context, {
      position: 'relative',
      antecedent: { kind: 'noun', tl: '' },
    });
    return {
      head: { ...head, tl: key === 'こと' && isAdjective ? `bagay na ${text}` : text },
      isClause: false,
    };
  }
  const isReported =
    /^[をが]$/.test(getParticle(phrase)) &&
    clause.dependents.some((dependent) => getParticle(dependent) === 'が');
  const form = isTenseless(clause) && !isReported ? 'gerund' : undefined;
  const text = context.generateClause(clause, context, {
    position: 'subordinate',
    form,
    impliedSubject: null,
  });
  return { head: { ...head, tl: form ? text : `na ${text}` }, isClause: !form };
}

/** 母 and 頭 without a possessor are the speaker's, or the listener's in a question or request. */
function inferPossessor(head: Lexeme, context: Context): NounPhrase | null {
  if (context.isImpersonal || !hasFlag(head, 'owned')) return null;
  return createPronounPhrase(context.isAddressed && head.semanticClass !== 'person' ? 'ikaw' : 'ako');
}

export interface NounPhraseOptions {
  /** Replaces the translation of the noun, for a collocation. */
  noun?: string;
  /** Quantities that the clause holds apart from their noun: 本を3冊. */
  quantities?: Phrase[];
  /** The owner that the clause names; null when there is none to infer. */
  possessor?: NounPhrase | null;
  /** Whether the clause says that someone has the noun. */
  isOwned?: boolean;
  /** Whether the predicate identifies the noun: 来たのは田中さんです. */
  isIdentified?: boolean;
}

/** Translates a noun with its modifiers, leaving the dependents of a nominal predicate to its clause. */
export function generateNounPhrase(
  phrase: Phrase,
  context: Context,
  options: NounPhraseOptions = {},
): NounPhrase {
  const clause = findNominalizedClause(phrase);
  const compound = clause ? null : translateCompound(phrase, context);
  const { head, isClause } = compound
    ? { head: compound, isClause: false }
    : translateNominalization(phrase, clause ?? phrase, options.isIdentified ?? false, context);
  const dependents = phrase.dependents.filter(
    (dependent) => dependent !== clause && (!phrase.predicate || isNounModifier(dependent, phrase)),
  );
  const items = dependents.filter((dependent) => isListItem(dependent, phrase));
  const degrees = dependents.filter((dependent) => findDegree(dependent) && !dependent.isAdnominal);
  // A relational noun takes its genitive into its template: 日本の出身, taga-Japan.
  const relatum =
    head.kind !== 'quantity' && head.template
      ? dependents.filter((dependent) => getParticle(dependent) === 'の').pop()
      : undefined;
  const others = dependents.filter(
    (dependent) => !items.includes(dependent) && !degrees.includes(dependent) && dependent !== relatum,
  );
  const modifiers = collectModifiers([...(options.quantities ?? []), ...others], head, context);
  if (options.possessor)
    addNominalModifier(modifiers, { ...phrase, marker: null }, options.possessor, head, context);
  else if (options.possessor === undefined && others.length === 0 && !relatum)
    modifiers.possessor = inferPossessor(head, context);

  const isOwned =
    options.isOwned ||
    modifiers.possessor !== null ||
    others.some((other) => getParticle(other) === 'の' && getHeadLexeme(other).semanticClass === 'person');
  const relational =
    relatum && head.template ? applyTemplate(head.template, generateNounPhrase(relatum, context)) : undefined;
  const noun = applyDegrees(degrees, options.noun ?? relational ?? ((isOwned && head.noun) || head.tl));
  const annotation = phrase.predicate
    ? ''
    : context.generateSentences(phrase.annotation, context.collocations);
  const isPlural = isGenericPlural(phrase, head, modifiers, context);
  const modifiedText = joinWords(
    arrangeModifiers(isPlural ? `mga ${noun}` : noun, modifiers),
    annotation && `(${annotation})`,
  );
  const isIndefinitePronoun =
    hasFlag(head, 'indefinite') || hasFlag(head, 'negative') || head.tl.startsWith('kahit');
  const isSpecific =
    head.kind === 'name' || (head.kind === 'pronoun' && !isIndefinitePronoun) || hasFlag(head, 'definite');
  return {
    text: phrase.focusParticles.reduce(
      (text, { key, template }) =>
        fillTemplate(
          key === 'も' && /^isa\b|^isang /.test(text) && head.kind !== 'noun' ? 'kahit {}' : template,
          text,
        ),
      modifiedText,
    ),
    head: degrees.length > 0 ? { ...head, tl: noun, template: undefined } : head,
    pronoun: head.kind === 'pronoun' && !relatum ? PRONOUNS[head.tl] : undefined,
    isPersonalName:
      head.kind === 'name' && head.semanticClass === 'person' && modifiedText.startsWith(head.tl),
    isDefinite: isSpecific || modifiers.isDefinite || modifiers.possessor !== null,
    isQuestion: hasFlag(head, 'question') || modifiers.isQuestion,
    isClause,
    listItems: items.length > 0 ? items.flatMap((item) => generateListItems(item, context)) : undefined,
  };
}

function generateListItems(item: Phrase, context: Context): NonNullable<NounPhrase['listItems']> {
  const { listItems = [], ...nounPhrase } = generateNounPhrase(item, context);
  return [...listItems, { nounPhrase, conjunction: item.marker?.conjunction ?? 'at' }];
}

/** Translates a phrase that no clause governs, with its own marker. */
export function generateFragment(phrase: Phrase, context: Context): string {
  if (phrase.predicate)
    return context.generateClause(phrase, context, { position: 'subordinate', impliedSubject: null });
  const nounPhrase = generateNounPhrase(phrase, context, { possessor: null });
  const marker = phrase.marker ?? { particle: '', template: phrase.isTopic ? '{ang}' : '{}' };
  return applyMarker(marker, nounPhrase, context);
}
