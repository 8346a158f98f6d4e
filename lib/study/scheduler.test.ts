import fc from 'fast-check';

import { NOON } from '@/test/fixtures/study';

import { getDueTime, getNextInterval, gradeCard, GRADES, roundInterval, type CardState } from './scheduler';

const MINUTE = 1 / 1440;
const REVIEW_CARD: CardState = { ease: 2.5, intervalDays: 4, dueAt: NOON.toISOString(), reps: 2, lapses: 0 };

describe('gradeCard', () => {
  it.each([
    ['again', MINUTE],
    ['hard', 10 * MINUTE],
    ['good', 1],
    ['easy', 3.25],
  ] as const)('gives a new card graded %s an interval of %d days', (grade, expected) => {
    expect(gradeCard(null, grade, NOON).intervalDays).toBeCloseTo(expected, 6);
  });

  it.each([
    ['again', { intervalDays: MINUTE, ease: 2.3, lapses: 1 }],
    ['hard', { intervalDays: 4.8, ease: 2.35, lapses: 0 }],
    ['good', { intervalDays: 10, ease: 2.5, lapses: 0 }],
    ['easy', { intervalDays: 13, ease: 2.65, lapses: 0 }],
  ] as const)(
    'reschedules a review card graded %s with the ease from before the grade',
    (grade, expected) => {
      expect(gradeCard(REVIEW_CARD, grade, NOON)).toMatchObject(expected);
    },
  );

  it('sets dueAt one day later for a first Good', () => {
    expect(new Date(gradeCard(null, 'good', NOON).dueAt)).toEqual(new Date(2027, 0, 11, 12));
  });

  it('restarts a lapsed card at one day', () => {
    expect(getNextInterval(gradeCard(REVIEW_CARD, 'again', NOON), 'good')).toBe(1);
  });

  it('caps the interval at 3,650 days', () => {
    expect(getNextInterval({ ...REVIEW_CARD, intervalDays: 3000 }, 'easy')).toBe(3650);
  });
});

describe('after any sequence of grades', () => {
  function assertEveryStep(checkCard: (card: CardState, gradedAt: Date) => void) {
    const property = fc.property(
      fc.array(fc.constantFrom(...GRADES), { maxLength: 200, size: 'max' }),
      (grades) => {
        let card: CardState | null = null;
        for (const grade of grades) {
          const now: Date = card ? new Date(card.dueAt) : NOON;
          card = gradeCard(card, grade, now);
          checkCard(card, now);
        }
      },
    );
    fc.assert(property, { seed: 6, numRuns: 50 });
  }

  it('the ease is at least 1.3', () => {
    assertEveryStep((card) => expect(card.ease).toBeGreaterThanOrEqual(1.3));
  });

  it('the card is due at a valid time in the future', () => {
    assertEveryStep((card, gradedAt) =>
      expect(getDueTime(card).getTime()).toBeGreaterThan(gradedAt.getTime()),
    );
  });
});

it.each([
  [MINUTE, { unit: 'minutes', count: 1 }],
  [4.8, { unit: 'days', count: 5 }],
  [120, { unit: 'months', count: 4 }],
  [550, { unit: 'years', count: 1.5 }],
])('roundInterval expresses %d days as %o', (intervalDays, expected) => {
  expect(roundInterval(intervalDays)).toEqual(expected);
});
