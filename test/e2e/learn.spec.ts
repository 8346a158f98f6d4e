import { LANGUAGES } from '@/lib/language';

import { expect, test } from './support/fixtures';
import {
  chooseOption,
  createWordsSql,
  getNextButton,
  getTile,
  gradeFlashcard,
  matchPairs,
  playQuiz,
  readPromptWord,
  submitSpelling,
  WORDS,
} from './support/games';

const ACCEPTANCE = { tag: '@acceptance' };

for (const studyLanguage of LANGUAGES) {
  const settings = { studyLanguage };

  test.describe(`studying ${studyLanguage}`, () => {
    test(
      'check 9: a quiz with 3 wrong answers shows 7/10 and lists those words',
      ACCEPTANCE,
      async ({ app }) => {
        await app.open('/games/quiz?source=mine', { settings, seedSql: createWordsSql() });
        const mistakes = await playQuiz(app, studyLanguage, 10, 3);

        await expect(app.getText('7/10')).toBeVisible();
        await expect(app.getButton(/You: /)).toHaveText(
          mistakes.map((word) => new RegExp(`^${word[studyLanguage]}`)),
        );

        await app.getButton('Retry these 3').click();
        await playQuiz(app, studyLanguage, 3);
        await expect(app.getText('3/3')).toBeVisible();
      },
    );

    test(
      'check 10: a new card graded Good is due tomorrow and not again today',
      ACCEPTANCE,
      async ({ app }) => {
        await app.open('/games/flashcards?source=mine', { settings, seedSql: createWordsSql(1) });
        expect(await readPromptWord(app, studyLanguage)).toBe(WORDS[0]);
        await app.getButton('Show answer').click();
        await app.getButton(/^Good ?1 day$/).click();
        await expect(app.getText('The next card is due tomorrow.')).toBeVisible();

        await app.relaunch('/games/flashcards?source=mine');
        await expect(app.getText('All caught up')).toBeVisible();

        await app.setScenario({ daysAhead: '1' });
        await app.relaunch('/games/flashcards?source=mine');
        await expect(app.getText('1 due')).toBeVisible();
      },
    );

    test('a spelling round grades typed, mistyped and skipped words', async ({ app }) => {
      const meaningLanguage = studyLanguage === 'tl' ? 'ja' : 'tl';
      await app.open('/games/spelling?source=mine', {
        settings,
        scenario: { voices: 'none' },
        seedSql: createWordsSql(),
      });
      await app.getButton('Skip').click();
      await getNextButton(app).click();
      await submitSpelling(app, 'xyz');
      await expect(app.getText('Correct spelling')).toBeVisible();
      await getNextButton(app).click();
      for (let index = 2; index < 10; index += 1) {
        const word = await readPromptWord(app, meaningLanguage);
        await submitSpelling(app, studyLanguage === 'tl' ? word.tl.toUpperCase() : word.romaji);
        await getNextButton(app).click();
      }
      await expect(app.getText('8/10')).toBeVisible();
    });

    test('Match Pairs counts each pair and keeps the best time', async ({ app }) => {
      await app.open('/games/match?source=mine', { settings, seedSql: createWordsSql(6) });
      await getTile(app, 'tubig').click();
      await getTile(app, '猫').click();
      await matchPairs(app, WORDS.slice(0, 6));
      await app.getButton('Done').click();

      await app.openTab('learn');
      await expect(app.page.getByRole('img', { name: '6 of 10 words today' })).toBeVisible();
      await expect(app.getText(/^Best time \d:\d\d$/)).toBeVisible();
    });
  });
}

test(
  'check 11: a skipped day resets the current streak and keeps the best',
  ACCEPTANCE,
  async ({ app, page }) => {
    await app.open('/learn', { settings: { dailyGoal: 5 }, seedSql: createWordsSql() });
    await app.getRadio('Mine').click();
    for (const daysAhead of ['0', '1'] as const) {
      await app.setScenario({ daysAhead });
      await app.getButton(/^Word Quiz/).click();
      await playQuiz(app, 'ja', 5);
      await app.getButton('Close').click();
    }
    await expect(app.getText('2-day streak')).toBeVisible();

    await app.setScenario({ daysAhead: '3' });
    await app.getButton('My Progress').click();
    await expect(page.getByRole('group', { name: 'Current streak: 0 days' })).toBeVisible();
    await expect(page.getByRole('group', { name: 'Best streak: 2 days' })).toBeVisible();
  },
);

