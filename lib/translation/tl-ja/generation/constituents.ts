// Noun phrases with their particles.
import {
  getHeadLexeme,
  getPronoun,
  hasClass,
  isAnimate,
  isGerund,
  isQuestionPhrase,
  listModifiers,
} from '../analysis/features';
import type { NounPhrase } from '../analysis/tree';
import { ANY, EVERYONE, MANY, NOT_EVEN_ONE, SOMEONE, SOMETHING, WHAT } from '../grammar/nouns';
import type { Notation } from '../grammar/table';
import { removeModifier } from '../restructuring/editing';
import type { Constituent, Context } from './context';
import { translateNounPhrase } from './noun-phrase';
import { getCounter, isArticle, joinItems } from './nouns';
import { join, translateSpan, type Phrase } from './phrase';
import { translateQuantity } from './values';

const CORE_PARTICLES = ['は', 'が', 'を'];

/** Splits off the number or quantifier that Japanese puts after the particle: 卵を3個. */
function floatQuantity(phrase: NounPhrase): { noun: NounPhrase; amount?: Phrase } {
  const { head } = phrase;
  const [measured] = [...listModifiers(phrase, 'possessor'), ...listModifiers(phrase, 'attribute')];
  const isMeasure = head.type === 'amount' && hasClass(phrase, 'unit') && !head.quantity.isOrdinal;
  if (
    isMeasure &&
    head.unit &&
    measured &&
    phrase.modifiers.length === 1 &&
    !getPronoun(measured.phrase) &&
    head.unit.counter !== '%'
  )
    return { noun: measured.phrase, amount: translateQuantity(head.quantity, head.unit.counter) };
  const container = listModifiers(phrase, 'attribute').find(
    (each) => each.phrase.head.type === 'amount' && hasClass(each.phrase, 'unit'),
  );
  if (
    container?.phrase.head.type === 'amount' &&
    hasClass(phrase, 'food', 'drink') &&
    phrase.modifiers.length === 1
  ) {
    const { quantity, unit } = container.phrase.head;
    return {
      noun: removeModifier(phrase, container),
      amount: translateQuantity(quantity, unit?.counter ?? ''),
    };
  }
  const quantity = listModifiers(phrase, 'quantity').find(
    (modifier) =>
      getCounter(phrase, modifier.quantity) !== '' &&
      !isArticle(modifier.quantity) &&
      !modifier.quantity.isOrdinal,
  );
  const determiner = listModifiers(phrase, 'determiner').find(
    (modifier) => modifier.determiner.rule.floated !== undefined,
  );
  // "Kahit isa" takes the counter of its noun: 1人も, 1本も.
  if (determiner?.determiner.rule === NOT_EVEN_ONE) {
    const one = { digits: '1' };
    return {
      noun: removeModifier(phrase, determiner),
      amount: join(translateQuantity(one, getCounter(phrase, one)), 'も'),
    };
  }
  if (determiner)
    return {
      noun: removeModifier(phrase, determiner),
      amount: translateSpan(determiner.determiner.span, determiner.determiner.rule.floated ?? ''),
    };
  if (!quantity || listModifiers(phrase, 'demonstrative').length > 0) return { noun: phrase };
  return {
    noun: removeModifier(phrase, quantity),
    amount: translateQuantity(quantity.quantity, getCounter(phrase, quantity.quantity)),
  };
}

/** Splits off lahat, which follows the particle too: 私たちはみんな, 生徒は全員. */
function floatUniversal(phrase: NounPhrase): { noun: NounPhrase; amount: Phrase } | undefined {
  const isPeople = hasClass(phrase, 'person');
  for (const modifier of phrase.modifiers) {
    const head = modifier.type === 'attribute' ? modifier.phrase.head : undefined;
    const span =
      modifier.type === 'determiner'
        ? modifier.determiner.span
        : head?.type === 'grammatical' && head.noun.span;
    if (!span || !/^lahat( ng| na)?$/.test(span.key)) continue;
    return {
      noun: { ...phrase, isPlural: false, modifiers: phrase.modifiers.filter((each) => each !== modifier) },
      amount: translateSpan(span, isPeople ? (getPronoun(phrase) ? 'みんな' : '全員=ぜんいん') : 'すべて'),
    };
  }
  return undefined;
}

