// Clauses whose predicate is a location or a prepositional phrase.
import {
  getHeadLexeme,
  getPronoun,
  getSubject,
  hasClass,
  isAnimate,
  listDependents,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import { isRestrictive } from '../analysis/restriction';
import type { Clause, NounPhrase, Oblique } from '../analysis/tree';
import { hasPastAdverbial } from '../clause-queries';
import { WHERE } from '../grammar/nouns';
import { NASA, PARA, SA, type Preposition } from '../grammar/prepositions';
import type { Notation } from '../grammar/table';
import { removeDependents } from '../restructuring/editing';
import type { Context, Frame } from './context';
import { createBeVerb } from './existential-frame';
import { restoreModifiers } from './nominal-frame';
import { translateNounPhrase } from './noun-phrase';
import { join, makeInflectable, type Inflectable } from './phrase';

/** "Dito ka muna" asks the listener to stay. */
function isStayRequest(clause: Clause, { preposition, phrase }: Oblique, context: Context): boolean {
  return (
    preposition === SA &&
    hasClass(phrase, 'place') &&
    getPronoun(getSubject(clause))?.person === 2 &&
    !context.isQuestion &&
    context.level === 'main' &&
    clause.enclitics.some((each) => each === 'muna' || each === 'lang')
  );
}

/** "Sa parke na lang tayo" proposes a place. */
function isPlaceProposal(clause: Clause, { preposition, phrase }: Oblique, context: Context): boolean {
  return (
    preposition === SA &&
    hasClass(phrase, 'place', 'organization') &&
    getPronoun(getSubject(clause))?.isInclusive === true &&
    context.level === 'main' &&
    !isNegated(clause) &&
    [...clause.enclitics, ...(phrase.enclitics ?? [])].includes('lang')
  );
}

/** In "nandito ako sa istasyon", the sa phrase says where here is. */
function findNamedLocation(clause: Clause, { phrase }: Oblique): Oblique | undefined {
  if (!getPronoun(phrase)?.isPlace) return undefined;
  return listDependents(clause, 'oblique').find(
    (oblique) => oblique.preposition === SA && hasClass(oblique.phrase, 'place', 'organization'),
  );
}

/** Returns the class of the word that ends the translation of a preposition: 含まれる, に関する, のよう. */
function getEndingClass(ending: string): Inflectable['wordClass'] {
  if (/(いる|れる)$/.test(ending)) return 'ichidan';
  if (ending.endsWith('する')) return 'suru';
  if (ending.endsWith('る')) return 'godan';
  return ending.endsWith('よう') ? 'na-adjective' : 'noun';
}

function getPredicateEnding({ attributive, predicate }: Preposition, context: Context): Notation {
  if (context.level === 'relative' && attributive.endsWith('る')) return attributive;
  return predicate ?? attributive.replace(/ ?[のな]$/, '');
}

function translatePredicate(
  { preposition, phrase }: Oblique,
  subject: NounPhrase | undefined,
  isSubjectAnimate: boolean,
  context: Context,
): Inflectable {
  const noun = translateNounPhrase(phrase, context);
  if (preposition === SA || preposition === NASA) {
    const isOwner =
      getPronoun(phrase)?.person !== undefined || (hasClass(phrase, 'person') && !isSubjectAnimate);
    return makeInflectable(join(noun, isOwner ? 'の もの' : ''), 'noun');
  }
  const isSubjectThing =
    getPronoun(subject)?.attributive ||
    hasClass(subject, 'thing', 'document', 'food', 'clothing', 'plant', 'substance');
  if (preposition === PARA && isSubjectThing)
    return makeInflectable(join(noun, PARA.attributive, 'もの'), 'noun');
  const ending = join(getPredicateEnding(preposition, context));
  return makeInflectable(join(noun, ending), getEndingClass(ending.text));
}

export function createObliqueFrame(clause: Clause, predicate: Oblique, context: Context): Frame {
  const location = findNamedLocation(clause, predicate);
  if (location)
    return createObliqueFrame(
      removeDependents(clause, location),
      { ...location, preposition: NASA },
      context,
    );

  const subject = getSubject(clause);
  const phrase = restoreModifiers(predicate.phrase, clause, []);
  const frame = {
    subject,
    complements: [],
    obliques: listDependents(clause, 'oblique'),
    isPast: hasPastAdverbial(clause),
  };
  if (isPlaceProposal(clause, predicate, context)) {
    // One stays at home (家にいる), and decides on any other place (公園にする).
    const isHome = getHeadLexeme(phrase)?.entry.tl === 'bahay' && phrase.modifiers.length === 0;
    const verb = isHome ? createBeVerb(true) : makeInflectable(join('する'), 'suru');
    return { ...frame, complements: [{ phrase, particle: 'に' }], predicate: verb, mood: 'invitation' };
  }
  const referent = subject ?? context.antecedent;
  const isSubjectAnimate = referent ? isAnimate(referent) : context.topic !== undefined;
  const isWhere = phrase.head.type === 'grammatical' && phrase.head.noun.rule === WHERE;
  const asksWhereThingIs = isWhere && !isSubjectAnimate && context.level === 'main';
  const isRequest = isStayRequest(clause, predicate, context);
  if (predicate.preposition === PARA && (isRestrictive(clause) || phrase.enclitics?.includes('lang'))) {
    const ending = isAnimate(phrase) ? '専用=せんよう' : 'の ため だけ';
    return {
      ...frame,
      predicate: makeInflectable(join(translateNounPhrase(phrase, context), ending), 'noun'),
    };
  }
  if (asksWhereThingIs || (predicate.preposition !== NASA && !isRequest))
    return {
      ...frame,
      predicate: translatePredicate({ ...predicate, phrase }, subject, isSubjectAnimate, context),
    };

  const verb = createBeVerb(isSubjectAnimate);
  return {
    ...frame,
    complements: [{ phrase, particle: isAnimate(phrase) ? 'の ところ に' : 'に' }],
    predicate: verb,
    mood: isRequest ? 'request' : 'statement',
    governor: { verb: verb.text, particle: 'に', hasObject: true },
  };
}
