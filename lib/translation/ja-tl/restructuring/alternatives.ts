import { LINKS } from '../grammar/links';
import { hasFlag } from '../lexicon';
import { isQuestionWord } from '../semantics';
import { getHeadLexeme, getHeadWord, listTreePhrases, replaceDependent, type Phrase } from '../tree';

const ASKING_VERBS =
  /分か|わか|知|聞|尋|調|確|考|決|迷|悩|教|伝|見|選|判断|検討|相談|質問|心配|不安|不明|気に|覚え|忘れ/;

function hasQuestionWord(phrase: Phrase): boolean {
  return listTreePhrases(phrase).some(isQuestionWord);
}

/** 現金ですか、それともカードですか offers alternatives: "Cash ba o card ba?" */
export function joinAlternativeQuestions(phrase: Phrase): Phrase | null {
  const first = phrase.dependents.find(
    ({ link, predicate }) => link === LINKS.juxtaposition && predicate?.isQuestion,
  );
  if (!first || !phrase.predicate?.isQuestion) return null;
  const joined = replaceDependent(phrase, first, { ...first, link: LINKS.disjunction });
  return {
    ...joined,
    dependents: joined.dependents.filter((dependent) => getHeadLexeme(dependent).tl !== 'o'),
  };
}

/** Either action of 吐いたり熱が出たりしたら meets the condition, and 落としたのか盗まれたのか asks which. */
export function markAlternatives(phrase: Phrase): Phrase | null {
  const isEmbedded = phrase.link?.type === 'adverbial' || phrase.isAdnominal;
  const example = phrase.dependents.find(({ link }) => link === LINKS.example);
  if (example && isEmbedded && phrase.link !== LINKS.omission)
    return replaceDependent(phrase, example, { ...example, link: LINKS.alternative });
  const [question] = phrase.dependents;
  const isParallel =
    phrase.link === LINKS.question &&
    question?.link === LINKS.question &&
    question.predicate?.isExplanatory === phrase.predicate?.isExplanatory &&
    !hasFlag(getHeadLexeme(phrase), 'speech');
  if (!isParallel || !question.predicate || hasQuestionWord(question)) return null;
  return replaceDependent(phrase, question, {
    ...question,
    link: LINKS.alternative,
    predicate: { ...question.predicate, isQuestion: false },
  });
}

/** The か of 熱があるか、せきが出る人 is "or", since the verb after it asks nothing. */
export function reinterpretQuestionAsAlternative(phrase: Phrase): Phrase | null {
  const first = phrase.dependents.find(({ link, hasComma }) => link === LINKS.question && hasComma);
  const isEmbedded = phrase.isAdnominal || phrase.link?.type === 'adverbial';
  if (
    !first?.predicate ||
    !isEmbedded ||
    ASKING_VERBS.test(getHeadWord(phrase).lemma) ||
    hasQuestionWord(first)
  )
    return null;
  return replaceDependent(phrase, first, {
    ...first,
    link: LINKS.alternative,
    predicate: { ...first.predicate, isQuestion: false },
  });
}
