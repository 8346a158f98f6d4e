import fc from 'fast-check';

import { openNodeDatabaseCopy } from '@/adapters/node/sqlite';
import { CATEGORY_IDS } from '@/lib/dictionary/categories';
import { createDictionary } from '@/lib/dictionary/dictionary';
import type { Entry } from '@/lib/dictionary/entry';
import { isFamilySafe } from '@/lib/dictionary/family-safe';
import type { Dictionary } from '@/lib/dictionary/types';
import { getSenseRomaji } from '@/lib/japanese/romaji';
import type { SqlDatabase } from '@/lib/services/database';
import { buildDictionaryDatabase } from '@/scripts/data/dictionary-database';
import { createLearner, NOON } from '@/test/fixtures/study';

import { loadMatchRound, type MatchRound } from './match';
import { loadQuizRound, type QuizQuestion } from './quiz';
import type { StudySource } from './sources';
import { gradeSpelling } from './spelling';

const SEED = 6;
const BUILD_TIMEOUT_MS = 180_000;
const SOURCES: StudySource[] = ['all', 'favourites', ...CATEGORY_IDS];

let connection: SqlDatabase;
let dictionary: Dictionary;
let studyEntries: Entry[];
/** Maps a Tagalog spelling to every Japanese word of every entry that is spelt so. */
const meaningsBySpelling = new Map<string, string[]>();
const rounds: { source: StudySource; questions: QuizQuestion[]; grid: MatchRound }[] = [];

/** Generates two rounds for each source. The favourites are 4 to 12 neighbours in the frequency order. */
beforeAll(async () => {
  connection = openNodeDatabaseCopy(await buildDictionaryDatabase());
  dictionary = createDictionary(connection);
  studyEntries = await dictionary.getStudyEntries({ limit: await dictionary.getEntryCount() });
  for (const { tl, senses } of studyEntries)
    meaningsBySpelling.set(tl, [...(meaningsBySpelling.get(tl) ?? []), ...senses.map(({ ja }) => ja)]);

  const sources = [
    ...SOURCES,
    ...SOURCES,
    ...Array<StudySource>(20).fill('all'),
    ...Array<StudySource>(20).fill('favourites'),
  ];
  const seeds = fc.sample(fc.noBias(fc.nat()), { seed: SEED, numRuns: sources.length });
  for (const [index, source] of sources.entries()) {
    const seed = seeds[index]!;
    const learner = await createLearner(dictionary);
    const favourites = studyEntries.slice(seed % 2000).slice(0, 4 + (seed % 9));
    await learner.addFavourites(favourites.map(({ id }) => id));
    const context = learner.getContext(source, NOON, seed);
    rounds.push({
      source,
      questions: (await loadQuizRound(context))!,
      grid: (await loadMatchRound(context))!,
    });
  }
}, BUILD_TIMEOUT_MS);

afterAll(() => connection.close());

function isTranslation(tagalogSide: Entry, japaneseSide: Entry): boolean {
  return meaningsBySpelling.get(tagalogSide.tl)!.includes(japaneseSide.senses[0].ja);
}

function listQuestions(): QuizQuestion[] {
  return rounds.flatMap(({ questions }) => questions);
}

describe('every quiz', () => {
  it('has 10 questions of 4 options', () => {
    for (const { questions } of rounds)
      expect(questions.map(({ options }) => options.length)).toEqual(Array(10).fill(4));
  });

  it('has exactly one right option in either direction', () => {
    for (const { entry, options } of listQuestions()) {
      expect(
        options.filter((option) => isTranslation(entry, option) || isTranslation(option, entry)),
      ).toEqual([entry]);
    }
  });

  it('never asks a word twice in a row', () => {
    for (const { questions } of rounds) {
      expect(questions.filter(({ entry }, index) => entry.id === questions[index - 1]?.entry.id)).toEqual([]);
    }
  });

  it('shows only family-safe words', () => {
    expect(
      listQuestions().flatMap(({ options }) => options.filter((option) => !isFamilySafe(option))),
    ).toEqual([]);
  });

  it('of all words has distractors of the answer’s part of speech', () => {
    const questions = rounds.filter(({ source }) => source === 'all').flatMap((round) => round.questions);
    expect(questions.filter(({ entry, options }) => options.some(({ pos }) => pos !== entry.pos))).toEqual(
      [],
    );
  });

  it('of a category asks only its words', () => {
    for (const { source, questions } of rounds.filter(
      (round) => !['all', 'favourites'].includes(round.source),
    )) {
      expect(questions.filter(({ entry }) => entry.categoryId !== source)).toEqual([]);
    }
  });
});

it('every tile of a Match Pairs grid has exactly one partner', () => {
  for (const { columns } of rounds.map(({ grid }) => grid)) {
    for (const entry of columns.tl)
      expect(columns.ja.filter((other) => isTranslation(entry, other))).toEqual([entry]);
  }
});

it('a word is not left out of a grid for being the root of another’s synonym', async () => {
  const learner = await createLearner(dictionary);
  await learner.addUserWord('gamot', '薬');
  await learner.addUserWord('ospital', '病院');
  for (const seed of [1, 2000, 4000]) {
    expect((await loadMatchRound(learner.getContext('mine', NOON, seed)))?.columns.tl).toHaveLength(2);
  }
});

it('All starts with common words', async () => {
  const questions = await loadQuizRound((await createLearner(dictionary)).getContext());
  expect(questions!.map(({ entry }) => entry.frequencyBand)).toEqual(Array(10).fill(1));
});

it('All moves on from the words that were answered correctly', async () => {
  const learner = await createLearner(dictionary);
  for (const entry of studyEntries.filter(({ frequencyBand }) => frequencyBand === 1))
    await learner.recordAnswer(entry);
  const questions = await loadQuizRound(learner.getContext());
  expect(questions!.map(({ entry }) => entry.frequencyBand)).toEqual(Array(10).fill(2));
});

it('Spelling accepts each form of a word that the app shows', () => {
  const property = fc.property(fc.noBias(fc.nat(studyEntries.length - 1)), (index) => {
    const entry = studyEntries[index]!;
    const question = { entry, synonyms: [], homographs: [], prompt: 'audio' as const, hasVoice: true };
    const [sense] = entry.senses;
    expect([
      ...[entry.tl, entry.stressedTl].filter((form) => gradeSpelling(question, 'tl', form) !== 'correct'),
      ...[sense.ja, sense.reading, getSenseRomaji(sense)].filter(
        (form) => gradeSpelling(question, 'ja', form) !== 'correct',
      ),
    ]).toEqual([]);
  });
  fc.assert(property, { seed: SEED, numRuns: 3000 });
});
