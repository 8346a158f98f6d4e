// Clauses whose predicate is a noun, a place or a prepositional phrase.
import {
  getPronoun,
  getSubject,
  hasClass,
  isAnimate,
  isQuestionPhrase,
  listArguments,
  listDependents,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Clause, Modifier, NounPhrase, Oblique } from '../analysis/tree';
import { WHAT, WHERE } from '../grammar/nouns';
import { YEARS, YEARS_OF_AGE } from '../grammar/numbers';
import { NASA, PARA, SA } from '../grammar/prepositions';
import type { Context, Frame } from './context';
import { translateNounPhrase } from './noun-phrase';
import { getCounter } from './nouns';
import { join, makeInflectable } from './phrase';
import { hasPastAdverbial } from './tense';

/** An amount takes its counter from the subject: dalawa ang anak ko counts people, and ilang taon ka an age. */
function selectCounter(phrase: NounPhrase, clause: Clause): NounPhrase {
  const { head } = phrase;
  const isAge =
    head.type === 'amount' &&
    head.unit === YEARS &&
    isAnimate(getSubject(clause)) &&
    listDependents(clause, 'oblique').length === 0;
  const subject = getSubject(clause);
  if (
    head.type === 'amount' &&
    !head.unit &&
    subject &&
    (isAnimate(subject) || !head.quantity.isWrittenInDigits)
  ) {
    return {
      ...phrase,
      head: { ...head, unit: { counter: getCounter(subject, head.quantity), semanticClass: 'unit' } },
    };
  }
  return isAge ? { ...phrase, head: { ...head, unit: YEARS_OF_AGE } } : phrase;
}

/** Returns `phrase` with the modifiers that the subject pronoun separated from it: anak siya ni Ana. */
function restoreModifiers(phrase: NounPhrase, clause: Clause, obliques: readonly Oblique[]): NounPhrase {
  const possessors = listArguments(clause, 'ng').map((argument): Modifier => ({
    type: 'possessor',
    phrase: argument.phrase,
  }));
  return { ...phrase, modifiers: [...phrase.modifiers, ...possessors, ...obliques] };
}

export function createNominalFrame(clause: Clause, predicatePhrase: NounPhrase, context: Context): Frame {
  const subject = getSubject(clause);
  const allObliques = listDependents(clause, 'oblique');
  const modifiers =
    predicatePhrase.head.type === 'word'
      ? allObliques.filter(({ preposition, phrase }) => preposition === SA && !hasClass(phrase, 'time'))
      : [];
  const phrase = restoreModifiers(selectCounter(predicatePhrase, clause), clause, modifiers);
  const frame = {
    complements: [],
    obliques: allObliques.filter((oblique) => !modifiers.includes(oblique)),
    isPast: hasPastAdverbial(clause),
  };
  const isCleftFocus =
    getPronoun(phrase)?.person ||
    (listArguments(clause, 'ang')[0]?.isTopic && /^(word|name)$/.test(phrase.head.type));
  // What "Ako ang tumawag" identifies ends in の: 電話したのは私です.
  if (subject?.head.type === 'relative' && subject.modifiers.length === 0 && isCleftFocus) {
    const predicate = makeInflectable(translateNounPhrase(phrase, context), 'noun');
    return { ...frame, subject: { ...subject, isCleft: true }, predicate };
  }
  // "Ito ang susi" picks out which one is the key: これが鍵です.
  const isIdentifying =
    clause.predicate.type === 'nominal' &&
    clause.predicate.isDefinite &&
    subject &&
    !getPronoun(subject) &&
    !listArguments(clause, 'ang')[0]?.isTopic &&
    !isNegated(clause);
  if (isIdentifying)
    return {
      ...frame,
      subject: { ...phrase, isFocused: phrase.head.type !== 'word' && !context.isFormal },
      predicate: makeInflectable(
        translateNounPhrase(subject, { ...context, isIdentification: true }),
        'noun',
      ),
    };
  const noun = translateNounPhrase(phrase, { ...context, isIdentification: true });
  // "Video call tayo" proposes the activity.
  if (
    getPronoun(subject)?.isInclusive &&
    hasClass(phrase, 'event') &&
    context.level === 'main' &&
    !isNegated(clause)
  ) {
    return { ...frame, subject, predicate: makeInflectable(join(noun, 'する'), 'suru'), mood: 'invitation' };
  }
  const isWhat = phrase.head.type === 'grammatical' && phrase.head.noun.rule === WHAT;
  const isWhose = phrase.head.type === 'grammatical' && phrase.head.noun.span.key === 'kanino';
  const restriction =
    [...clause.enclitics, ...(phrase.enclitics ?? [])].includes('lang') &&
    !clause.enclitics.includes('na') &&
    subject?.head.type !== 'pronoun' &&
    !isQuestionPhrase(phrase)
      ? 'だけ'
      : '';
  const predicate = join(
    isWhat ? { ...noun, reading: noun.reading.replace(/なに$/, 'なん') } : noun,
    isWhose ? 'の' : restriction,
  );
  return {
    ...frame,
    subject,
    predicate: makeInflectable(predicate, 'noun'),
    omitsSubject: phrase.head.type === 'amount',
    topicParticle: isWhat && subject?.head.type === 'quotation' ? 'と は' : undefined,
  };
}

