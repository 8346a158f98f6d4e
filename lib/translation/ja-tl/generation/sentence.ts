import type { Lexicon } from '../lexicon';
import { getOuterLayer, isAddressed, type Phrase, type Sentence, type Word } from '../tree';
import { generateClause } from './clause';
import type { Context } from './context';
import { generateFragment } from './noun-phrase';
import { capitalize, fillTemplate, joinWords } from './text';

/** A sentence of more phrases than this is a notice or a report rather than conversation. */
const MAX_CONVERSATIONAL_PHRASE_COUNT = 7;

/** So is one with more Sino-Japanese nouns than this. */
const MAX_CONVERSATIONAL_TERM_COUNT = 3;

function isTechnicalTerm({ surface, lexemes: [{ kind, semanticClass }] }: Word): boolean {
  return /^[一-鿿]{2}/.test(surface) && (kind === 'noun' || kind === 'verb') && semanticClass !== 'person';
}

function createContext({ root, phrases, punctuation }: Sentence, collocations: Lexicon): Context {
  const predicate = root?.predicate;
  const isAddressedSentence = root !== null && isAddressed(root);
  const isLabel = punctuation === '' && !predicate?.isPolite && !isAddressedSentence;
  const termCount = phrases.flatMap((phrase) => phrase.words).filter(isTechnicalTerm).length;
  return {
    collocations,
    isImpersonal:
      isLabel ||
      (!isAddressedSentence && phrases.some(({ link }) => link?.isOfficial)) ||
      phrases.length > MAX_CONVERSATIONAL_PHRASE_COUNT ||
      termCount > MAX_CONVERSATIONAL_TERM_COUNT,
    isAddressed: isAddressedSentence,
    isGeneral:
      phrases.length > MAX_CONVERSATIONAL_PHRASE_COUNT &&
      !!predicate &&
      !isAddressedSentence &&
      !predicate.layers.some((layer) => layer.isPast),
    isPast: !!predicate && getOuterLayer(predicate).isPast,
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
    const text = generateFragment(phrase, context);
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
  });
  const isDependent = root.link?.type === 'adverbial';
  return (
    (isDependent && root.link ? fillTemplate(root.link.template, text).replace(/,$/, '') : text) + punctuation
  );
}

/** Translates `sentences`. One that ends with punctuation starts with a capital letter. */
export function generateSentences(sentences: Sentence[], collocations: Lexicon): string {
  return sentences
    .map((sentence) => {
      const text = generateSentence(sentence, collocations)
        .replace(/ {2,}/g, ' ')
        .replace(/,([,.?!]|$)/g, '$1')
        .trim();
      return sentence.punctuation === '' ? text : capitalize(text);
    })
    .join(' ');
}
