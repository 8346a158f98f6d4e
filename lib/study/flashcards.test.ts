import { addMinutes } from 'date-fns/addMinutes';

import { createEntry, createSense } from '@/test/fixtures/sample-entries';
import {
  createLearner,
  createSampleDictionary,
  getSampleEntry,
  NOON,
  type Learner,
} from '@/test/fixtures/study';

import { advanceQueue, countDueCards, loadDeckStatus, loadFlashcardRound } from './flashcards';
import type { Grade } from './scheduler';

const BAHAY = getSampleEntry('báhay');
const TOMORROW_MORNING = new Date(2027, 0, 11, 7);

let learner: Learner;
beforeEach(async () => {
  learner = await createLearner();
});

function recordGrade(grade: Grade, entry = BAHAY, now = NOON) {
  return learner.recordAnswer(entry, { game: 'flashcards', grade }, now);
}

async function finishRound(now = NOON) {
  for (const { entry } of (await loadFlashcardRound(learner.getContext('all', now)))!)
    await recordGrade('good', entry, now);
}

it('starts with the 10 most frequent words', async () => {
  const context = learner.getContext();
  const cards = await loadFlashcardRound(context);
  expect(cards!.map(({ entry }) => entry)).toEqual(await context.dictionary.getStudyEntries({ limit: 10 }));
});

it('does not start two synonyms on the same day', async () => {
  await learner.addUserWord('kapehan', 'カフェ');
  await learner.addUserWord('kapihan', 'カフェ');
  const cards = await loadFlashcardRound(learner.getContext());
  expect(cards!.filter(({ entry }) => entry.senses[0].ja === 'カフェ')).toHaveLength(1);
});

it('shares the limit of 10 new cards a day between sources', async () => {
  await finishRound();
  await learner.addUserWord('kapehan', 'カフェ');
  expect(await loadFlashcardRound(learner.getContext('mine'))).toEqual([]);
});

it('offers cards finished at 23:50 at 07:00 the next day, before the new ones', async () => {
  await finishRound(new Date(2027, 0, 10, 23, 50));
  const cards = await loadFlashcardRound(learner.getContext('all', TOMORROW_MORNING));
  expect(cards!.map(({ state }) => state !== null)).toEqual([
    ...Array(10).fill(true),
    ...Array(10).fill(false),
  ]);
});

it.each([
  ['good', 719, 0],
  ['good', 720, 1],
  ['hard', 9, 0],
  ['hard', 10, 1],
] as const)(
  'a card graded %s at noon, %d minutes later, makes the due count %d',
  async (grade, minutes, expected) => {
    await recordGrade(grade);
    expect(await countDueCards(learner.getContext('all', addMinutes(NOON, minutes)))).toBe(expected);
  },
);

it('counts only the due cards of the source', async () => {
  await recordGrade('good');
  await recordGrade('good', getSampleEntry('ospitál'));
  expect(await countDueCards(learner.getContext('home', TOMORROW_MORNING))).toBe(1);
});

it('does not count a card whose entry is gone', async () => {
  await recordGrade('good', { ...BAHAY, id: 'removed' });
  expect(await countDueCards(learner.getContext('all', TOMORROW_MORNING))).toBe(0);
});

it('splits a backlog into rounds of 50 without new cards', async () => {
  const entries = Array.from({ length: 60 }, (_, index) =>
    createEntry(`salita${index}`, createSense('語', 'ご')),
  );
  learner = await createLearner(await createSampleDictionary(entries));
  for (const entry of entries.slice(0, 55)) await recordGrade('good', entry);
  const cards = await loadFlashcardRound(learner.getContext('all', TOMORROW_MORNING));
  expect(cards!.map(({ state }) => state?.reps)).toEqual(Array(50).fill(1));
});

it('reports when the next card is due', async () => {
  await finishRound();
  expect(await loadDeckStatus(learner.getContext())).toEqual({
    availableCount: 0,
    nextDueTime: new Date(2027, 0, 11),
  });
});

it('has no round for an empty source', async () => {
  expect(await loadFlashcardRound(learner.getContext('favourites'))).toBeNull();
});

it('returns an Again card later in the same round', async () => {
  const queue = (await loadFlashcardRound(learner.getContext()))!;
  expect(advanceQueue(queue, 'again', NOON)[4]).toMatchObject({
    entry: queue[0]!.entry,
    state: { lapses: 1 },
  });
});
