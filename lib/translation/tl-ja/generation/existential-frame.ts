// may, mayroon, wala and marami: existence and possession.
import {
  getAspect,
  getHeadLexeme,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  isAnimate,
  isQuestionPhrase,
  listArguments,
  listDependents,
  listModifiers,
} from '../analysis/features';
import type { Clause, Modifier, NounPhrase } from '../analysis/tree';
import { hasPastAdverbial } from '../clause-queries';
import type { Existential } from '../grammar/nouns';
import { NOT_EVEN } from '../grammar/prepositions';
import { replaceNoun } from './collocations';
import type { Context, Frame } from './context';
import { isExcessive } from './degree';
import { createLiteral, join, makeInflectable, type Inflectable } from './phrase';

type Possession = Pick<Frame, 'predicate' | 'complements'>;

const EXISTENTIAL_HEADWORD = 'may';

/** Finds a collocation of may: may sipon is 風邪をひいている. */
function translateCollocation(
  phrase: NounPhrase,
  isOwned: boolean,
  context: Context,
): Possession | undefined {
  const noun = getHeadLexeme(phrase)?.entry.tl;
  const collocation = context.collocations.find(
    (each) => each.predicate === EXISTENTIAL_HEADWORD && each.noun === noun,
  );
  const constituent = collocation && replaceNoun(phrase, collocation);
  // With no owner, an animal is present rather than kept.
  if (!constituent || (!isOwned && hasClass(phrase, 'animal'))) return undefined;
  // "May araw" is the sun, and "may mga araw na…" are days.
  if (hasClass(phrase, 'time') && phrase.isPlural) return undefined;
  const { ja, reading, wordClass } = collocation.jaPredicate;
  return {
    predicate: makeInflectable({ ...createLiteral(ja), reading }, wordClass),
    complements: [constituent],
  };
}

export function createBeVerb(isSubjectAnimate: boolean): Inflectable {
  return isSubjectAnimate ? makeInflectable('いる', 'ichidan') : makeInflectable('ある', 'godan');
}

function translatePossession(
  phrase: NounPhrase,
  owner: NounPhrase | undefined,
  context: Context,
): Possession {
  // "Do you have…?" is usually put to a shop or an office, which stocks things rather than owns them.
  const isAsked =
    context.isQuestion && context.level === 'main' && (!owner || getPronoun(owner)?.person === 2);
  const isOwned =
    !isAsked &&
    hasClass(owner ?? context.antecedent, 'person') &&
    hasClass(phrase, 'thing', 'vehicle', 'clothing', 'document', 'place');
  if (owner && hasClass(owner, 'person') && hasClass(phrase, 'animal'))
    return {
      predicate: makeInflectable('飼っている=かっている', 'ichidan'),
      complements: [{ phrase, particle: 'を' }],
    };
  const isUnnamedThing =
    phrase.head.type === 'relative' && getVerb(phrase.head.clause) !== undefined && !isAnimate(phrase);
  if (isOwned)
    return {
      predicate: makeInflectable('持っている=もっている', 'ichidan'),
      complements: [{ phrase, particle: 'を' }],
    };
  return {
    predicate: createBeVerb(isAnimate(phrase)),
    complements: [
      {
        phrase,
        particle: isAsked && !isQuestionPhrase(phrase) ? 'は' : 'が',
        prefix: isAsked && isUnnamedThing ? '何か=なにか' : undefined,
      },
    ],
  };
}

/** "Walang batang umiyak" denies a past event: 泣いた子供はいませんでした. */
function deniesPastEvent(existential: Existential, phrase: NounPhrase | undefined): boolean {
  const relatives =
    existential.isNegative && isAnimate(phrase) && phrase ? listModifiers(phrase, 'relative') : [];
  return relatives.some(({ clause }) => {
    const verb = getVerb(clause);
    return verb !== undefined && ['completed', 'unmarked'].includes(getAspect(verb));
  });
}

export function createExistentialFrame(
  clause: Clause,
  existential: Existential,
  object: NounPhrase | undefined,
  context: Context,
): Frame {
  const subject = getSubject(clause);
  const ngPhrases = listArguments(clause, 'ng').map(({ phrase }) => phrase);
  const possessors = ngPhrases.map((phrase): Modifier => ({ type: 'possessor', phrase }));
  const phrase = object ? { ...object, modifiers: [...object.modifiers, ...possessors] } : ngPhrases[0];
  // With no object the subject is what is present or absent, unless it is asked whether it has some.
  const isAbsentee = !phrase && (existential.isNegative || !getPronoun(subject)?.person);
  // In "ni kotse ay wala kami", the ni phrase is what is missing, and its animacy selects the verb.
  const scalar = listDependents(clause, 'oblique').find(({ preposition }) => preposition === NOT_EVEN);
  const absentee = scalar?.phrase ?? subject ?? context.antecedent;
  const possession = phrase
    ? (translateCollocation(phrase, (subject ?? context.antecedent) !== undefined, context) ??
      translatePossession(phrase, subject, context))
    : { predicate: createBeVerb(isAbsentee && isAnimate(absentee)), complements: [] };
  const isSetting = context.level === 'main' && !subject && !context.isQuestion;
  const isExcess = isExcessive(clause);
  // A denied description is contrasted with what there is: 健康より大切なものはありません.
  const isDeniedKind =
    existential.isNegative === true &&
    !subject &&
    context.level === 'main' &&
    (phrase?.head.type === 'relative' ||
      (phrase !== undefined && listModifiers(phrase, 'relative').length > 0));
  const isPastDenial = !subject && deniesPastEvent(existential, phrase);
  return {
    predicate: isExcess ? makeInflectable('多すぎる=おおすぎる', 'ichidan') : possession.predicate,
    complements: possession.complements.map((each) =>
      isExcess || isDeniedKind ? { ...each, particle: isExcess ? 'が' : 'は' } : each,
    ),
    subject,
    omitsSubject:
      (!isAbsentee &&
        !possession.complements.some(
          ({ phrase: owned, particle }) => particle === 'を' || isAnimate(owned),
        )) ||
      (!isAbsentee && context.isQuestion),
    obliques: listDependents(clause, 'oblique'),
    preverbal: join(isExcess ? '' : existential.amount),
    governor: {
      verb: 'ある',
      particle: hasClass(phrase, 'event') && !subject ? 'で' : isSetting ? 'に は' : 'に',
      hasObject: true,
    },
    isNegated: existential.isNegative,
    isPast: isPastDenial || hasPastAdverbial(clause),
  };
}
