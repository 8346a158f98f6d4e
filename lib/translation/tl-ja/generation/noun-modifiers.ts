import {
  getPronoun,
  getSubject,
  hasClass,
  isAnimate,
  isInfinitiveClause,
  listModifiers,
} from '../analysis/features';
import type { Clause, Modifier, NounPhrase } from '../analysis/tree';
import { PLURALIZED_NOUNS } from '../grammar/noun-classes';
import { readPossessorAsCountry } from '../restructuring/word-senses';
import { createInnerContext, type Context } from './context';
import { endClause } from './endings';
import { getModifierRank } from './modifier-order';
import { getModifierParticle } from './modifier-particles';
import { getCounter, isArticle, isImplied, isReflexive } from './nouns';
import { EMPTY_PHRASE, join, translateSpan, type Phrase } from './phrase';
import { translateQuantity } from './values';

export function translateRelativeClause(clause: Clause, antecedent: NounPhrase, context: Context): Phrase {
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

function translatePremodifier(modifier: Modifier, phrase: NounPhrase, context: Context): Phrase {
  switch (modifier.type) {
    case 'possessor':
      if (isReflexive(modifier.phrase, phrase, context)) return join('自分=じぶん の');
      if (isImplied(modifier.phrase, phrase, context)) return EMPTY_PHRASE;
      return join(
        getPronoun(modifier.phrase)?.attributive
          ? 'その'
          : join(context.translateNounPhrase(readPossessorAsCountry(modifier.phrase, phrase), context), 'の'),
      );
    case 'attribute':
      return join(context.translateNounPhrase(modifier.phrase, context), 'の');
    case 'apposition':
      return modifier.phrase.head.type === 'name'
        ? EMPTY_PHRASE
        : join(context.translateNounPhrase(modifier.phrase, context), 'で ある');
    case 'compound':
      return context.translateNounPhrase(modifier.phrase, context);
    case 'relative':
      return translateRelativeClause(modifier.clause, phrase, context);
    case 'oblique':
      return join(
        context.translateNounPhrase(modifier.phrase, context),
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
  const text = context.translateNounPhrase(label, context);
  if (label.head.type === 'date') return join(text, 'の', noun);
  if (label.head.type === 'amount' || phrase.head.type === 'name' || phrase.head.type === 'pronoun')
    return join(noun, text);
  if (hasClass(phrase, 'person')) return join(noun, 'の', text);
  return join(text, label.head.type === 'name' ? '' : 'の', noun);
}

/** Puts the modifiers of `phrase` around `head`, its translated noun. */
export function applyModifiers(head: Phrase, phrase: NounPhrase, context: Context): Phrase {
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
