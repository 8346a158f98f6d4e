import { isJapaneseVerb } from '@/lib/japanese/conjugation';

import {
  getHeadLexeme,
  getPronoun,
  getSubject,
  getVerb,
  hasClass,
  isAnimate,
  isGerund,
  isInfinitiveClause,
  listModifiers,
} from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Clause, Modifier, NounPhrase } from '../analysis/tree';
import { PLURALIZED_NOUNS } from '../grammar/noun-classes';
import { CLASSIFIER_NOUNS } from '../grammar/nouns';
import { SA } from '../grammar/prepositions';
import type { LexiconSense } from '../lexicon/store';
import { readAgeAttributes } from '../restructuring/ages';
import { removeModifier } from '../restructuring/editing';
import { createGerundClause, isClausalModifier } from '../restructuring/gerunds';
import { readPossessorAsCountry } from '../restructuring/word-senses';
import { createInnerContext, type Context } from './context';
import { endClause } from './endings';
import { applyHonorific } from './honorifics';
import { getModifierRank, isShortAdjective } from './modifier-order';
import { getModifierParticle } from './modifier-particles';
import {
  countEveryItem,
  getCounter,
  getImpliedNoun,
  isArticle,
  isImplied,
  isReflexive,
  isTimeOfDay,
  joinItems,
  translateName,
  translateWord,
} from './nouns';
import { EMPTY_PHRASE, join, translateLexeme, translateSpan, type Phrase } from './phrase';
import { translatePronoun } from './pronouns';
import { translateClockTime, translateDate, translateQuantity } from './values';

function translateRelativeClause(clause: Clause, antecedent: NounPhrase, context: Context): Phrase {
  return endClause(
    context.translateClause(
      clause,
      createInnerContext(context, {
        level: 'relative',
        antecedent,
        isInfinitive:
          isInfinitiveClause(clause) && hasClass(antecedent, 'abstract', 'time') && !getSubject(clause),
      }),
    ),
    'attributive',
  );
}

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

function translatePremodifier(modifier: Modifier, phrase: NounPhrase, context: Context): Phrase {
  switch (modifier.type) {
    case 'possessor':
      if (isReflexive(modifier.phrase, phrase, context)) return join('自分=じぶん の');
      if (isImplied(modifier.phrase, phrase, context)) return EMPTY_PHRASE;
      return join(
        getPronoun(modifier.phrase)?.attributive
          ? 'その'
          : join(translateNounPhrase(readPossessorAsCountry(modifier.phrase, phrase), context), 'の'),
      );
    case 'attribute':
      return join(translateNounPhrase(modifier.phrase, context), 'の');
    case 'apposition':
      return modifier.phrase.head.type === 'name'
        ? EMPTY_PHRASE
        : join(translateNounPhrase(modifier.phrase, context), 'で ある');
    case 'compound':
      return translateNounPhrase(modifier.phrase, context);
    case 'relative':
      return translateRelativeClause(modifier.clause, phrase, context);
    case 'oblique':
      return join(
        translateNounPhrase(modifier.phrase, context),
        getModifierParticle(modifier, phrase, context),
      );
    case 'demonstrative':
      return join(
        phrase.isPlural && (context.isFormal || !isAnimate(phrase))
          ? `${modifier.pronoun.ja}ら の`
          : modifier.pronoun.attributive,
      );
    case 'determiner': {
      const { span, rule } = modifier.determiner;
      return translateSpan(span, rule.ja);
    }
    case 'quantity':
      return isArticle(modifier.quantity)
        ? EMPTY_PHRASE
        : join(translateQuantity(modifier.quantity, getCounter(phrase, modifier.quantity)), 'の');
    default:
      return EMPTY_PHRASE;
  }
}