/** Adds の方が for mas, しか for kundi, だけ for lang and も for rin. しか and も replace は, が, を and の, and だけ precedes them. */
function getFocusedParticle({ enclitics = [] }: NounPhrase, particle: Notation): Notation {
  const [oblique, core] = [...CORE_PARTICLES, 'の'].includes(particle) ? ['', particle] : [particle, ''];
  if (enclitics.includes('mas')) return 'の 方=ほう が';
  if (enclitics.includes('kundi')) return `${oblique} しか`;
  const endings = [
    oblique,
    enclitics.includes('lang') ? 'だけ' : '',
    enclitics.includes('rin') ? 'も' : core,
  ];
  return endings.filter(Boolean).join(' ');
}

/** Whether the phrase has "kahit anong", which takes も when it is denied. */
function hasFreeChoice(phrase: NounPhrase): boolean {
  return phrase.modifiers.some((each) =>
    each.type === 'determiner'
      ? each.determiner.span.key.startsWith('kahit a')
      : 'phrase' in each && hasFreeChoice(each.phrase),
  );
}

export function translateConstituent(
  { phrase, particle, prefix }: Constituent,
  isNegated: boolean,
  context: Context,
): Phrase {
  const { head } = phrase;
  if (head.type === 'grammatical' && phrase.modifiers.length === 0) {
    const { rule, span } = head.noun;
    if (isNegated && rule.negative)
      return translateSpan(
        span,
        (particle === 'に' || particle === 'と') && !rule.isAdverbial
          ? rule.negative.replace(/も=(.*)も/, `${particle}も=$1${particle}も`)
          : rule.negative,
      );

    if (rule === WHAT && particle === 'と') return translateSpan(span, '何=なん と');
    const isAsked = (rule === SOMETHING || rule === SOMEONE) && particle === 'が' && context.isQuestion;
    const isAdverbLike =
      isAsked || (rule === SOMETHING && particle === 'を') || (rule === EVERYONE && particle === 'は');
    if (isAdverbLike || (rule.omitsParticle && (!rule.isAdverbial || particle === 'を')))
      return translateSpan(span, rule.ja);
  }
  const isChoice = head.type === 'list' && head.conjunction === 'または' && phrase.modifiers.length === 0;
  // A denied choice denies every item: コーヒーもお茶も飲みません.
  if (isChoice && isNegated && CORE_PARTICLES.includes(particle) && context.level === 'main')
    return join(...head.items.flatMap((item) => [translateNounPhrase(item, context), 'も']));
  // A focused choice in a question asks which: コーヒーとお茶のどちらが好きですか.
  if (isChoice && phrase.isFocused && context.isQuestion && head.items.length === 2)
    return join(
      joinItems(
        head.items.map((item) => translateNounPhrase(item, context)),
        'と',
        context,
      ),
      'の どちら',
      particle,
    );
  // 誰も already ends in a particle, and takes が where a noun would take は.
  if (particle === 'は' && getHeadLexeme(phrase)?.entry.senses[0].ja === '誰も')
    return join(translateNounPhrase(phrase, context), 'が');
  const takesNoParticle =
    particle === 'を' &&
    (head.type === 'question' ||
      (head.type === 'amount' && phrase.modifiers.length === 0 && !hasClass(phrase, 'money')));
  const floats =
    particle === 'を' ||
    (particle === 'が' && !phrase.isFocused) ||
    (particle === 'は' && isQuestionPhrase(phrase)) ||
    listModifiers(phrase, 'determiner').some(({ determiner }) => determiner.rule === ANY);
  const universal =
    CORE_PARTICLES.includes(particle) && (!isNegated || particle === 'を')
      ? floatUniversal(phrase)
      : undefined;
  const isWritten =
    context.isFormal &&
    listModifiers(phrase, 'determiner').some(({ determiner }) => determiner.rule === MANY);
  const { noun, amount } =
    universal ?? (floats && !isWritten ? floatQuantity(phrase) : { noun: phrase, amount: undefined });
  const hasPersonalPossessor = listModifiers(phrase, 'possessor').some((owner) => isAnimate(owner.phrase));
  // Talk names an action with の rather than こと: 泣くのをやめる.
  const isSpokenAction =
    isGerund(phrase) &&
    (CORE_PARTICLES.includes(particle) || (particle === 'に' && !hasPersonalPossessor)) &&
    !context.isFormal &&
    !context.isHeading;
  const focused = isNegated && hasFreeChoice(phrase) ? { ...phrase, enclitics: ['rin'] } : phrase;
  return join(
    prefix,
    translateNounPhrase(isSpokenAction ? { ...noun, isCleft: true } : noun, context),
    getFocusedParticle(focused, takesNoParticle ? '' : particle),
    amount,
    // Under a negation, は denies only the "all": 薬をすべては飲めなかった.
    universal && isNegated ? 'は' : '',
  );
}
