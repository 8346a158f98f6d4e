import { PixelRatio } from 'react-native';

import { getFontStyle } from '@/components/ui/fonts';
import { CodedError } from '@/lib/errors';
import { MAX_TEXT_LENGTH } from '@/lib/translation/types';

import { fireEvent, openRoute, screen, waitFor, within } from './open-route';

async function pressControl(role: 'button' | 'radio' | 'tab', name: string | RegExp) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function expectText(text: string | RegExp) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}

async function translateText(text: string) {
  await enterText('Text to translate', text);
  await pressControl('button', 'Translate');
}

describe('Dictionary', () => {
  it('starts in JA→TL for a learner of Tagalog', async () => {
    await openRoute('/', { settings: { isFirstRunComplete: false, studyLanguage: 'tl' } });
    await pressControl('button', 'Get started');
    expect(await screen.findByRole('radio', { name: 'Japanese to Tagalog' })).toBeChecked();
  });

  it.each([
    [1, 'Search in Tagalog'],
    [2, 'Search'],
  ])('fits the placeholder to a font scale of %d', async (fontScale, expected) => {
    const getFontScale = jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
    await openRoute('/');
    expect(await screen.findByLabelText('Search in Tagalog')).toHaveProp('placeholder', expected);
    getFontScale.mockRestore();
  });

  it('lists recent lookups while the query is empty', async () => {
    await openRoute('/', { hasRecords: true });
    await expectText('Recent');
  });

  it('shows the kanji, kana and romaji of a meaning to a learner of Japanese', async () => {
    await openRoute('/');
    await enterText('Search in Tagalog', 'ospital');
    const [row] = await screen.findAllByRole('button', { name: '病院' });
    expect(row).toHaveTextContent(/病院びょういん · byōin/);
  });

  it('shows the voice of each verb for a Japanese word to a learner of Tagalog', async () => {
    await openRoute('/', { settings: { studyLanguage: 'tl', lastDirection: 'ja-tl' } });
    await enterText('Search in Japanese or romaji', 'たべる');
    await pressControl('button', /^kumáin, kaínin/);
    await expectText('カイーニン · Object focus');
  });

  it.each([
    ['byouin', 'tl-ja', /^ospitál/],
    ['ospital', 'ja-tl', '病院'],
  ] as const)(
    'lists what %s finds in the opposite direction to %s',
    async (query, lastDirection, expectedText) => {
      await openRoute('/', { settings: { lastDirection } });
      await enterText(/^Search in/, query);
      await expectText('No match');
      expect(screen.getAllByRole('button', { name: expectedText })).not.toHaveLength(0);
    },
  );

  it('offers no Edit or Delete for a built-in word', async () => {
    await openRoute('/word/95');
    await expectText('Report a problem');
    expect(screen.queryByLabelText(/^(Edit|Delete) word$/)).toBeNull();
  });
});

describe('Add Word', () => {
  it('names a missing required field', async () => {
    await openRoute('/word/new?tl=kapehan');
    await pressControl('button', 'Save word');
    await expectText('Enter the Japanese word to save.');
  });

  it('saves a duplicate only after a warning', async () => {
    await openRoute('/word/new?tl=bahay&ja=家');
    await pressControl('button', 'Save word');
    await expectText('This word already exists');
    await pressControl('button', 'Save anyway');
    expect(await screen.findByLabelText('Edit word')).toBeOnTheScreen();
  });
});

