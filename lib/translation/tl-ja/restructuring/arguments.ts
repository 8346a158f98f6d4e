// Phrases that belong to another role than their position suggests.
import {
  addDependents,
  createNounPhrase,
  getAspect,
  getHeadLexeme,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  isAnimate,
  isInfinitiveClause,
  isQuestionPhrase,
  listArguments,
  listDependents,
  listModifiers,
} from '../analysis/features';
import type { Dependent, NounPhrase } from '../analysis/tree';
import { AVERSION, DESIRE } from '../grammar/modals';
import { TODAY } from '../grammar/nouns';
import { BODY_PART, PARA, SA } from '../grammar/prepositions';
import { DAILY_EVENTS, LANGUAGE_VERBS } from '../grammar/verbs';
import { createArgument, replaceDependent, withoutSubject, type Rewrite } from './editing';

/** In "Nagsimulang umiyak ang bata", the subject at the end belongs to the first verb. */
export const raiseSubject: Rewrite = (clause) => {
  const [complement] = listDependents(clause, 'complement');
  const subject = complement && getSubject(complement.clause);
  if (!complement || !subject || getSubject(clause) || !isInfinitiveClause(complement.clause))
    return undefined;
  const isOuterIntransitive =
    clause.predicate.type === 'adjective' || getVerb(clause)?.entry.voice === 'actor';
  if (!isOuterIntransitive || getVerb(complement.clause)?.entry.voice !== 'actor') return undefined;
  if (clause.predicate.type === 'adjective' && !isAnimate(subject)) return undefined;
  const inner: Dependent = {
    type: 'complement',
    clause: { ...complement.clause, dependents: withoutSubject(complement.clause) },
  };
  return {
    ...clause,
    dependents: [
      createArgument('ang', subject),
      ...clause.dependents.map((dependent) => (dependent === complement ? inner : dependent)),
    ],
  };
};

/** "Nakagat ang bata sa kamay": the person owns the body part, which is the real target. */
export const mergeBodyPart: Rewrite = (clause) => {
  const [subject] = listArguments(clause, 'ang');
  const part = listDependents(clause, 'oblique').find(
    ({ preposition, phrase }) => preposition === SA && hasClass(phrase, 'body'),
  );
  const verb = getVerb(clause);
  if (
    !verb ||
    verb.entry.voice === 'actor' ||
    !part ||
    !isAnimate(subject?.phrase) ||
    listArguments(clause, 'ng').some(({ phrase }) => !isAnimate(phrase))
  )
    return undefined;
  if (!['completed', 'ongoing'].includes(getAspect(verb)) || !verb.entry.senses[0].isTransitive)
    return undefined;
  return replaceDependent(clause, part, { ...part, preposition: BODY_PART });
};

/** In "Ayaw gumana ng makina", the modal's own ng phrase follows the verb. */
export const findExperiencer: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const ngArguments = listArguments(clause, 'ng');
  const lacksExperiencer =
    listDependents(clause, 'modal').some(({ modal }) => modal.rule === DESIRE || modal.rule === AVERSION) &&
    !ngArguments.some((each) => each.isExperiencer);
  const experiencer = ngArguments.find(
    ({ phrase }) =>
      isAnimate(phrase) ||
      /^(bumukas|sumara|sumindi)$/.test(verb?.entry.tl ?? '') ||
      !(verb?.entry.senses[0].isTransitive || verb?.entry.senses[0].particle),
  );
  if (verb?.entry.voice !== 'actor' || !lacksExperiencer || !experiencer || getSubject(clause))
    return undefined;
  return replaceDependent(clause, experiencer, { ...experiencer, isExperiencer: true });
};

/** In "dito sa Japan" the noun says where here is, and Japanese needs no pronoun. */
export const dropPlacePronoun: Rewrite = (clause) => {
  const places = listDependents(clause, 'oblique').filter(({ preposition }) => preposition === SA);
  const [first, second] = places.filter(
    ({ phrase }) => hasClass(phrase, 'place', 'organization') || phrase.head.type === 'name',
  );
  if (!getPronoun(first?.phrase)?.isPlace || !second) return undefined;
  return { ...clause, dependents: clause.dependents.filter((each) => each !== first) };
};

