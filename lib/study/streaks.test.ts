import { addDays } from 'date-fns/addDays';
import fc from 'fast-check';

import { getLocalDate } from '@/lib/dates';

import { getStreaks } from './streaks';

const TWO_DAYS = ['2027-01-01', '2027-01-02'];

it.each([
  ['is zero without a met day', [], '2027-01-01', { current: 0, best: 0 }],
  ['counts today once it is met', TWO_DAYS, '2027-01-02', { current: 2, best: 2 }],
  ['counts back from yesterday while today is unmet', TWO_DAYS, '2027-01-03', { current: 2, best: 2 }],
  ['resets after a missed day and keeps the best', TWO_DAYS, '2027-01-04', { current: 0, best: 2 }],
  ['crosses a leap day', ['2028-02-28', '2028-02-29', '2028-03-01'], '2028-03-01', { current: 3, best: 3 }],
  ['survives the date going back after travel west', TWO_DAYS, '2027-01-01', { current: 1, best: 2 }],
])('the streak %s', (_, metDates, today, expected) => {
  expect(getStreaks(metDates, today)).toEqual(expected);
});

it('matches the runs of any calendar of met and missed days', () => {
  const property = fc.property(
    fc.array(fc.boolean(), { minLength: 1, maxLength: 120, size: 'max' }),
    fc.nat(800),
    (calendar, offset) => {
      const dates = calendar.map((_, index) => getLocalDate(addDays(new Date(2026, 0, 1), offset + index)));
      const marks = calendar.map(Number).join('');
      const getRunLengths = (text: string) => text.split('0').map((run) => run.length);
      expect(
        getStreaks(
          dates.filter((_, index) => calendar[index]),
          dates.at(-1)!,
        ),
      ).toEqual({
        current: getRunLengths(marks.replace(/0$/, '')).at(-1),
        best: Math.max(...getRunLengths(marks)),
      });
    },
  );
  fc.assert(property, { seed: 6 });
});
