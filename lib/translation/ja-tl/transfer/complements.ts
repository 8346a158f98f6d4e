import type { Context, NounPhrase } from '../context';
import { isFactual } from '../generation/nominalization';
import { fillTemplate } from '../generation/text';
import { LINKS } from '../grammar/links';
import { hasFlag, type Lexeme } from '../lexicon';
import { isExistential, isPseudoVerb } from '../semantics';
import { findNominalizedClause, hasArgument, hasParticle, type Phrase } from '../tree';
import type { Argument } from './clause-model';
import { OBJECT } from './role-map';

/** A quoted statement or an indirect question is the object of its verb, and shares that verb's subject. */
export function createComplement(
  complement: Phrase,
  matrixSubject: NounPhrase | null,
  context: Context,
  wisher: NounPhrase | undefined,
): Argument {
  const isQuestion = complement.link?.type === 'question' || complement.predicate?.isQuestion === true;
  // Advice and permission concern the listener, not the one who gives them.
  const concernsListener = complement.predicate?.layers.some(
    ({ modal }) => modal?.impliedSubject === 'reversed',
  );
  const impliedSubject =
    complement.predicate?.mood === 'statement' && !concernsListener ? matrixSubject : null;
  const clauseText = context.generateClause(complement, context, {
    position: 'subordinate',
    isEmbeddedQuestion: isQuestion,
    impliedSubject,
    wisher,
  });
  const text = fillTemplate(
    (isQuestion ? LINKS.question : (complement.link ?? LINKS.quotation)).template,
    clauseText,
  );
  const nounPhrase: NounPhrase = {
    text,
    head: { kind: 'noun', tl: text },
    isClause: true,
    isDefinite: true,
    isPersonalName: false,
    isQuestion: false,
  };
  return { role: OBJECT, marker: null, nounPhrase, isTopic: false };
}

/** 泳ぐのが好き and 理解するのは難しい take an infinitive: gustong lumangoy, mahirap intindihin. */
export function findInfinitivePhrase(nominals: Phrase[], lexeme: Lexeme): Phrase | undefined {
  const takesInfinitive = lexeme.kind === 'adjective' || isPseudoVerb(lexeme) || hasFlag(lexeme, 'purpose');
  if (!takesInfinitive || isExistential([lexeme])) return undefined;
  return nominals.find((phrase) => {
    const clause = findNominalizedClause(phrase);
    return (
      clause !== undefined &&
      !isFactual(clause) &&
      !hasArgument(clause, 'の') &&
      phrase.dependents.length === 1 &&
      hasParticle(phrase, '', 'が', 'を', 'に')
    );
  });
}

export function generateInfinitive(phrase: Phrase | undefined, context: Context): string {
  const clause = phrase && findNominalizedClause(phrase);
  return clause
    ? context.generateClause(clause, context, {
        position: 'subordinate',
        form: 'infinitive',
        impliedSubject: null,
      })
    : '';
}
