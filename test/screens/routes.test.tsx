import { DeviceEventEmitter } from 'react-native';

import { showToast } from '@/hooks/toast';

import { act, fireEvent, openRoute, screen, waitFor } from './open-route';

type HostNode = { type: string; children: HostNode[] | null } | string;

/** A string outside <Text> is an error on a phone and harmless in a browser. */
function listStringsOutsideText(nodes: HostNode | HostNode[] | null = screen.toJSON()): string[] {
  return [nodes ?? []].flat().flatMap((node) => {
    if (typeof node === 'string') return [node];
    return node.type === 'Text' ? [] : listStringsOutsideText(node.children);
  });
}

async function expectScreenText(text: string | RegExp, options?: { includeHiddenElements: boolean }) {
  expect(await screen.findAllByText(text, options)).not.toHaveLength(0);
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

it.each(['favourites', 'history', 'words', 'bookmarks'])(
  'renders the %s list with records',
  async (segment) => {
    await openRoute(`/my-words?segment=${segment}`, { hasRecords: true });
    await expectScreenText('Delete', { includeHiddenElements: true });
  },
);

it('renders search results', async () => {
  await openRoute('/');
  fireEvent.changeText(await screen.findByLabelText('Search in Tagalog'), 'kumakain');
  await expectScreenText('kumáin');
});

it('speaks the displayed reading of a word whose kanji has several', async () => {
  const { speech } = await openRoute('/');
  const speakUtterance = jest.spyOn(speech, 'speakUtterance');
  fireEvent.press(await screen.findByRole('radio', { name: 'Japanese to Tagalog' }));
  fireEvent.changeText(await screen.findByLabelText('Search in Japanese or romaji'), '辛い');
  fireEvent.press(await screen.findByLabelText(/つらい$/));
  await waitFor(() => expect(speakUtterance).toHaveBeenCalledWith('つらい', expect.anything(), 1));
});

it('stops speaking when the user leaves the screen', async () => {
  const { speech } = await openRoute('/');
  const learnTab = await screen.findByRole('tab', { name: 'Learn' });
  const stopSpeaking = jest.spyOn(speech, 'stopSpeaking');
  fireEvent.press(learnTab);
  await waitFor(() => expect(stopSpeaking).toHaveBeenCalled());
});

it('shows a toast above the keyboard', async () => {
  await openRoute('/');
  await screen.findByText('Try searching');
  act(() => {
    DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } });
    showToast({ kind: 'info', message: 'Nothing to paste' });
  });
  const { style } = screen.UNSAFE_getByProps({ role: 'status' }).props;
  act(() => DeviceEventEmitter.emit('keyboardDidHide', {}));
  expect(style).toEqual({ marginBottom: 300 });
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