export function createObliqueFrame(
  clause: Clause,
  { preposition, phrase: object }: Oblique,
  context: Context,
): Frame {
  const subject = getSubject(clause);
  const phrase = restoreModifiers(object, clause, []);
  const frame = {
    subject,
    complements: [],
    obliques: listDependents(clause, 'oblique'),
    isPast: hasPastAdverbial(clause),
  };
  const isBeing =
    (subject ?? context.antecedent) ? isAnimate(subject ?? context.antecedent) : context.topic !== undefined;
  const asksPlace =
    phrase.head.type === 'grammatical' &&
    phrase.head.noun.rule === WHERE &&
    !isBeing &&
    context.level === 'main';
  // In "nandito ako sa istasyon", the sa phrase says where here is.
  const place =
    getPronoun(phrase)?.isPlace &&
    frame.obliques.find(
      (oblique) => oblique.preposition === SA && hasClass(oblique.phrase, 'place', 'organization'),
    );
  if (place)
    return createObliqueFrame(
      { ...clause, dependents: clause.dependents.filter((each) => each !== place) },
      { ...place, preposition: NASA },
      context,
    );
  // "Dito ka muna" asks the listener to stay.
  const isStayRequest =
    preposition === SA &&
    hasClass(phrase, 'place') &&
    getPronoun(subject)?.person === 2 &&
    !context.isQuestion &&
    context.level === 'main' &&
    clause.enclitics.some((each) => each === 'muna' || each === 'lang');
  if ((preposition === NASA || isStayRequest) && !asksPlace) {
    const particle = isAnimate(phrase) ? 'の ところ に' : 'に';
    const predicate = makeInflectable(isBeing ? 'いる' : 'ある', isBeing ? 'ichidan' : 'godan');
    return {
      ...frame,
      complements: [{ phrase, particle }],
      predicate,
      mood: isStayRequest ? 'request' : 'statement',
      governor: { verb: predicate.text, particle: 'に', hasObject: true },
    };
  }
  const noun = translateNounPhrase(phrase, context);
  if (preposition === SA || preposition === NASA) {
    const isOwner = getPronoun(phrase)?.person !== undefined || (hasClass(phrase, 'person') && !isBeing);
    return { ...frame, predicate: makeInflectable(join(noun, isOwner ? 'の もの' : ''), 'noun') };
  }
  if (
    preposition === PARA &&
    (getPronoun(subject)?.attributive ||
      hasClass(subject, 'thing', 'document', 'food', 'clothing', 'plant', 'substance'))
  )
    return { ...frame, predicate: makeInflectable(join(noun, PARA.attributive, 'もの'), 'noun') };
  const isAttributive = context.level === 'relative' && preposition.attributive.endsWith('る');
  const ending = join(
    isAttributive
      ? preposition.attributive
      : (preposition.predicate ?? preposition.attributive.replace(/ ?[のな]$/, '')),
  );
  const verbClass = /(いる|れる)$/.test(ending.text)
    ? 'ichidan'
    : ending.text.endsWith('する')
      ? 'suru'
      : 'godan';
  const wordClass = ending.text.endsWith('る')
    ? verbClass
    : ending.text.endsWith('よう')
      ? 'na-adjective'
      : 'noun';
  return { ...frame, predicate: makeInflectable(join(noun, ending), wordClass) };
}
