import type { Language } from '@/lib/language';

import type { MemoryRecord } from './memory';
import { createTextTranslator } from './text-translator';
import type { TranslationEngine } from './types';

const MEMORY: Record<string, MemoryRecord[]> = {
  'kumain ka na': [
    { isQuestion: true, target: 'もう食べましたか。', reading: 'もう たべましたか。' },
    { isQuestion: false, target: 'どうぞ。', reading: 'どうぞ。' },
  ],
  'maraming salamat': [{ isQuestion: false, target: 'ありがとう。', reading: 'ありがとう。' }],
};
const GLOSSES = [{ source: 'salita', target: '言葉', entryId: '1' }];

/** Its grammar translates every sentence as `text`, approximately. */
function createEngine(language: Language = 'tl', text = '文。'): TranslationEngine {
  return createTextTranslator({
    language,
    memoryStore: async (key) => MEMORY[key] ?? [],
    translateSentence: async (source) => ({
      source,
      text,
      reading: '',
      glosses: GLOSSES,
      isApproximate: true,
    }),
  });
}

it.each([
  ['joins Japanese sentences with no space', 'Isa. Dalawa.', '文。文。'],
  ['keeps line breaks and list markers', '1. Isa.\n\n2. Dalawa.', '1. 文。\n\n2. 文。'],
  ['keeps emoji', 'Isa. 😊', '文。 😊'],
  ['replaces a full stop with the colon', 'Isa:', '文:'],
  ['returns nothing for blank text', '  ', ''],
  ['finds a stored sentence despite po and chat spelling', 'marami pong slamat', 'ありがとう。'],
  ['tells a stored question from a statement', 'Kumain ka na? Kumain ka na.', 'もう食べましたか。どうぞ。'],
  ['does not answer a question with a stored statement', 'Maraming salamat?', '文。'],
])('%s', async (_name, text, expected) => {
  expect((await createEngine().translateText(text)).text).toBe(expected);
});

it('joins Tagalog sentences with a space', async () => {
  expect((await createEngine('ja', 'Oo.').translateText('一。二。')).text).toBe('Oo. Oo.');
});

it('gives a stored sentence its glosses and no approximate mark', async () => {
  const { sentences } = await createEngine().translateText('Maraming salamat.');
  expect(sentences).toMatchObject([{ glosses: GLOSSES, isApproximate: false }]);
});

it('lets a timer abort a long translation', async () => {
  const controller = new AbortController();
  setTimeout(() => controller.abort(), 0);
  await expect(createEngine().translateText('Isa. '.repeat(100000), controller.signal)).rejects.toMatchObject(
    { code: 'cancelled' },
  );
});
