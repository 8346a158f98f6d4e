// Words whose sense the rest of the clause selects.
import {
  createNounPhrase,
  getHeadLexeme,
  getSubject,
  getVerb,
  hasClass,
  isAnimate,
  listArguments,
  listDependents,
  listModifiers,
} from '../analysis/features';
import { isNegated } from '../analysis/negation';
import type { Dependent, NounPhrase } from '../analysis/tree';
import { findSubordinate, getPredicateWord, hasDependent } from '../clause-queries';
import { SOCIAL_ADJECTIVES, WEATHER_ADJECTIVES } from '../grammar/adjectives';
import { IN_ORDER_TO } from '../grammar/conjunctions';
import { MANNER_PRONOUNS } from '../grammar/noun-classes';
import { EVERYONE, EVERYTHING, TODAY } from '../grammar/nouns';
import { SA } from '../grammar/prepositions';
import { createWordSet } from '../grammar/table';
import { DAILY_EVENTS, LANGUAGE_VERBS, QUOTING_VERBS, RECIPIENT_VERBS } from '../grammar/verbs';
import type { LexiconSense } from '../lexicon/store';
import { replaceDependent, replaceVerb, withSense, type Rewrite } from './editing';

const LATE: LexiconSense = {
  ja: '遅れている',
  reading: 'おくれている',
  wordClass: 'ichidan',
  particle: 'に',
};
const EXPENSE: LexiconSense = { ja: '負担', reading: 'ふたん', wordClass: 'noun', particle: null };

const LESSON_NOUNS = createWordSet('klase leksiyon aralin');

function isCountry(ja: string): boolean {
  return !/[人語の]$/.test(ja);
}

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

/** In "kasaysayan ng Hapon", a nationality with no mga is the country that `noun` belongs to; after a lesson noun it is the language. */
export function readPossessorAsCountry(possessor: NounPhrase, noun: NounPhrase): NounPhrase {
  const isBareName =
    getHeadLexeme(possessor)?.entry.pos === 'name' && !possessor.isPlural && possessor.modifiers.length === 0;
  if (isBareName && LESSON_NOUNS.has(getHeadLexeme(noun)?.entry.tl ?? ''))
    return selectSense(possessor, (ja) => ja.endsWith('語'));
  return isBareName && hasClass(noun, 'abstract', 'place', 'organization')
    ? selectSense(possessor, isCountry)
    : possessor;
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
        isLanguageUse ? ja.endsWith('語') : isSaPhrase && isCountry(ja),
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
  const isAttendance = word?.entry.root === 'pasok' && word.entry.voice === 'actor' && isNegated(clause);
  const now = listDependents(clause, 'oblique').find(
    ({ preposition, phrase: { head } }) =>
      preposition === SA && head.type === 'grammatical' && head.noun.span.key === 'ngayon',
  );
  if (
    now?.phrase.head.type !== 'grammatical' ||
    !(
      isEarly ||
      isAttendance ||
      (WEATHER_ADJECTIVES.has(getPredicateWord(clause)) && !getSubject(clause)) ||
      DAILY_EVENTS.has(word?.entry.senses[0].ja ?? '')
    )
  )
    return undefined;
  return replaceDependent(clause, now, {
    ...now,
    phrase: createNounPhrase({ type: 'grammatical', noun: { ...now.phrase.head.noun, rule: TODAY } }),
  });
};

/** As a subject, somebody's likod is their back rather than the place behind them. */
export const readLikodAsBack: Rewrite = (clause) => {
  const phrase = getSubject(clause);
  const lexeme = getHeadLexeme(phrase);
  const [subject] = listArguments(clause, 'ang');
  if (!subject || !phrase || lexeme?.entry.tl !== 'likod') return undefined;
  if (!listModifiers(phrase, 'possessor').some((owner) => hasClass(owner.phrase, 'person', 'animal')))
    return undefined;
  const entry: typeof lexeme.entry = {
    ...lexeme.entry,
    semanticClass: 'body',
    senses: [{ ja: '背中', reading: 'せなか', wordClass: 'noun', particle: null }],
  };
  return replaceDependent(clause, subject, {
    ...subject,
    phrase: { ...phrase, head: { type: 'word', lexeme: { ...lexeme, entry } } },
  });
};

/** In "Miss ka ng mga bata", the uninflected verb is in the object voice, as mahal and gusto are. */
export const readMissAsObjectVoice: Rewrite = (clause) => {
  const verb = getVerb(clause);
  const hasAgent = listArguments(clause, 'ng').some(({ phrase }) => hasClass(phrase, 'person'));
  if (verb?.entry.tl !== 'miss' || !hasAgent) return undefined;
  return replaceVerb(clause, { ...verb, steps: ['ongoing'], entry: { ...verb.entry, voice: 'object' } });
};

