import { MAX_TEXT_LENGTH } from '@/lib/translation/types';

import { fireEvent, openRoute, screen, waitFor } from './open-route';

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

  it('lists recent lookups while the query is empty', async () => {
    await openRoute('/', { hasRecords: true });
    await expectText('Recent');
  });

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