test('an app left open overnight offers the due cards when it resumes', async ({ app, page }) => {
  await app.open('/learn', { seedSql: createWordsSql(1) });
  await app.getRadio('Mine').click();
  await app.getButton(/^Flashcards/).click();
  await gradeFlashcard(app, 'good');
  await expect(app.getText('The next card is due tomorrow.')).toBeVisible();

  await app.setScenario({ daysAhead: '1' });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(app.getText('More cards are ready')).toBeVisible();
  await app.getButton('Done').click();
  await expect(app.getText('1 due')).toBeVisible();
  await expect(page.getByRole('img', { name: '0 of 10 words today' })).toBeVisible();
});

test('a double tap counts once and survives a restart', async ({ app, page }) => {
  await app.open('/games/quiz');
  await page.getByRole('radio').first().dblclick();
  await getNextButton(app).waitFor();
  await app.relaunch('/learn');
  await expect(page.getByRole('img', { name: '1 of 10 words today' })).toBeVisible();
});

test('an answer that cannot be saved is reported and can be given again', async ({ app }) => {
  await app.open('/games/quiz?source=mine', { seedSql: createWordsSql() });
  await app.setScenario({ userDatabase: 'write-fails' });
  await chooseOption(app, 'ja', true);
  await expect(app.getText(app.t('common.saveFailed'))).toBeVisible();

  await app.setScenario({ userDatabase: 'working' });
  await chooseOption(app, 'ja', true);
  await expect(getNextButton(app)).toBeVisible();
});

test('an audio question speaks the word, and again slowly on request', async ({ app }) => {
  await app.open('/games/spelling?source=mine', { seedSql: createWordsSql() });
  await app.getButton('Skip').click();
  await getNextButton(app).click();
  await app.getButton('Play slowly').click();
  await app.getButton('Show the meaning').click();

  const { reading } = await readPromptWord(app, 'tl');
  await expect
    .poll(() => app.getEvents('speech'))
    .toMatchObject([
      { text: reading, rate: 1 },
      { text: reading, rate: 0.5 },
    ]);
});

test('the first lookup announces First Word', async ({ app }) => {
  await app.open('/word/user-tubig', { seedSql: createWordsSql(1) });
  await expect(app.getText('New badge: First Word')).toBeVisible();
});

test('the Match Pairs timer stops in the background', async ({ app, page }) => {
  const setVisibility = (value: DocumentVisibilityState) =>
    page.evaluate((state) => {
      Object.defineProperty(document, 'visibilityState', { value: state, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    }, value);
  await app.open('/games/match?source=mine', { seedSql: createWordsSql(2) });
  await getTile(app, 'tubig').waitFor();
  await setVisibility('hidden');
  await app.setScenario({ daysAhead: '1' });
  await setVisibility('visible');
  await matchPairs(app, WORDS.slice(0, 2));
  await expect(page.getByRole('heading', { name: /^Elapsed time [01]:\d\d$/ })).toBeVisible();
});

test.describe('on a flight from Tokyo to Manila', () => {
  // Chromium allows one time-zone override at a time, and this test sets its own.
  test.use({ timezoneId: '' });

  test('answers count on the local date, also when it goes back', async ({ app, page }) => {
    const session = await page.context().newCDPSession(page);
    async function answerAt(timezoneId: string, instant: string) {
      await session.send('Emulation.setTimezoneOverride', { timezoneId });
      await page.clock.setSystemTime(instant);
      await playQuiz(app, 'ja', 1);
    }
    await app.open('/games/quiz?source=mine', { seedSql: createWordsSql() });
    await answerAt('Asia/Tokyo', '2027-01-10T08:30+09:00');
    await answerAt('Asia/Tokyo', '2027-01-11T00:30+09:00');
    await answerAt('Asia/Manila', '2027-01-10T23:30+08:00');

    await app.getButton('Close').click();
    await app.openTab('learn');
    await expect(page.getByRole('img', { name: '2 of 10 words today' })).toBeVisible();
  });
});
