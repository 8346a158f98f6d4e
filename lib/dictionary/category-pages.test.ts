import { createSampleDictionary } from '@/test/fixtures/study';

it('the pages of a category hold its entries once, in order', async () => {
  const dictionary = await createSampleDictionary();
  const pages = await Promise.all(
    [0, 1, 2].map((offset) => dictionary.getEntriesByCategory('home', { offset, limit: 1 })),
  );
  expect(pages.map((page) => page.map(({ id }) => id))).toEqual([['báhay'], ['tahánan'], []]);
});
