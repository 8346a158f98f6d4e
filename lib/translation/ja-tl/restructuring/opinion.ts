import { getHeadLexeme, getHeadWord, hasNegation, isTemporal, type Phrase, type Predicate } from '../tree';

/** A verb of thinking or saying, with the clause that it quotes. */
interface Report {
  predicate: Predicate;
  quoted: Phrase;
  quotedPredicate: Predicate;
  /** The dependents before the quoted clause. */
  otherDependents: Phrase[];
}

/** Returns the report when `phrase` is the verb `lemma`, affirmative and without an auxiliary, after a quotation. */
function findPlainReport(phrase: Phrase, lemma: string): Report | null {
  const { predicate, dependents } = phrase;
  const quoted = dependents[dependents.length - 1];
  if (
    !predicate ||
    getHeadWord(phrase).lemma !== lemma ||
    !quoted?.predicate ||
    quoted.link?.type !== 'quotation'
  )
    return null;
  const isPlain = predicate.layers.length === 1 && !hasNegation(predicate) && predicate.features.length === 0;
  if (!isPlain || phrase.isAdnominal) return null;
  return { predicate, quoted, quotedPredicate: quoted.predicate, otherDependents: dependents.slice(0, -1) };
}

/** Returns the words that introduce the opinion, or null when 思う stays a verb. */
function findOpinionOpener({ predicate, otherDependents }: Report): string | null {
  const [{ isPast, isProgressive }] = predicate.layers;
  if (!isPast && !isProgressive) return predicate.isQuestion ? 'sa tingin mo,' : 'sa tingin ko,';
  const hasOtherThinker = otherDependents.some(
    (dependent) => dependent.isTopic && !isTemporal(dependent) && getHeadLexeme(dependent).tl !== 'ako',
  );
  // 思っていた is a belief that proved wrong.
  return isPast && isProgressive && !predicate.isQuestion && !hasOtherThinker ? 'akala ko,' : null;
}

/**
 * 〜と思う in the present gives the speaker's opinion, or asks the listener's. The quoted clause becomes
 * the main one, and takes the topic: 彼は来ると思う is "Sa tingin ko, darating siya".
 */
export function restructureOpinion(phrase: Phrase): Phrase | null {
  const report = findPlainReport(phrase, '思う');
  const opener = report && findOpinionOpener(report);
  if (!report || !opener || phrase.link?.type === 'adverbial' || phrase.annotation.length > 0) return null;
  const {
    predicate: { isQuestion },
    quoted,
    quotedPredicate,
    otherDependents,
  } = report;
  const isThinker = (dependent: Phrase): boolean =>
    dependent.isTopic &&
    getHeadLexeme(dependent).tl === (isQuestion ? 'ikaw' : 'ako') &&
    dependent.dependents.length === 0;
  return {
    ...quoted,
    link: phrase.link,
    predicate: { ...quotedPredicate, isQuestion, opener },
    dependents: [...otherDependents.filter((dependent) => !isThinker(dependent)), ...quoted.dependents],
  };
}

/** 来ないと言っていた without a subject passes on what someone else said: "Hindi raw darating". */
export function restructureHearsay(phrase: Phrase): Phrase | null {
  const report = findPlainReport(phrase, '言う');
  if (!report) return null;
  const { predicate, quoted, quotedPredicate, otherDependents } = report;
  if (!predicate.layers[0].isProgressive || predicate.isQuestion || !otherDependents.every(isTemporal))
    return null;
  return {
    ...quoted,
    link: phrase.link,
    predicate: { ...quotedPredicate, clitics: [...quotedPredicate.clitics, 'raw'] },
    dependents: [...otherDependents, ...quoted.dependents],
  };
}
