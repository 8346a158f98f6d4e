import { MODALS } from '../grammar/modals';
import { createCollocationKey, hasFlag, type Lexeme, type Lexicon } from '../lexicon';
import { getHeadLexeme, getHeadWord, getParticle, type Phrase } from '../tree';

/** The translation of a predicate, after its arguments have selected the sense. */
export interface PredicateSense {
  lexemes: [Lexeme, ...Lexeme[]];
  /** The argument that the translation includes (雨 of 雨が降る), or translates as `lexemes[0].noun`. */
  partner: Phrase | null;
  isAbsorbed: boolean;
  /** Whether the sense stands for できる: 運転ができる is "can drive". */
  isPotential: boolean;
}

interface Candidate {
  key: string;
  argument: Phrase;
  /** Whether the key names the noun itself, as opposed to its class. */
  isLexical: boolean;
}

const LIGHT_VERBS = ['する', 'できる', '行う', 'やる'];

function listParticles(argument: Phrase, head: Phrase): string[] {
  const particle = getParticle(argument);
  if (particle === 'の') return head.isAdnominal ? ['が'] : [];
  if (particle === 'へ') return ['へ', 'に'];
  // The object takes が with a passive, a potential or たい.
  const isDerived =
    head.predicate?.features.some((feature) => feature === 'passive' || feature === 'potential') ||
    head.predicate?.layers.length !== 1;
  const isPerson = getHeadLexeme(argument).semanticClass === 'person';
  const isUnmarked = particle === '' || particle === '、';
  if (isUnmarked || (particle === 'が' && isDerived)) return isPerson ? ['が'] : ['が', 'を'];
  return [particle];
}

function listCandidates(head: Phrase): Candidate[] {
  const { lemma, lastToken } = getHeadWord(head);
  const predicates =
    lemma === 'ない'
      ? ['ない', 'ある']
      : [...new Set([lemma, lastToken.lemma === lemma ? lastToken.key : lemma])];
  const lexicalCandidates: Candidate[] = [];
  const classCandidates: Candidate[] = [];
  for (const clause of head.dependents.filter(
    ({ link }) => link?.type === 'quotation' || link?.type === 'question',
  )) {
    const particle = clause.link?.type === 'question' ? 'か' : 'と';
    classCandidates.push(
      ...predicates.map((predicate) => ({
        key: createCollocationKey('@clause', particle, predicate),
        argument: clause,
        isLexical: false,
      })),
    );
  }
  for (const argument of [...head.dependents].reverse().filter((dependent) => !dependent.predicate)) {
    const { semanticClass, kind } = getHeadLexeme(argument);
    const noun = argument.words.map((word) => word.lemma).join('');
    for (const particle of listParticles(argument, head)) {
      const listKeys = (name: string): string[] =>
        predicates.map((predicate) => createCollocationKey(name, particle, predicate));
      const lightVerbKeys =
        LIGHT_VERBS.includes(lastToken.key) &&
        lemma.length <= 3 &&
        particle === (lastToken.key === 'できる' ? 'が' : 'を')
          ? [`${noun}する`, `${noun}をする`]
          : [];
      lexicalCandidates.push(
        ...[...listKeys(noun), ...listKeys(noun.replace(/^[おご]/, '')), ...lightVerbKeys].map((key) => ({
          key,
          argument,
          isLexical: true,
        })),
      );
      // The last word of a compound selects the verb, but is not absorbed by it.
      const classKeys = [getHeadWord(argument).lemma, `@${kind}`, `@${semanticClass}`].flatMap(listKeys);
      classCandidates.push(...classKeys.map((key) => ({ key, argument, isLexical: false })));
    }
  }
  return [...lexicalCandidates, ...classCandidates];
}

/** Returns every lexicon key that `selectSense` may look up for `phrases`. */
export function listCollocationKeys(phrases: Phrase[]): string[] {
  return phrases
    .filter((phrase) => phrase.predicate)
    .flatMap((phrase) => listCandidates(phrase).map(({ key }) => key));
}

function fitsCandidate(lexeme: Lexeme, { key, argument, isLexical }: Candidate, head: Phrase): boolean {
  const isNegative = head.predicate?.layers[0].isNegative ?? false;
  if (lexeme.kind !== 'verb' && lexeme.kind !== 'adjective') return false;
  if (hasFlag(lexeme, 'negative') && !isNegative) return false;
  if (key.startsWith('@') || hasFlag(lexeme, 'keep')) return true;
  // A translation that includes the noun has no place for the noun's modifiers.
  const isCounted = head.dependents.some(
    (dependent) =>
      getHeadWord(dependent).lastToken.pos === '名詞,数' &&
      getHeadLexeme(dependent).noun !== undefined &&
      !dependent.marker,
  );
  return (
    isLexical &&
    !isCounted &&
    getHeadLexeme(argument).kind !== 'pronoun' &&
    argument.dependents.length === 0 &&
    argument.annotation.length === 0
  );
}

/** `isOrder` says that the clause inherits the mood of a request or a command. */
export function selectSense(head: Phrase, collocations: Lexicon, isOrder = false): PredicateSense {
  const word = getHeadWord(head);
  const isNegative = head.predicate?.layers[0].isNegative ?? false;
  for (const candidate of listCandidates(head)) {
    const fitting = (collocations.get(candidate.key) ?? []).filter((lexeme) =>
      fitsCandidate(lexeme, candidate, head),
    );
    const [first] = fitting;
    if (!first) continue;
    const keepsNoun = hasFlag(first, 'keep');
    const isAbsorbed = !keepsNoun && !candidate.key.startsWith('@');
    const others = fitting.slice(1).filter((lexeme) => hasFlag(lexeme, 'keep') === keepsNoun);
    // A pair lists one voice, and the verb's own row may have the other.
    const otherVoices =
      keepsNoun && !first.isCurated
        ? word.lexemes.filter(({ verb }) => verb && verb.root === first.verb?.root && verb.pivot === 'を')
        : [];
    const isPotential = word.lastToken.key === 'できる' && candidate.key.endsWith('する');
    return {
      lexemes: [first, ...others, ...otherVoices],
      partner: candidate.isLexical ? candidate.argument : null,
      isAbsorbed,
      isPotential,
    };
  }
  const negatives = isNegative
    ? word.lexemes.filter((lexeme) => hasFlag(lexeme, 'negative') && lexeme.kind !== 'adverb')
    : [];
  const available =
    negatives.length > 0 ? negatives : word.lexemes.filter((lexeme) => !hasFlag(lexeme, 'negative'));
  const isDeliberate =
    isOrder ||
    (head.predicate !== null &&
      (head.predicate.mood !== 'statement' || head.predicate.layers[1]?.modal === MODALS.attempt));
  const suited = available.filter((lexeme) => hasFlag(lexeme, 'imperative') === isDeliberate);
  const [first = word.lexemes[0], ...others] = suited.length > 0 ? suited : available;
  return { lexemes: [first, ...others], partner: null, isAbsorbed: false, isPotential: false };
}
