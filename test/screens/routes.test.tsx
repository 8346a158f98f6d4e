// Renders the routes with React Native's own components, which the browser preview replaces.
import { configure, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/app/app-providers';
import { writeSettings } from '@/lib/storage/settings';
import { prepareUserDatabase } from '@/lib/storage/user-database';
import { createTestServices } from '@/test/fakes/services';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The library's mock lacks this hook.
jest.mock('react-native-reanimated/mock', () => ({
  ...jest.requireActual('react-native-reanimated/mock'),
  useReducedMotion: () => false,
}));

/** Babel compiles every route when the first one renders. */
jest.setTimeout(300_000);
configure({ asyncUtilTimeout: 20_000 });

let closeDatabases: () => Promise<unknown>;
afterEach(() => closeDatabases());

async function openRoute(initialUrl: string) {
  const testServices = await createTestServices();
  closeDatabases = testServices.closeDatabases;
  const userDatabase = await prepareUserDatabase(testServices.userDatabase);
  await userDatabase.runTransaction((transaction) =>
    writeSettings(transaction, { isFirstRunComplete: true }),
  );
  const wrapper = ({ children }: { children: ReactNode }) => (
    <AppProviders services={testServices.services}>{children}</AppProviders>
  );
  renderRouter('./app', { initialUrl, wrapper });
}

/** A string outside <Text> crashes a phone and is harmless in a browser. */
function listStringsOutsideText() {
  const views = screen.UNSAFE_root.findAll(
    (node) => typeof node.type === 'string' && String(node.type) !== 'Text',
  );
  return views.flatMap((view) => view.children.filter((child) => typeof child === 'string'));
}

async function expectScreenText(text: string | RegExp) {
  expect(await screen.findAllByText(text)).not.toHaveLength(0);
  expect(listStringsOutsideText()).toEqual([]);
}

it.each([
  ['/', 'Try searching'],
  ['/translate', 'More ways to translate'],
  ['/learn', 'Match Pairs'],
  ['/my-words', 'No favourites yet'],
  ['/more', 'Speech speed'],
  ['/word/new', 'Save word'],
  ['/packs', 'Language Packs'],
  ['/file', 'File Translate'],
  ['/scan', 'Pick photo'],
  ['/phrasebook', 'Pharmacy'],
  ['/phrasebook/clinic', /You say/],
  ['/categories', 'Greetings'],
  ['/categories/food', '食べる'],
  ['/games/quiz', /^1 ?\/ ?10$/],
  ['/games/flashcards', /^Show/],
  ['/games/spelling', 'Skip'],
  ['/games/match', /^0:0/],
  ['/progress', 'First Word'],
  ['/feedback', 'Missing word'],
  ['/settings/language', 'App language'],
  ['/settings/backup', 'Save a backup'],
  ['/settings/about', /model-written|language model/],
  ['/no-such-page', 'Not found'],
])('renders %s', async (url, expectedText) => {
  await openRoute(url);
  await expectScreenText(expectedText);
});

it('opens Word Detail from a search result', async () => {
  await openRoute('/');
  fireEvent.changeText(await screen.findByLabelText('Search in Tagalog'), 'kumakain');
  fireEvent.press(await screen.findByText('kumáin'));
  await expectScreenText('Verb forms');
});

it('deletes a history row through its accessibility action', async () => {
  await openRoute('/');
  fireEvent.changeText(await screen.findByLabelText('Search in Tagalog'), 'kumakain');
  fireEvent.press(await screen.findByText('kumáin'));
  await screen.findByText('Verb forms');
  fireEvent.press(screen.getByLabelText('Back'));
  fireEvent.press(await screen.findByRole('tab', { name: 'My Words' }));
  fireEvent.press(await screen.findByRole('radio', { name: 'History' }));
  fireEvent(await screen.findByText('kumáin'), 'accessibilityAction', {
    nativeEvent: { actionName: 'delete' },
  });
  expect(await screen.findByText('No lookups yet')).toBeOnTheScreen();
});

it('shows a translation', async () => {
  await openRoute('/translate');
  fireEvent.changeText(await screen.findByLabelText('Text to translate'), 'Salamat.');
  fireEvent.press(await screen.findByRole('button', { name: 'Translate' }));
  await expectScreenText('[ja] Salamat.');
});