/** Adds a name or number to its noun: Hakata駅, 友達のAnaさん, レベル4. */
function addLabel(noun: Phrase, label: NounPhrase, phrase: NounPhrase, context: Context): Phrase {
  const text = translateNounPhrase(label, context);
  if (label.head.type === 'date') return join(text, 'の', noun);
  if (label.head.type === 'amount' || phrase.head.type === 'name' || phrase.head.type === 'pronoun')
    return join(noun, text);
  if (hasClass(phrase, 'person')) return join(noun, 'の', text);
  return join(text, label.head.type === 'name' ? '' : 'の', noun);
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

function applyModifiers(head: Phrase, phrase: NounPhrase, context: Context): Phrase {
  const [, repeatedDemonstrative] = listModifiers(phrase, 'demonstrative');
  // buong follows its noun in Japanese: 山全体.
  const whole = listModifiers(phrase, 'relative').find(
    ({ clause: { predicate } }) =>
      predicate.type === 'adjective' && predicate.lexeme.entry.senses[0].ja === '全体',
  );
  const modifiers = phrase.modifiers
    .filter((modifier) => modifier !== repeatedDemonstrative && modifier !== whole)
    .sort((first, second) => getModifierRank(first) - getModifierRank(second));
  const labels = [
    ...listModifiers(phrase, 'label'),
    ...listModifiers(phrase, 'apposition').filter((each) => each.phrase.head.type === 'name'),
  ];
  const labelledHead = labels.reduce((noun, label) => addLabel(noun, label.phrase, phrase, context), head);
  const isGroup =
    phrase.isPlural &&
    phrase.head.type === 'word' &&
    hasClass(phrase, 'person') &&
    !context.isFormal &&
    phrase.modifiers.length === 0 &&
    PLURALIZED_NOUNS.has(head.text);
  return join(
    ...modifiers.map((modifier) => translatePremodifier(modifier, phrase, context)),
    labelledHead,
    isGroup ? 'たち' : '',
    whole && '全体=ぜんたい',
    ...listModifiers(phrase, 'aside').map(({ utterance }) =>
      join('（', context.translateUtterance(utterance, context), '）'),
    ),
    listModifiers(phrase, 'etcetera').length > 0 ? 'など' : '',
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

/** An amount precedes what it measures: dalawang bote ng tubig is 2本の水. */
function translateMeasure(phrase: NounPhrase, measured: NounPhrase, context: Context): Phrase {
  const modifiers = phrase.modifiers.filter(
    (modifier) => !('phrase' in modifier) || modifier.phrase !== measured,
  );
  return applyModifiers(
    join(translateHead(phrase, context), 'の', translateNounPhrase(measured, context)),
    { ...phrase, modifiers },
    context,
  );
}

export function translateNounPhrase(phrase: NounPhrase, context: Context): Phrase {
  const { head } = phrase;
  if (head.type === 'word' && isGerund(phrase)) return translateGerund(phrase, head.lexeme, context);
  if (head.type === 'pronoun') return translateModifiedPronoun(phrase, context);
  // An adjective stands by the noun that a clause implies: 私が食べた一番おいしいもの.
  if (
    head.type === 'relative' &&
    getVerb(head.clause) &&
    phrase.modifiers.length > 0 &&
    phrase.modifiers.every(isShortAdjective)
  )
    return join(
      translateRelativeClause(head.clause, phrase, context),
      applyModifiers(join(getImpliedNoun(head.clause, phrase)), phrase, context),
    );
  const [member] = [...listModifiers(phrase, 'attribute'), ...listModifiers(phrase, 'label')];
  if (member && CLASSIFIER_NOUNS.has(getHeadLexeme(phrase)?.entry.tl ?? '') && !isAnimate(member.phrase)) {
    const modifiers = phrase.modifiers.filter((modifier) => modifier !== member);
    return applyModifiers(translateNounPhrase(member.phrase, context), { ...phrase, modifiers }, context);
  }
  const [possessor] = [...listModifiers(phrase, 'possessor'), ...listModifiers(phrase, 'attribute')];
  // A day precedes its hour: Martes ng hapon is 火曜日の午後.
  const [hour] = phrase.modifiers
    .filter((each) => 'phrase' in each)
    .filter((each) => isTimeOfDay(each.phrase));
  if (
    hour &&
    (head.type === 'date' || head.type === 'grammatical' || head.type === 'list') &&
    hasClass(phrase, 'time')
  ) {
    const day = removeModifier(phrase, hour);
    return join(translateNounPhrase(day, context), 'の', translateNounPhrase(hour.phrase, context));
  }
  // aming tatlo is 私たち3人.
  if (
    head.type === 'amount' &&
    !head.unit &&
    possessor &&
    getPronoun(possessor.phrase)?.person &&
    phrase.modifiers.length === 1
  )
    return join(translateNounPhrase(possessor.phrase, context), translateQuantity(head.quantity, '人=にん'));
  const isMeasure =
    head.type === 'amount' &&
    head.unit !== undefined &&
    head.unit.counter !== '%' &&
    !head.quantity.isOrdinal;
  if (isMeasure && possessor && !getPronoun(possessor.phrase))
    return translateMeasure(phrase, possessor.phrase, context);
  const noun = applyHonorific(readAgeAttributes(phrase), context);
  return applyModifiers(translateHead(noun, context), noun, context);
}
