import { createCollocationKey } from '../lexicon';
import { isAnimatePhrase, isPerson } from '../semantics';
import {
  findSuffix,
  getHeadWord,
  getParticle,
  hasParticle,
  isComplement,
  isPlainTopic,
  type Phrase,
  type Word,
} from '../tree';

export interface Candidate {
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

  const isUnmarked = particle === '' || particle === '、';
  if (isUnmarked || (particle === 'が' && isDerived)) return isPerson(argument) ? ['が'] : ['が', 'を'];
  return [particle];
}

/** Returns the spellings under which the predicate of `head` may be listed. 食欲がない is also 食欲がある, negated. */
function listPredicateNames(head: Phrase): string[] {
  const { lemma, lastToken } = getHeadWord(head);
  if (lemma === 'ない') return ['ない', 'ある'];
  if (lemma === 'する' && head.predicate?.features.includes('causative')) return ['させる', 'する'];
  return [...new Set([lemma, lastToken.lemma === lemma ? lastToken.key : lemma])];
}

/** 勉強をする and 運転ができる are the verbs 勉強する and 運転する. */
function listLightVerbKeys(noun: string, particle: string, { lemma, lastToken }: Word): string[] {
  const isLightVerb = lemma === lastToken.lemma && LIGHT_VERBS.includes(lastToken.key);
  return isLightVerb && particle === (lastToken.key === 'できる' ? 'が' : 'を')
    ? [`${noun}する`, `${noun}をする`]
    : [];
}

function listArgumentCandidates(argument: Phrase, head: Phrase): Candidate[] {
  const listKeys = (names: string[], particle: string): string[] =>
    [...new Set(names)].flatMap((name) =>
      listPredicateNames(head).map((predicate) => createCollocationKey(name, particle, predicate)),
    );
  if (argument.link?.isGoal) {
    const createCandidate = (key: string): Candidate => ({ key, argument, isLexical: !key.startsWith('@') });
    return listKeys([getHeadWord(argument).surface, '@clause'], 'に').map(createCandidate);
  }
  if (argument.predicate) {
    const keys = isComplement(argument)
      ? listKeys(['@clause'], argument.link?.type === 'question' ? 'か' : 'と')
      : [];
    return keys.map((key) => ({ key, argument, isLexical: false }));
  }
  const noun = argument.words.map((word) => word.lemma).join('');
  // A suffix (6時間以上) leaves the class to the word before it.
  const lastWord = getHeadWord(argument);
  const { semanticClass, kind } = (
    findSuffix(lastWord) && !findSuffix(lastWord)?.semanticClass ? argument.words[0] : lastWord
  ).lexemes[0];
  // は also stands for に: 風呂は入る.
  const topicKeys =
    (isPlainTopic(argument) || (hasParticle(argument, '', '、') && kind === 'noun')) &&
    !isAnimatePhrase(argument)
      ? listKeys([noun, noun.replace(/^[おご]/, '')], 'に')
      : [];
  const candidates = listParticles(argument, head).flatMap((particle) => {
    const lexicalKeys = [
      ...listKeys([noun, noun.replace(/^[おご]/, '')], particle),
      ...listLightVerbKeys(noun, particle, getHeadWord(head)),
    ];
    // The last word of a compound selects the verb, but is not absorbed by it.
    const classKeys = listKeys([lastWord.lemma, `@${kind}`, `@${semanticClass ?? kind}`], particle);
    return [
      ...lexicalKeys.map((key) => ({ key, argument, isLexical: true })),
      ...classKeys.map((key) => ({ key, argument, isLexical: false })),
    ];
  });
  return [...candidates, ...topicKeys.map((key) => ({ key, argument, isLexical: true }))];
}

/** 横になる and よく読む are listed as they are written, wherever the adverb stands in its clause. */
function listAdverbCandidates(head: Phrase): Candidate[] {
  return head.dependents
    .filter(({ category, words }) => category === 'adverb' && words.length === 1)
    .map((argument) => ({
      key: getHeadWord(argument).surface + getHeadWord(head).lemma,
      argument,
      isLexical: true,
    }));
}

function createCandidates(head: Phrase): Candidate[] {
  const candidates = [...head.dependents]
    .reverse()
    .flatMap((argument) => listArgumentCandidates(argument, head));
  return [
    ...candidates.filter(({ isLexical }) => isLexical),
    ...candidates.filter(({ isLexical }) => !isLexical),
    ...listAdverbCandidates(head),
  ];
}

/** A tree is not mutated after analysis, and the lookup, transfer, confidence and glosses all need its candidates. */
const candidatesByHead = new WeakMap<Phrase, Candidate[]>();

/** Returns the collocations that `head` may be part of: words before classes, and the nearest argument first. */
export function listCandidates(head: Phrase): readonly Candidate[] {
  const candidates = candidatesByHead.get(head) ?? createCandidates(head);
  candidatesByHead.set(head, candidates);
  return candidates;
}

/** Returns every lexicon key that `selectSense` may look up for `phrases`. */
export function listCollocationKeys(phrases: Phrase[]): string[] {
  return phrases
    .filter((phrase) => phrase.predicate)
    .flatMap((phrase) => listCandidates(phrase).map(({ key }) => key));
}
