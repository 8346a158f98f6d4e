import { test } from '../support/fixtures';
import {
  createWordsSql,
  getNextButton,
  getTile,
  gradeFlashcard,
  matchPairs,
  submitSpelling,
  WORDS,
} from '../support/games';

const ACTIVITY_SQL = `
  WITH RECURSIVE days (age) AS (SELECT 0 UNION ALL SELECT age + 1 FROM days WHERE age < 29),
    counts AS (SELECT age, iif(age % 9 = 0, 7, 10 + age * 7 % 11) AS count FROM days WHERE age != 19)
  INSERT INTO daily_activity SELECT date('now', '+9 hours', -age || ' days'), count, count >= 10, 1 FROM counts;
  INSERT INTO badges VALUES ('firstWord', '2026-12-12T03:00:00Z', 1), ('streak7', '2026-12-23T03:00:00Z', 1);
  INSERT INTO cards VALUES ('user-tubig', 2.5, 4, '2026-01-05T00:00:00Z', 2, 0, '2026-01-01', '2026-01-01T00:00:00Z');`;

test('the hub, My Progress and Categories', async ({ app, capture }) => {
  await app.open('/learn', { seedSql: createWordsSql(1) + ACTIVITY_SQL });
  await app.getText(app.t('learn.dueCount', { count: 1 })).waitFor();
  await capture('learn-hub');
  await app.getButton(app.t('learn.progress')).click();
  await capture('progress');
  await app.getButton(app.t('learn.showDays')).click();
  await capture('progress-list');
  await app.goBack();
  await app.getButton(new RegExp(`^${app.t('learn.categories')}`)).click();
  await capture('categories');
  await app.getButton(/家族/).click();
  await capture('category-words');
});

test('a fresh install', async ({ app, capture }) => {
  await app.open('/learn');
  await app.getRadio(app.t('learn.sourceCategory')).click();
  await app.page.getByRole('dialog').getByRole('radio').nth(4).click();
  await capture('learn-hub-empty');
  await app.getButton(app.t('learn.progress')).click();
  await capture('progress-empty');
  await app.goBack();
  await app.getRadio(app.t('learn.sourceFavourites')).click();
  await app.getButton(new RegExp(`^${app.t('learn.quiz')}`)).click();
  await capture('quiz-needs-favourites');
});

test('Word Quiz', async ({ app, capture, page }) => {
  await app.open('/games/quiz');
  await page.getByRole('radio').first().waitFor();
  await capture('quiz-question');
  for (let index = 0; index < 10; index += 1) {
    await page.getByRole('radio').last().click();
    if (index === 0) await capture('quiz-feedback');
    await getNextButton(app).click();
  }
  await capture('quiz-result');
});

test('Flashcards', async ({ app, capture }) => {
  await app.open('/games/flashcards?source=food');
  await app.getButton(app.t('games.showAnswer')).waitFor();
  await capture('flashcard-front');
  await app.getButton(app.t('games.showAnswer')).click();
  await capture('flashcard-back');
  await app.getButton(new RegExp(`^${app.t('games.hard')}`)).click();
  for (let index = 1; index < 10; index += 1) await gradeFlashcard(app, 'good');
  await app.getText(new RegExp(app.t('games.nextDueTime', { time: '.+' }))).waitFor();
  await capture('flashcards-finished');
});

test('Spelling', async ({ app, capture }) => {
  await app.open('/games/spelling');
  await app.getButton(app.t('games.skip')).waitFor();
  await capture('spelling-meaning');
  await submitSpelling(app, 'kaibigen');
  await capture('spelling-graded');
  await getNextButton(app).click();
  await app.getButton(app.t('games.hint')).click();
  await capture('spelling-audio');
});

test('Match Pairs', async ({ app, capture }) => {
  await app.open('/games/match?source=mine', { seedSql: createWordsSql(6) });
  await matchPairs(app, WORDS.slice(0, 2));
  await getTile(app, 'isda').click();
  await capture('match-grid');
  await matchPairs(app, WORDS.slice(2, 6));
  await app.getButton(app.t('games.playAgain')).waitFor();
  await capture('match-result');
});
