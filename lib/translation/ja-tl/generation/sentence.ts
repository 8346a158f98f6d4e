import type { Context } from '../context';
import type { Lexicon } from '../lexicon';
import { inferRegister } from '../transfer/register';
import { getOuterLayer, type Phrase, type Sentence } from '../tree';
import { generateClause } from './clause';
import { generateFragment } from './noun-phrase';
import { capitalize, fillTemplate, joinWords } from './text';

function createContext(sentence: Sentence, collocations: Lexicon): Context {
  const predicate = sentence.root?.predicate;
  const isPast = !!predicate && getOuterLayer(predicate).isPast;
  return {
    ...inferRegister(sentence),
    collocations,
    isPast,
    isNegative: false,
    generateClause,
    generateSentences,
  };
}

/** A label, an answer or a greeting: the phrases that precede the noun without modifying it stay before it. */
function generateVerblessSentence(root: Phrase, context: Context): string {
  const isSeparate = (phrase: Phrase): boolean =>
    ['conjunction', 'interjection'].includes(phrase.category) ||
    (phrase.predicate !== null && !phrase.isAdnominal) ||
    (root.category !== 'noun' && phrase.hasComma) ||
    (phrase.words[0].quotation !== undefined && !phrase.marker);
  const openings = root.dependents.filter(isSeparate).map((phrase) => {
    const text =
      phrase.link?.strength === 3 && phrase.link.type === 'coordinate'
        ? generateClause(phrase, context, { position: 'main' })
        : generateFragment(phrase, context);
    return phrase.link?.position === 'before'
      ? fillTemplate(phrase.link.template, text)
      : phrase.words[0].quotation
        ? text
        : `${text},`;
  });
  return joinWords(
    ...openings,
    generateFragment(
      { ...root, dependents: root.dependents.filter((phrase) => !isSeparate(phrase)) },
      context,
    ),
  );
}

function generateSentence(sentence: Sentence, collocations: Lexicon): string {
  const { root, punctuation } = sentence;
  if (!root) return punctuation;
  const context = createContext(sentence, collocations);
  if (!root.predicate) return generateVerblessSentence(root, context) + punctuation;
  const text = generateClause(root, context, {
    position: 'main',
    form: root.link?.aspect === 'inherited' ? undefined : root.link?.aspect,
    host: root.link?.host,
    // A written notice addresses its reader as kayo, but without po.
    takesPo: context.listener === 'kayo' && !context.isImpersonal,
  });
  const isDependent = root.link?.type === 'adverbial';
  return (
    (isDependent && root.link ? fillTemplate(root.link.template, text).replace(/,$/, '') : text) + punctuation
  );
}

/** Translates `sentences`. One that ends with punctuation starts with a capital letter. */
export function generateSentences(sentences: Sentence[], collocations: Lexicon): string {
  return sentences
    .map((sentence, index) => {
      const text = generateSentence(sentence, collocations)
        .replace(/ {2,}/g, ' ')
        .replace(/,([,.?!]|$)/g, '$1')
        .trim();
      return sentence.punctuation === '' && index === 0 ? text : capitalize(text);
    })
    .join(' ');
}
