import { getHeadLexeme, getHeadWord } from '../tree';
import { addCoreArgument, getClitic, isFrontedSubject } from './arguments';
import { createNegator, hasGenitiveAuxiliary, listAuxiliaryHeads } from './auxiliaries';
import {
  findArgument,
  OBJECT,
  SUBJECT,
  type Argument,
  type Clause,
  type ClausePlan,
  type Head,
} from './clause-model';
import type { NounPhrase } from './context';
import { applyDegree, applyDegrees } from './degree';
import { createLocativePredicate } from './existence';
import { applyMarker, applyTemplate, markNounPhrase } from './marking';
import { generateNounPhrase } from './noun-phrase';
import { countWords } from './text';

function isComparative({ arguments: clauseArguments, phrase, subordinates }: Clause): boolean {
  const hasChoice = phrase.dependents.some(
    (dependent) =>
      dependent.focusParticles.some(({ key }) => key === 'ほう') || getHeadLexeme(dependent).tl === 'alin',
  );
  return (
    hasChoice ||
    clauseArguments.some(({ role }) => role === 'より') ||
    subordinates.some(({ link }) => link?.template.startsWith('kaysa'))
  );
}

function translateAdjective(clause: Clause): string {
  const { phrase, lexemes, predicate, context, adverbs } = clause;
  const isCompound = phrase.words.length > 1 && lexemes[0] === getHeadLexeme(phrase);
  const adjective = isCompound
    ? generateNounPhrase({ ...phrase, dependents: [] }, context).text
    : lexemes[0].tl;
  const text = applyDegrees(adverbs, adjective);
  if (predicate.features.includes('excessive')) return applyDegree('masyadong {}', text);
  return isComparative(clause) && !/\bmas |pinaka/.test(text) ? `mas ${text}` : text;
}

function translateNoun(
  { phrase, context }: Clause,
  nounPhrase: NounPhrase,
  subject: Argument | undefined,
): string {
  if (phrase.marker) return applyMarker(phrase.marker, nounPhrase, context);
  const { pronoun, isPersonalName, head } = nounPhrase;
  const isPlace = pronoun?.sa === pronoun?.ang && pronoun !== undefined;
  if (isPlace && subject && head.tl !== 'kailan') return createLocativePredicate(nounPhrase.text);
  const isNaming = subject !== undefined && /pangalan/.test(subject.nounPhrase.text);
  // 私のです: a possessive without its noun.
  const [owner] = phrase.dependents.filter((dependent) => dependent.marker?.particle === 'の');
  if (
    owner &&
    getHeadWord(phrase).lastToken.key === 'もの' &&
    getHeadLexeme(owner).semanticClass === 'person' &&
    phrase.dependents.filter((dependent) => dependent.isAdnominal).length === 1
  ) {
    return markNounPhrase(generateNounPhrase(owner, context), 'sa');
  }
  return markNounPhrase(nounPhrase, isPersonalName && !isNaming ? 'ang' : null);
}

/** Splits a predicate of several words after the one that takes the clitics: "masakit | ang ulo". */
function splitPredicate(text: string, isLinked: boolean): [Head, string] {
  const [, first = text, rest = ''] = /^((?:\S+ )?\S+) ((?:ang|ng|sa) .*)$/.exec(text) ?? [];
  const isSplit = !isLinked && rest !== '';
  return [{ text: isSplit ? first : text, attachment: isLinked ? 'linked' : 'host' }, isSplit ? rest : ''];
}

/** Plans a clause whose predicate is an adjective or a noun. */
export function planNonverbalClause(clause: Clause): [ClausePlan, Argument[]] {
  const { phrase, predicate, context, options } = clause;
  const subject = findArgument(clause, SUBJECT);
  const isNoun = phrase.category !== 'verb' && phrase.category !== 'adjective';
  const nounPhrase = isNoun ? generateNounPhrase(phrase, context) : null;
  const text = nounPhrase
    ? applyDegrees(clause.adverbs, translateNoun(clause, nounPhrase, subject))
    : translateAdjective(clause);
  const { isNegative } = predicate.layers[0];
  // A negated "hindi masarap" is "masarap" no more than 不味くない is 美味しい, so both words stay.
  const heads = [...listAuxiliaryHeads(clause), ...(isNegative ? [createNegator(clause, 0)] : [])];
  if (predicate.layers[1]?.modal?.aspect === 'infinitive' && !text.startsWith('naka'))
    heads.push({ text: 'maging', attachment: 'host' });
  const isNegativeWord = /^hindi \S+$/.test(text);
  if (isNegativeWord) heads.push({ text: 'hindi', attachment: 'host' });
  const [head, tail] = splitPredicate(
    isNegativeWord ? text.slice('hindi '.length) : text,
    clause.infinitive !== '',
  );
  const plan: ClausePlan = { heads: [...heads, head], clitics: [], body: [tail] };

  const object = findArgument(clause, OBJECT);
  if (subject) {
    const isOwner = tail.startsWith('ang ') || hasGenitiveAuxiliary(clause);
    const isLongPredicate =
      countWords(text) > 2 &&
      isNoun &&
      heads.length === 0 &&
      !nounPhrase?.isQuestion &&
      !subject.isGap &&
      !subject.nounPhrase.isClause &&
      options.position !== 'relative';
    const isIdentifying =
      nounPhrase?.isDefinite &&
      !subject.isTopic &&
      !subject.isImplied &&
      heads.length === 0 &&
      !nounPhrase.isQuestion &&
      !subject.isGap &&
      getClitic(subject.nounPhrase, 'ang') !== null;
    if (isOwner && tail)
      plan.body = [subject.isGap ? tail : `${tail} ${markNounPhrase(subject.nounPhrase, 'ng')}`];
    else if (isIdentifying && nounPhrase) {
      plan.heads = [{ text: subject.nounPhrase.text, attachment: 'host' }];
      plan.body = [markNounPhrase(nounPhrase, 'ang')];
    } else if (isLongPredicate || isFrontedSubject(clause, subject))
      plan.frontedSubject = markNounPhrase(subject.nounPhrase, 'ang');
    else
      addCoreArgument(
        plan,
        subject,
        isOwner || (text.startsWith('napaka') && !isNoun && !isNegative) ? 'ng' : 'ang',
      );
  }
  const hasObject = object !== undefined && !object.nounPhrase.isClause;
  if (hasObject && !object.isGap)
    plan.body.push(
      applyTemplate(clause.lexemes[0].roles?.[OBJECT] ?? (subject ? '{sa}' : '{ang}'), object.nounPhrase),
    );
  return [
    plan,
    clause.arguments.filter((argument) => argument !== subject && !(hasObject && argument === object)),
  ];
}
