import { addMinutes } from 'date-fns/addMinutes';

import { createLearner, getSampleEntry, NOON, type Learner } from '@/test/fixtures/study';

import { loadMatchRound } from './match';
import { loadQuizRound } from './quiz';
import { listRetryQuestions } from './rounds';
import { parseStudySource } from './sources';
import { openWordPool } from './word-pool';
import { listCandidates } from './word-selection';

const DISTINCT_IDS = ['báhay', 'ospitál', 'súsì', 'tinápay'];
const SYNONYM_IDS = ['báhay', 'tahánan', 'súsì', 'tinápay'];

let learner: Learner;
beforeEach(async () => {
  learner = await createLearner();
});

async function loadFavouritesQuiz(entryIds: string[]) {
  await learner.addFavourites(entryIds);
  return loadQuizRound(learner.getContext('favourites'));
}

describe('a favourites quiz', () => {
  it('needs 4 favourites', async () => {
    expect(await loadFavouritesQuiz(DISTINCT_IDS.slice(1))).toBeNull();
  });

  it('does not count a vulgar favourite', async () => {
    expect(await loadFavouritesQuiz([...DISTINCT_IDS.slice(1), 'gágo'])).toBeNull();
  });

  it('takes its distractors from the favourites', async () => {
    const questions = await loadFavouritesQuiz(DISTINCT_IDS);
    expect(new Set(questions!.flatMap(({ options }) => options.map(({ id }) => id)))).toEqual(
      new Set(DISTINCT_IDS),
    );
  });

  it('replaces a synonym with a dictionary word', async () => {
    for (const { options } of (await loadFavouritesQuiz(SYNONYM_IDS))!) {
      expect(new Set(options.map(({ senses }) => senses[0].ja)).size).toBe(4);
    }
  });
});

it('a retry asks each mistaken word once', async () => {
  const questions = (await loadFavouritesQuiz(DISTINCT_IDS))!;
  const answers = questions.map(({ entry }) => ({ entry, isCorrect: entry.id !== 'báhay' }));
  expect(listRetryQuestions(questions, answers).map(({ entry }) => entry.id)).toEqual(['báhay']);
});

it('a missed word returns in the next round', async () => {
  const entry = getSampleEntry('íbon');
  await learner.recordAnswer(entry, { answer: { entry, isCorrect: false } });
  expect((await loadQuizRound(learner.getContext()))!.map((question) => question.entry.id)).toContain('íbon');
});

it('a missed word returns although older mistakes are outside the source', async () => {
  const missedEntries = ['íbon', 'ospitál', 'súsì', 'tinápay', 'báhay'].map(getSampleEntry);
  for (const [index, entry] of missedEntries.entries()) {
    await learner.recordAnswer(entry, { answer: { entry, isCorrect: false } }, addMinutes(NOON, index));
  }
  const context = learner.getContext('home');
  const [firstCandidate] = await listCandidates(context, await openWordPool(context), 'quiz');
  expect(firstCandidate!.id).toBe('báhay');
});

it('a source whose words were all answered can be played again', async () => {
  for (const id of DISTINCT_IDS) await learner.recordAnswer(getSampleEntry(id));
  expect(await loadFavouritesQuiz(DISTINCT_IDS)).toHaveLength(10);
});

describe('Match Pairs', () => {
  it('has fewer pairs for a small source, and only one of two synonyms', async () => {
    await learner.addFavourites(SYNONYM_IDS);
    const round = await loadMatchRound(learner.getContext('favourites'));
    expect(round!.columns.ja.map(({ senses }) => senses[0].ja).sort()).toEqual(['パン', '家', '鍵']);
  });

  it('has no round when the only words are synonyms', async () => {
    expect(await loadMatchRound(learner.getContext('home'))).toBeNull();
  });
});

it.each([
  ['mine', 'mine'],
  ['food', 'food'],
  ['constructor', 'all'],
  [undefined, 'all'],
])('the source parameter %s means %s', (parameter, expected) => {
  expect(parseStudySource(parameter)).toBe(expected);
});
