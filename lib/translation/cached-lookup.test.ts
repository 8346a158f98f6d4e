import { createCachedLookup } from './cached-lookup';

function createLookup(readings) {
  const findReadings = jest.fn(
    async (keys) => new Map(keys.filter((key) => key in readings).map((key) => [key, readings[key]])),
  );
  return { findReadings, findCachedReadings: createCachedLookup(findReadings) };
}

it('returns cached and new values together', async () => {
  const { findCachedReadings } = createLookup({ 薬: 'くすり', 熱: 'ねつ' });
  await findCachedReadings(['薬']);
  expect(Object.fromEntries(await findCachedReadings(['薬', '熱', '咳']))).toEqual({
    薬: 'くすり',
    熱: 'ねつ',
  });
});

it('reads a key with a value only once', async () => {
  const { findReadings, findCachedReadings } = createLookup({ 薬: 'くすり', 熱: 'ねつ' });
  await findCachedReadings(['薬', '薬']);
  await findCachedReadings(['薬', '熱']);
  expect(findReadings.mock.calls).toEqual([[['薬']], [['熱']]]);
});

it('does not keep a key that has no value', async () => {
  const { findReadings, findCachedReadings } = createLookup({});
  await findCachedReadings(['山田花子']);
  await findCachedReadings(['山田花子']);
  expect(findReadings).toHaveBeenLastCalledWith(['山田花子']);
});

it('returns every value of a call that exceeds the capacity', async () => {
  const keys = Array.from({ length: 20000 }, (_, index) => String(index));
  const { findCachedReadings } = createLookup(Object.fromEntries(keys.map((key) => [key, key])));
  expect((await findCachedReadings(keys)).size).toBe(keys.length);
});
