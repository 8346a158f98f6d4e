// Pronouns whose translation depends on the sentence.
// siya has no gender, and is 彼女 only where the sentence itself shows that it is a woman.
import { getHeadLexeme, getPerson, getPronoun, getSubject, hasClass } from '../analysis/features';
import type { Lexeme } from '../analysis/lexemes';
import type { Clause, NounPhrase } from '../analysis/tree';
import type { Pronoun } from '../grammar/pronouns';
import { createWordSet, type Notation } from '../grammar/table';
import type { Context } from './context';

const FEMALE_WORDS = createWordSet(
  'babae dalaga nanay ina mama inay ate lola tita tiya misis ginang binibini nobya ninang biyuda madre reyna buntis manganak mabuntis magbuntis magpasuso',
);

function isFemale(lexeme: Lexeme | undefined): boolean {
  const headword = lexeme?.entry.tl ?? '';
  return FEMALE_WORDS.has(headword) || headword.endsWith(' babae');
}

function isSiya(phrase: NounPhrase | undefined): boolean {
  const pronoun = getPronoun(phrase);
  return pronoun?.person === 3 && !pronoun.member;
}

/** Whether `clause` says that siya is a woman, or names a woman as the only person that a later siya can be. */
export function identifiesWoman(clause: Clause): boolean {
  const { predicate } = clause;
  const subject = getSubject(clause);
  const predicatePhrase = predicate.type === 'nominal' ? predicate.phrase : undefined;
  if (isSiya(subject))
    return isFemale('lexeme' in predicate ? predicate.lexeme : getHeadLexeme(predicatePhrase));
  if (isSiya(predicatePhrase)) return isFemale(getHeadLexeme(subject));
  const others = clause.dependents
    .flatMap((dependent) => ('phrase' in dependent ? [dependent.phrase] : []))
    .filter((phrase) => hasClass(phrase, 'person') && getPerson(phrase) === 3);
  const [person] = others;
  const isSiyasRelative = person?.modifiers.some(
    (modifier) => 'phrase' in modifier && isSiya(modifier.phrase),
  );
  const isWoman =
    person?.head.type === 'name' ? person.head.isFemale === true : isFemale(getHeadLexeme(person));
  return others.length === 1 && isWoman && !isSiyasRelative;
}

export function translatePronoun(pronoun: Pronoun, context: Context): Notation {
  // ito that repeats the object of the clause before points at nothing nearby.
  const hasAntecedent = context.precedingFrame?.complements.some(({ phrase }) => phrase.head.type === 'word');
  if (pronoun.ja === 'これ' && (hasAntecedent || (context.precedingFrame && context.hasThingTopic)))
    return 'それ';
  return context.refersToWoman && pronoun.person === 3 && !pronoun.member ? '彼女=かのじょ' : pronoun.ja;
}
