import type { Context, NounPhrase } from '../context';
import { createPronounPhrase } from '../generation/marking';
import { generateNounPhrase } from '../generation/noun-phrase';
import { MODALS } from '../grammar/modals';
import { hasFlag, type Lexeme } from '../lexicon';
import {
  hasClass,
  hasHeadClass,
  isAnimatePhrase,
  isExistential,
  isPerson,
  takesRecipient,
} from '../semantics';
import {
  findNominalizedClause,
  getHeadLexeme,
  getHeadWord,
  hasFeature,
  hasModal,
  hasParticle,
  type Phrase,
  type Predicate,
} from '../tree';
import type { Argument } from './clause-model';
import type { PredicateSense } from './collocations';
import { ADVERBIAL, findBodyObject, listByRole, OBJECT, POSSESSOR, SUBJECT, type RoleMap } from './role-map';

interface ArgumentInput extends PredicateSense {
  head: Phrase;
  predicate: Predicate;
}

/** The verbs of waiting, helping and preventing, whose object clause has yet to happen. */
const PENDING_ROOTS = ['hintay', 'tulong', 'iwas', 'pigil', 'payag'];

/** 本を3冊 counts the object, and 学生が3人 the subject. */
function findCountedPhrase(quantity: Phrase, roles: RoleMap, { lexemes }: ArgumentInput): Phrase | undefined {
  const lexeme = getHeadLexeme(quantity);
  if (lexeme.kind !== 'quantity' || hasFlag(lexeme, 'measure')) return undefined;
  return [...listByRole(roles, OBJECT), ...listByRole(roles, SUBJECT)].find((phrase) => {
    const isCountable = getHeadLexeme(phrase).kind === 'noun' && !findNominalizedClause(phrase);
    // The 少し of 父が少し熱を出した is a degree.
    if (lexeme.tl === 'kaunti' && isPerson(phrase) && !isExistential(lexemes)) return false;
    return isCountable && (!hasClass(lexeme, 'person') || isAnimatePhrase(phrase));
  });
}

/** Whether a nominal predicate names a person or a thing, as opposed to an activity or a quality. */
function isConcrete(lexeme: Lexeme): boolean {
  if (lexeme.kind === 'noun')
    return lexeme.semanticClass !== undefined && !hasClass(lexeme, 'abstract', 'event');
  return ['name', 'pronoun', 'quantity'].includes(lexeme.kind);
}

/** Whose wallet 財布を盗まれた means goes without saying: the speaker's, or in a question the listener's. */
function inferVictim(
  object: Phrase,
  roles: RoleMap,
  { predicate, lexemes }: ArgumentInput,
  context: Context,
): NounPhrase | undefined {
  const isVictimNamed = [...roles].some(
    ([phrase, role]) => role === 'に' && (phrase.isTopic || isAnimatePhrase(phrase)),
  );
  const isTransfer = takesRecipient(lexemes) || hasFlag(lexemes[0], 'speech');
  const isLoss =
    hasFeature(predicate, 'passive') &&
    hasParticle(object, 'を') &&
    object.dependents.length === 0 &&
    getHeadLexeme(object).kind === 'noun';
  if (!isLoss || isVictimNamed || isTransfer || context.isImpersonal || context.mayDescribeListener)
    return undefined;
  if (context.isAddressed) return createPronounPhrase(context.listener);
  // 罰金を科されます tells what happens to anyone.
  const hasHappened =
    context.isPast || predicate.layers[0].isProgressive || predicate.layers.length > 1 || !predicate.isPolite;
  return hasHappened ? createPronounPhrase('ako') : undefined;
}

/** The body part in お腹を押します, 手を入れてはいけない and 胃を守る薬 is not known to be the speaker's. */
function isAnyonesBody(object: Phrase, { predicate, head }: ArgumentInput): boolean {
  const [{ isPast, isProgressive }] = predicate.layers;
  const isPlainStatement =
    predicate.mood === 'statement' &&
    !predicate.isQuestion &&
    !isPast &&
    !isProgressive &&
    !hasFeature(predicate, 'potential');
  const isGeneral =
    (predicate.layers.length === 1 && (predicate.isPolite || head.isAdnominal)) ||
    hasModal(predicate, MODALS.prohibition);
  return hasParticle(object, 'を') && hasHeadClass(object, 'body') && isPlainStatement && isGeneral;
}

