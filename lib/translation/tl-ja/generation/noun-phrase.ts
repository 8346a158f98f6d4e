import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import {
  getHeadLexeme,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  isAnimate,
  isGerund,
  listModifiers,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { NounPhrase } from '../analysis/tree';
import { CLASSIFIER_NOUNS } from '../grammar/nouns';
import { SA } from '../grammar/prepositions';
import type { LexiconSense } from '../lexicon/store';
import { readAgeAttributes } from '../restructuring/ages';
import { removeModifier } from '../restructuring/editing';
import { createGerundClause, isClausalModifier } from '../restructuring/gerunds';
import { createInnerContext, type Context } from './context';
import { endClause } from './endings';
import { applyHonorific } from './honorifics';
import { isShortAdjective } from './modifier-order';
import { applyModifiers, translateRelativeClause } from './noun-modifiers';
import {
  countEveryItem,
  getImpliedNoun,
  isTimeOfDay,
  joinItems,
  translateName,
  translateWord,
} from './nouns';
import { join, translateLexeme, translateSpan, type Phrase } from './phrase';
import { translatePronoun } from './pronouns';
import { translateClockTime, translateDate, translateQuantity } from './values';

function translateHead(phrase: NounPhrase, context: Context): Phrase {
  const { head } = phrase;
  switch (head.type) {
    case 'word':
      return translateWord(head.lexeme, phrase, context);
    case 'pronoun':
      return join(
        translatePronoun(head.pronoun, context),
        phrase.isPlural && head.pronoun.attributive ? 'ら' : '',
      );
    case 'grammatical':
      return translateSpan(head.noun.span, head.noun.rule.ja);
    case 'name':
      return translateName(head, context);
    case 'amount':
      return join(
        head.perUnit && join(translateQuantity({ digits: '1' }, head.perUnit.counter), 'に'),
        translateQuantity(
          head.quantity,
          head.unit?.counter ??
            (head.quantity.isWrittenInDigits || !/^[1-9]$/.test(head.quantity.digits ?? '1') ? '' : 'つ'),
        ),
      );
    case 'date':
      return translateDate(head.date);
    case 'clock':
      return translateClockTime(head.time);
    case 'relative':
      if (
        head.clause.predicate.type === 'oblique' &&
        head.clause.predicate.preposition === SA &&
        head.clause.dependents.length === 0
      ) {
        return join(
          translateNounPhrase(head.clause.predicate.phrase, { ...context, topic: undefined }),
          'の もの',
        );
      }
      return join(translateRelativeClause(head.clause, phrase, context), getImpliedNoun(head.clause, phrase));
    case 'statement': {
      const isInfinitive = !getSubject(head.clause);
      const clause = context.translateClause(head.clause, createInnerContext(context, { isInfinitive }));
      return isInfinitive
        ? join(endClause(clause, 'nominalized'), 'こと')
        : join(endClause(clause, 'plain'), 'と いう こと');
    }
    case 'question':
      return join(endClause(context.translateClause(head.clause, createInnerContext(context)), 'bare'), 'か');
    case 'quotation':
      return join('「', context.translateUtterance(head.utterance, context), '」');
    case 'list': {
      const items = countEveryItem(head.items).map((item) => translateNounPhrase(item, context));
      return joinItems(items, head.conjunction, context);
    }
  }
}

/** A する verb becomes its noun (薬の服用), and any other a clause with こと. */
function translateGerund(phrase: NounPhrase, lexeme: Lexeme, context: Context): Phrase {
  const hasVerbalNoun = (each: LexiconSense): boolean =>
    each.wordClass === 'suru' && /[^をにくとが]する$/.test(each.ja);
  const isWritten = context.isFormal || context.isHeading;
  const sense = lexeme.entry.senses.slice(0, isWritten ? 2 : 1).find(hasVerbalNoun) ?? lexeme.entry.senses[0];
  const isVerbalNoun = hasVerbalNoun(sense);
  if (isVerbalNoun || !isJapaneseVerb(sense)) {
    const noun = { ...sense, ja: sense.ja.replace(/する$/, ''), reading: sense.reading.replace(/する$/, '') };
    return applyModifiers(translateLexeme(lexeme, noun), phrase, context);
  }
  const clause = context.translateClause(
    createGerundClause(phrase, lexeme),
    createInnerContext(context, { isInfinitive: true }),
  );
  const modifiers = phrase.modifiers.filter((modifier) => !isClausalModifier(modifier));
  return applyModifiers(
    join(endClause(clause, 'nonPast'), phrase.isCleft ? 'の' : 'こと'),
    { ...phrase, modifiers },
    context,
  );
}

/** A pronoun precedes what describes it: tayong lahat is 私たちみんな, kaming mga Pilipino is 私たちフィリピン人. */
function translateModifiedPronoun(phrase: NounPhrase, context: Context): Phrase {
  const descriptions = listModifiers(phrase, 'attribute').map(({ phrase: attribute }) => {
    const { head } = attribute;
    if (head.type === 'grammatical' && head.noun.span.key === 'lahat')
      return translateSpan(head.noun.span, getPronoun(phrase)?.person ? 'みんな' : '全部=ぜんぶ');
    return head.type === 'amount' && !head.unit
      ? translateQuantity(head.quantity, '人=にん')
      : translateNounPhrase(attribute, context);
  });
  const modifiers = phrase.modifiers.filter(({ type }) => type !== 'attribute');
  return applyModifiers(
    join(translateHead(phrase, context), ...descriptions),
    { ...phrase, modifiers },
    context,
  );
}

/** Translates one construction, or returns null when `phrase` is another. */
type ConstructionTranslator = (phrase: NounPhrase, context: Context) => Phrase | null;

/** An adjective stands by the noun that a clause implies: 私が食べた一番おいしいもの. */
const translateDescribedClause: ConstructionTranslator = (phrase, context) => {
  const { head, modifiers } = phrase;
  if (head.type !== 'relative' || !getVerb(head.clause)) return null;
  if (modifiers.length === 0 || !modifiers.every(isShortAdjective)) return null;
  return join(
    translateRelativeClause(head.clause, phrase, context),
    applyModifiers(join(getImpliedNoun(head.clause, phrase)), phrase, context),
  );
};

/** A noun that only classifies its attribute is left out. */
const translateClassifiedNoun: ConstructionTranslator = (phrase, context) => {
  const [member] = [...listModifiers(phrase, 'attribute'), ...listModifiers(phrase, 'label')];
  const isClassifier = CLASSIFIER_NOUNS.has(getHeadLexeme(phrase)?.entry.tl ?? '');
  if (!member || !isClassifier || isAnimate(member.phrase)) return null;
  return applyModifiers(translateNounPhrase(member.phrase, context), removeModifier(phrase, member), context);
};

/** A day precedes its hour: Martes ng hapon is 火曜日の午後. */
const translateDayWithHour: ConstructionTranslator = (phrase, context) => {
  const hour = phrase.modifiers.filter((each) => 'phrase' in each).find((each) => isTimeOfDay(each.phrase));
  if (!hour || !['date', 'grammatical', 'list'].includes(phrase.head.type) || !hasClass(phrase, 'time'))
    return null;
  const day = removeModifier(phrase, hour);
  return join(translateNounPhrase(day, context), 'の', translateNounPhrase(hour.phrase, context));
};

/** An amount precedes what it measures (dalawang bote ng tubig is 2本の水), and follows a pronoun (aming tatlo is 私たち3人). */
const translateMeasure: ConstructionTranslator = (phrase, context) => {
  const { head } = phrase;
  const [measured] = [...listModifiers(phrase, 'possessor'), ...listModifiers(phrase, 'attribute')];
  if (head.type !== 'amount' || !measured) return null;
  const pronoun = getPronoun(measured.phrase);
  if (!head.unit && pronoun?.person && phrase.modifiers.length === 1)
    return join(translateNounPhrase(measured.phrase, context), translateQuantity(head.quantity, '人=にん'));
  if (pronoun || !head.unit || head.unit.counter === '%' || head.quantity.isOrdinal) return null;
  return applyModifiers(
    join(translateHead(phrase, context), 'の', translateNounPhrase(measured.phrase, context)),
    removeModifier(phrase, measured),
    context,
  );
};

const CONSTRUCTION_TRANSLATORS = [
  translateDescribedClause,
  translateClassifiedNoun,
  translateDayWithHour,
  translateMeasure,
];

export function translateNounPhrase(phrase: NounPhrase, context: Context): Phrase {
  const { head } = phrase;
  if (head.type === 'word' && isGerund(phrase)) return translateGerund(phrase, head.lexeme, context);
  if (head.type === 'pronoun') return translateModifiedPronoun(phrase, context);
  for (const translateConstruction of CONSTRUCTION_TRANSLATORS) {
    const translation = translateConstruction(phrase, context);
    if (translation) return translation;
  }
  const noun = applyHonorific(readAgeAttributes(phrase), context);
  return applyModifiers(translateHead(noun, context), noun, context);
}
