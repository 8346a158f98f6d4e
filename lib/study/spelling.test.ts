import { createEntry, createSense } from '@/test/fixtures/sample-entries';
import { createLearner, createSampleDictionary, getSampleEntry } from '@/test/fixtures/study';

import { formatHint, gradeSpelling, loadSpellingRound, type SpellingPrompt } from './spelling';
import { findSpellingDifference } from './spelling-difference';
import { loadStudyWord } from './synonyms';

const dictionaryPromise = createSampleDictionary();

async function createQuestion(entry = getSampleEntry('báhay'), prompt: SpellingPrompt = 'meaning') {
  return { ...(await loadStudyWord(await dictionaryPromise, [], entry)), prompt, hasVoice: true };
}

describe('gradeSpelling', () => {
  it.each([
    ['báhay', 'tl', 'BAHAY', 'correct'],
    ['báhay', 'tl', 'báhay', 'correct'],
    ['báhay', 'tl', 'bahai', 'incorrect'],
    ['báhay', 'tl', 'tahanan', 'synonym'],
    ['mag-áral', 'tl', 'mag aral', 'correct'],
    ['ospitál', 'ja', '病院', 'correct'],
    ['ospitál', 'ja', 'びょういん', 'correct'],
    ['ospitál', 'ja', 'ビョウイン', 'correct'],
    ['ospitál', 'ja', 'byōin', 'correct'],
    ['ospitál', 'ja', 'byoin', 'correct'],
    ['ospitál', 'ja', 'Byouinn', 'correct'],
    ['ospitál', 'ja', 'biyouin', 'incorrect'],
    ['súsì', 'ja', 'かき', 'incorrect'],
    ['íbon', 'ja', 'toori', 'incorrect'],
    ['kumustá', 'ja', 'konnichiwa', 'correct'],
    ['taxi', 'ja', 'takushii', 'correct'],
    ['báhay', 'ja', '...', 'incorrect'],
  ] as const)('%s typed in %s as "%s" is %s', async (id, language, answer, expected) => {
    expect(gradeSpelling(await createQuestion(getSampleEntry(id)), language, answer)).toBe(expected);
  });

  it('rejects a synonym of a word that was only heard', async () => {
    expect(gradeSpelling(await createQuestion(undefined, 'audio'), 'tl', 'tahanan')).toBe('incorrect');
  });

  it('accepts another Japanese sense of the prompted word', async () => {
    const entry = createEntry('áraw', createSense('日', 'ひ'), {
      senses: [createSense('日', 'ひ'), createSense('太陽', 'たいよう')],
    });
    expect(gradeSpelling(await createQuestion(entry), 'ja', 'taiyou')).toBe('synonym');
  });

  it('accepts a dictionary synonym of a user word that has no reading', async () => {
    const entry = createEntry('haybols', createSense('家', ''), { source: 'user' });
    expect(gradeSpelling(await createQuestion(entry), 'tl', 'bahay')).toBe('synonym');
  });
});

it.each([
  ['báhay', 'tl', 'Buhay', 'u', 'a'],
  ['báhay', 'tl', 'bhay', '', 'a'],
  ['báhay', 'tl', 'bahayy', 'y', ''],
  ['ospitál', 'ja', 'びよういん', 'よ', 'ょ'],
  ['ospitál', 'ja', 'byouen', 'e', 'i'],
  ['ospitál', 'ja', '病員', '員', '院'],
] as const)(
  '%s typed in %s as "%s" differs at "%s", expected "%s"',
  (id, language, answer, typed, expected) => {
    expect(findSpellingDifference(getSampleEntry(id), language, answer)).toMatchObject({
      answer: { marked: typed },
      expected: { marked: expected },
    });
  },
);

it('a hint shows the first letters and the hyphen', () => {
  expect(formatHint('mag-aral', 2)).toBe('m a _ - _ _ _ _');
});

it.each([
  [true, ['meaning', 'audio']],
  [false, ['meaning']],
])('with hasVoice %s, the prompts are %j', async (hasVoice, expected) => {
  const questions = await loadSpellingRound((await createLearner()).getContext(), hasVoice);
  expect([...new Set(questions!.map(({ prompt }) => prompt))]).toEqual(expected);
});