/** Of a person or a vehicle, "huli na" is "late" rather than "last" or "too late". */
export const readHuliAsLate: Rewrite = (clause) => {
  const { predicate } = clause;
  if (predicate.type !== 'adjective' || !hasClass(getSubject(clause), 'person', 'vehicle')) return undefined;
  const { tl } = predicate.lexeme.entry;
  const isHuliNa = tl === 'huli na' || (tl === 'huli' && clause.enclitics.includes('na'));
  if (!isHuliNa || hasDependent(clause, 'complement') || findSubordinate(clause, IN_ORDER_TO))
    return undefined;
  return { ...clause, predicate: { ...predicate, lexeme: withSense(predicate.lexeme, LATE) } };
};

/** "Sagot ng kumpanya ang pamasahe" says who pays: 会社の負担です. */
export const readSagotAsExpense: Rewrite = (clause) => {
  const { predicate } = clause;
  if (predicate.type !== 'nominal' || predicate.isDefinite) return undefined;
  const lexeme = getHeadLexeme(predicate.phrase);
  const hasPayer =
    listModifiers(predicate.phrase, 'possessor').length + listArguments(clause, 'ng').length > 0;
  const subject = getSubject(clause);
  if (lexeme?.entry.tl !== 'sagot' || !hasPayer || !getHeadLexeme(subject) || hasClass(subject, 'person'))
    return undefined;
  const phrase: NounPhrase = {
    ...predicate.phrase,
    head: { type: 'word', lexeme: withSense(lexeme, EXPENSE) },
  };
  return { ...clause, predicate: { ...predicate, phrase } };
};

/** With no agent, datnan is said of menstruation: hindi pa ako dinadatnan. */
export const readDatnanAsMenstruation: Rewrite = (clause) => {
  const verb = getVerb(clause);
  if (verb?.entry.tl !== 'datnan' || verb.steps.includes('ability')) return undefined;
  const sense = verb.entry.senses.find(({ ja }) => ja.startsWith('生理'));
  const hasObject = listArguments(clause, 'ng').length > 0 || hasDependent(clause, 'complement');
  return sense && isAnimate(getSubject(clause)) && !hasObject
    ? replaceVerb(clause, withSense(verb, sense))
    : undefined;
};

/** Whoever is told something or treated kindly is people, so "sa lahat" is みんなに. */
export const readLahatAsEveryone: Rewrite = (clause) => {
  const word = getPredicateWord(clause);
  if (!QUOTING_VERBS.has(word) && !RECIPIENT_VERBS.has(word) && !SOCIAL_ADJECTIVES.has(word))
    return undefined;
  const all = listDependents(clause, 'oblique').find(
    ({ preposition, phrase }) =>
      preposition === SA &&
      phrase.modifiers.length === 0 &&
      phrase.head.type === 'grammatical' &&
      phrase.head.noun.rule === EVERYTHING,
  );
  if (all?.phrase.head.type !== 'grammatical') return undefined;
  const phrase = createNounPhrase({ type: 'grammatical', noun: { ...all.phrase.head.noun, rule: EVERYONE } });
  return replaceDependent(clause, all, { ...all, phrase });
};

/** "Sa halagang 500 piso" is the price of a sale: 500ペソで. */
export const readHalagaAsPrice: Rewrite = (clause) => {
  const price = listDependents(clause, 'oblique').find(
    ({ preposition, phrase }) => preposition === SA && getHeadLexeme(phrase)?.entry.tl === 'halaga',
  );
  const [amount, other] = price?.phrase.modifiers ?? [];
  if (
    !price ||
    !getVerb(clause) ||
    other ||
    amount?.type !== 'attribute' ||
    !hasClass(amount.phrase, 'money')
  )
    return undefined;
  return replaceDependent(clause, price, {
    ...price,
    preposition: { ...SA, adverbial: 'で' },
    phrase: amount.phrase,
  });
};

/** What is thought, said or done "like that" takes an adverb: そう思います. */
export const readGanoonAsManner: Rewrite = (clause) => {
  const [object] = listArguments(clause, 'ang');
  const head = object?.phrase.head;
  const ja = head?.type === 'grammatical' && MANNER_PRONOUNS.get(head.noun.span.key);
  const word = getPredicateWord(clause);
  if (!object || !ja || object.phrase.modifiers.length > 0 || getVerb(clause)?.entry.voice === 'actor')
    return undefined;
  if (!/^(思う|考える|言う|する|感じる)$/.test(word)) return undefined;
  return replaceDependent(clause, object, {
    type: 'adverb',
    adverb: { rule: { ja, isDegree: true }, span: head.noun.span },
  });
};