describe('Translate', () => {
  const openWithClipboard = (clipboardText: string) =>
    openRoute('/translate', {
      prepareServices: ({ sharing }) =>
        jest.spyOn(sharing, 'readClipboardText').mockResolvedValue(clipboardText),
    });

  it('switches the direction for a text wholly in the target script', async () => {
    await openRoute('/translate');
    await translateText('ありがとう');
    await expectText('[tl] ありがとう');
  });

  it('pastes after the text that is being typed', async () => {
    await openWithClipboard('Ingat ka.');
    await enterText('Text to translate', 'Salamat.');
    await pressControl('button', 'Paste');
    expect(await screen.findByDisplayValue('Salamat. Ingat ka.')).toBeOnTheScreen();
  });

  it('pastes in place of a text that has been translated', async () => {
    await openWithClipboard('Ingat ka.');
    await translateText('Salamat.');
    await expectText('[ja] Salamat.');
    await pressControl('button', 'Paste');
    expect(await screen.findByDisplayValue('Ingat ka.')).toBeOnTheScreen();
  });

  it('removes the result with the text on Clear', async () => {
    await openRoute('/translate');
    await translateText('Salamat.');
    await expectText('[ja] Salamat.');
    await pressControl('button', 'Clear');
    await waitFor(() => expect(screen.queryByText('[ja] Salamat.')).toBeNull());
  });

  it('refuses a text over MAX_TEXT_LENGTH without sending it', async () => {
    const { translator } = await openRoute('/translate');
    const translate = jest.spyOn(translator, 'translateText');
    await translateText('a'.repeat(MAX_TEXT_LENGTH + 1));
    await expectText(/^The limit is 5,000 characters/);
    expect(translate).not.toHaveBeenCalled();
  });

  it('still translates typed text after dictation rejects with unsupported_language', async () => {
    const { dictation } = await openRoute('/translate');
    const error = new CodedError('unsupported_language', 'No recogniser for "tl"');
    jest.spyOn(dictation, 'recognizeSpeech').mockRejectedValue(error);
    await pressControl('button', 'Speak the text');
    await expectText(/^This phone can’t recognise spoken Tagalog/);
    await translateText('Salamat.');
    await expectText('[ja] Salamat.');
  });

  it('translates the result back', async () => {
    await openRoute('/translate');
    await translateText('Salamat.');
    await pressControl('button', /Translate back/);
    await expectText('[tl] [ja] Salamat.');
  });

  it('stops speaking a result that an edit removes', async () => {
    const { speech } = await openRoute('/translate');
    const speakUtterance = jest.spyOn(speech, 'speakUtterance').mockReturnValue(new Promise(() => undefined));
    await translateText('Salamat.');
    await pressControl('button', 'Speak');
    await waitFor(() => expect(speakUtterance).toHaveBeenCalled());
    const stopSpeaking = jest.spyOn(speech, 'stopSpeaking');
    await enterText('Text to translate', 'Salamat po.');
    await waitFor(() => expect(stopSpeaking).toHaveBeenCalled());
  });
});

describe('with an English interface, the Japanese font', () => {
  const { fontFamily } = getFontStyle(400, true);

  it('is set on an input that holds kanji', async () => {
    await openRoute('/translate');
    await enterText('Text to translate', '直曜骨');
    expect(screen.getByLabelText('Text to translate')).toHaveStyle({ fontFamily });
  });

  it('is set on an empty input for Japanese', async () => {
    await openRoute('/translate', { settings: { lastDirection: 'ja-tl' } });
    expect(await screen.findByLabelText('Text to translate')).toHaveStyle({ fontFamily });
  });

  it('is set on the shared image', async () => {
    await openRoute('/translate');
    await translateText('直曜骨');
    await pressControl('button', 'Share');
    await pressControl('radio', 'Image');
    const card = await screen.findByTestId('share-card');
    within(card)
      .getAllByText('直曜骨')
      .forEach((text) => expect(text).toHaveStyle({ fontFamily }));
  });
});

it('downloads packs on mobile data only after a confirmation', async () => {
  const { translator } = await openRoute('/packs', {
    prepareServices: ({ network }) => jest.spyOn(network, 'getConnectionType').mockResolvedValue('metered'),
  });
  const downloadPack = jest.spyOn(translator, 'downloadPack');
  await pressControl('button', 'Download both');
  await expectText(/mobile data\?$/);
  expect(downloadPack).not.toHaveBeenCalled();
  fireEvent.press(screen.getAllByRole('button', { name: 'Download' }).at(-1)!);
  expect(downloadPack.mock.calls).toEqual([['tl'], ['ja']]);
});

it('clears the history only after a confirmation', async () => {
  await openRoute('/my-words?segment=history', { hasRecords: true });
  await pressControl('button', 'Clear history');
  await expectText('Clear history?');
  expect(screen.queryByText('No lookups yet', { includeHiddenElements: true })).toBeNull();
  await pressControl('button', 'Clear');
  await expectText('No lookups yet');
});

it('starts a game with the source that is selected on Learn', async () => {
  await openRoute('/learn');
  await pressControl('radio', 'Favourites');
  await pressControl('button', /Word Quiz/);
  await expectText('Use all words');
});

it("opens a topic's words from Categories", async () => {
  await openRoute('/categories');
  await pressControl('button', /Greetings/);
  await expectText('salámat');
});
