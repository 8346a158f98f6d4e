import type { Context } from '../context';
import type { Link } from '../grammar/links';
import { hasFlag, type Lexeme } from '../lexicon';
import { hasClass, isPseudoVerb } from '../semantics';
import { getHeadLexeme, hasArgument, type Phrase } from '../tree';
import { isBareAdjective } from './nominalization';
import type { NounModifiers } from './noun-modifiers';
import { fillTemplate } from './text';

function isPlainAction(clause: Phrase): boolean {
  const { predicate, dependents } = clause;
  const lexeme = getHeadLexeme(clause);
  const isSimple = !hasArgument(clause, 'が') && dependents.every((dependent) => !dependent.predicate);
  const isPlain =
    predicate?.layers.length === 1 && !predicate.layers[0].isNegative && predicate.features.length === 0;
  return lexeme.verb !== undefined && !isPseudoVerb(lexeme) && isSimple && isPlain;
}

/** 寝る前の薬: a conjunction and の. */
function generateLinkedClause(clause: Phrase, { aspect, host, template }: Link, context: Context): string {
  const form = aspect === 'inherited' ? undefined : aspect;
  const text = context.generateClause(clause, context, {
    position: 'subordinate',
    form,
    host,
    impliedSubject: null,
  });
  return fillTemplate(template, text).replace(/,$/, '');
}

/** Adds a clause or an adjective that modifies `noun`, whose translation is `head`. */
export function addRelativeClause(
  modifiers: NounModifiers,
  clause: Phrase,
  noun: Phrase,
  head: Lexeme,
  context: Context,
): void {
  if (clause.link) {
    modifiers.complements.push(generateLinkedClause(clause, clause.link, context));
    return;
  }
  // 引っ越した日 is "araw ng paglipat".
  if (hasClass(head, 'time') && !hasFlag(head, 'purpose') && isPlainAction(clause)) {
    const gerund = context.generateClause(clause, context, {
      position: 'subordinate',
      form: 'gerund',
      impliedSubject: null,
    });
    modifiers.complements.unshift(`ng ${gerund}`);
    return;
  }
  const text = context.generateClause(clause, context, {
    position: 'relative',
    antecedent: head,
    antecedentPhrase: noun,
  });
  if (isBareAdjective(clause)) {
    modifiers.adjectives.push(text);
    return;
  }
  modifiers.relatives.unshift(text);
  modifiers.isDefinite ||= clause.predicate?.layers[0].isPast ?? false;
}