/** Returns the owner that the clause names for `phrase`; null rules one out, and undefined lets it be inferred. */
function findPossessor(
  phrase: Phrase,
  roles: RoleMap,
  input: ArgumentInput,
  context: Context,
): NounPhrase | null | undefined {
  const [subject] = listByRole(roles, SUBJECT);
  const [object] = listByRole(roles, OBJECT);
  const [owner] = listByRole(roles, POSSESSOR);
  const ownedObject = hasFeature(input.predicate, 'passive') ? object : findBodyObject(roles);
  const possessed = (subject && isAnimatePhrase(subject) && ownedObject) || subject;
  if (owner) return phrase === possessed ? generateNounPhrase(owner, context) : undefined;
  if (phrase !== object) return undefined;
  return isExistential(input.lexemes) || isAnyonesBody(phrase, input)
    ? null
    : inferVictim(phrase, roles, input, context);
}

/** The question word of いつ来てもいい means "any": kahit kailan. */
function expressFreeChoice(nounPhrase: NounPhrase, predicate: Predicate): NounPhrase {
  if (!nounPhrase.isQuestion || predicate.isQuestion || !hasModal(predicate, MODALS.permission))
    return nounPhrase;
  return {
    ...nounPhrase,
    text: `kahit ${nounPhrase.text}`,
    pronoun: undefined,
    isQuestion: false,
    isDefinite: false,
  };
}

function createArgument(phrase: Phrase, role: string, nounPhrase: NounPhrase, roles: RoleMap): Argument {
  const isQuotation =
    role === 'と' && getHeadWord(phrase).quotation !== undefined && phrase.dependents.length === 0;
  // The こちら of こちらを飲む is a thing, and not a place.
  if (role === OBJECT && nounPhrase.text === 'dito' && getHeadWord(phrase).surface !== 'ここ')
    return { role, marker: phrase.marker, nounPhrase: createPronounPhrase('ito'), isTopic: phrase.isTopic };
  if (!isQuotation) return { role, marker: phrase.marker, nounPhrase, isTopic: phrase.isTopic };
  const quotation = { ...nounPhrase, text: `na ${nounPhrase.text}`, isClause: true };
  return {
    role: listByRole(roles, OBJECT).length > 0 ? role : OBJECT,
    marker: null,
    nounPhrase: quotation,
    isTopic: false,
  };
}

/** Translates the nominal dependents. A quantity joins the noun that it counts, and a possessor the subject. */
export function createNominalArguments(roles: RoleMap, sense: ArgumentInput, context: Context): Argument[] {
  const [lexeme] = sense.lexemes;
  const quantities = lexeme.verb
    ? listByRole(roles, ADVERBIAL).filter((phrase) => findCountedPhrase(phrase, roles, sense))
    : [];
  const possessors = listByRole(roles, SUBJECT).length > 0 ? listByRole(roles, POSSESSOR).slice(0, 1) : [];
  return [...roles]
    .filter(([phrase]) => !quantities.includes(phrase) && !possessors.includes(phrase))
    .map(([phrase, role]) => {
      const isOwned = isExistential(sense.lexemes) && role === OBJECT && listByRole(roles, 'に').length === 0;
      const namesOwner = isExistential(sense.lexemes) && role === OBJECT;
      const nounPhrase = generateNounPhrase(
        phrase,
        { ...context, namesOwner },
        {
          quantities: quantities.filter((quantity) => findCountedPhrase(quantity, roles, sense) === phrase),
          possessor: findPossessor(phrase, roles, sense, context),
          noun: phrase === sense.partner ? lexeme.noun : undefined,
          isIdentified:
            role === SUBJECT && (isConcrete(lexeme) || (lexeme.kind === 'noun' && !phrase.isTopic)),
          isOwned,
          isPending: PENDING_ROOTS.includes(lexeme.verb?.root ?? ''),
        },
      );
      return createArgument(phrase, role, expressFreeChoice(nounPhrase, sense.predicate), roles);
    });
}