function selectSense(phrase: NounPhrase, isSuitable: (ja: string) => boolean): NounPhrase {
  const lexeme = getHeadLexeme(phrase);
  const sense =
    lexeme?.entry.senses[0].ja.endsWith('人') && lexeme.entry.senses.find(({ ja }) => isSuitable(ja));
  if (!lexeme || !sense) return phrase;
  const semanticClass = sense.ja.endsWith('語') ? 'language' : 'place';
  return {
    ...phrase,
    head: { type: 'word', lexeme: { ...lexeme, entry: { ...lexeme.entry, semanticClass, senses: [sense] } } },
  };
}

/** Hapon is the language when it is spoken or learnt, and the country after sa. */
export const selectNationalitySense: Rewrite = (clause) => {
  const isLanguageUse =
    LANGUAGE_VERBS.has(getVerb(clause)?.entry.senses[0].ja ?? '') ||
    (clause.predicate.type === 'modal' && clause.predicate.modal.span.key === 'marunong');
  const objectCase = (getVerb(clause)?.entry.voice ?? 'actor') === 'actor' ? 'ng' : 'ang';
  const dependents = clause.dependents.map((each): Dependent => {
    const isSaPhrase = each.type === 'oblique' && each.preposition === SA;
    if (
      !(isSaPhrase || (each.type === 'argument' && each.case === objectCase)) ||
      each.phrase.isPlural ||
      listModifiers(each.phrase, 'quantity').length > 0 ||
      getHeadLexeme(each.phrase)?.entry.pos !== 'name'
    )
      return each;
    return {
      ...each,
      phrase: selectSense(each.phrase, (ja) =>
        isLanguageUse ? ja.endsWith('語') : isSaPhrase && !/[人語の]$/.test(ja),
      ),
    };
  });
  return { ...clause, dependents };
};

/** ngayon is "today" rather than "now" with what happens once a day, such as being absent. */
export const readNgayonAsToday: Rewrite = (clause) => {
  const { predicate } = clause;
  const isEarly = [predicate, ...clause.dependents].some(
    (each) => 'lexeme' in each && each.lexeme.span.key.includes('maaga'),
  );
  const word =
    'lexeme' in predicate
      ? predicate.lexeme
      : getHeadLexeme('phrase' in predicate ? predicate.phrase : undefined);
  const now = listDependents(clause, 'oblique').find(
    ({ preposition, phrase: { head } }) =>
      preposition === SA && head.type === 'grammatical' && head.noun.span.key === 'ngayon',
  );
  if (
    now?.phrase.head.type !== 'grammatical' ||
    !(isEarly || DAILY_EVENTS.has(word?.entry.senses[0].ja ?? ''))
  )
    return undefined;
  return replaceDependent(clause, now, {
    ...now,
    phrase: createNounPhrase({ type: 'grammatical', noun: { ...now.phrase.head.noun, rule: TODAY } }),
  });
};

/** "Birthday ni Nanay sa Lunes" says what Monday is: 月曜日は母の誕生日です. */
export const makeDateTheSubject: Rewrite = (clause) => {
  const date = listDependents(clause, 'oblique').find(
    ({ preposition, phrase }) => preposition === SA && hasClass(phrase, 'time'),
  );
  if (
    clause.predicate.type !== 'nominal' ||
    getSubject(clause) ||
    !date ||
    date.phrase.head.type === 'amount' ||
    isQuestionPhrase(clause.predicate.phrase)
  )
    return undefined;
  return replaceDependent(clause, date, createArgument('ang', date.phrase));
};

/** In "Ano ang ginawa mo kahapon?", kahapon says when, although gawin can take an unmarked noun. */
export const readBareTimeAsAdverbial: Rewrite = (clause) => {
  const time = listArguments(clause, 'bare').find(
    ({ phrase: { head } }) => head.type === 'grammatical' && head.noun.rule.isAdverbial,
  );
  return time && replaceDependent(clause, time, { type: 'oblique', preposition: SA, phrase: time.phrase });
};

/** In "Maliit ang sapatos na ito para sa akin", the person is who finds it so, not whom the shoes are for. */
export const releaseEvaluator: Rewrite = (clause) => {
  const [subject] = listArguments(clause, 'ang');
  if (clause.predicate.type !== 'adjective' || !subject || subject.isTopic) return undefined;
  const evaluator = listModifiers(subject.phrase, 'oblique').find(
    ({ preposition, phrase }) => preposition === PARA && getPronoun(phrase)?.person,
  );
  if (!evaluator) return undefined;
  const phrase = {
    ...subject.phrase,
    modifiers: subject.phrase.modifiers.filter((each) => each !== evaluator),
  };
  return addDependents(replaceDependent(clause, subject, { ...subject, phrase }), evaluator);
};
