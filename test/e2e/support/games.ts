import type { Locator } from '@playwright/test';

import type { Language } from '@/lib/language';

import type { AppDriver } from './app-driver';

/** The user words that the game tests study, so that every answer is known. */
export const WORDS = [
  { tl: 'tubig', ja: '水', reading: 'みず', romaji: 'mizu' },
  { tl: 'pusa', ja: '猫', reading: 'ねこ', romaji: 'neko' },
  { tl: 'isda', ja: '魚', reading: 'さかな', romaji: 'sakana' },
  { tl: 'ulan', ja: '雨', reading: 'あめ', romaji: 'ame' },
  { tl: 'gamot', ja: '薬', reading: 'くすり', romaji: 'kusuri' },
  { tl: 'ospital', ja: '病院', reading: 'びょういん', romaji: 'byōin' },
  { tl: 'kaibigan', ja: '友達', reading: 'ともだち', romaji: 'tomodachi' },
  { tl: 'trabaho', ja: '仕事', reading: 'しごと', romaji: 'shigoto' },
  { tl: 'gulay', ja: '野菜', reading: 'やさい', romaji: 'yasai' },
  { tl: 'pitaka', ja: '財布', reading: 'さいふ', romaji: 'saifu' },
];
export type Word = (typeof WORDS)[number];

export function createWordsSql(count = WORDS.length): string {
  const rows = WORDS.slice(0, count).map(
    ({ tl, ja, reading }) =>
      `('user-${tl}', '${tl}', '${ja}', '${reading}', 'noun', NULL, '2026-01-01', '2026-01-01')`,
  );
  return `INSERT INTO user_words VALUES ${rows.join(', ')};`;
}

/** Returns the word whose `language` side the screen shows. */
export async function readPromptWord(app: AppDriver, language: Language): Promise<Word> {
  const promptText = app.getText(new RegExp(`^(${WORDS.map((word) => word[language]).join('|')})$`));
  const text = await promptText.first().textContent();
  return WORDS.find((word) => word[language] === text)!;
}

export function getNextButton(app: AppDriver): Locator {
  return app.getButton(app.t('games.nextQuestion')).or(app.getButton(app.t('games.seeResults')));
}

/** Chooses the right option of the current quiz question, or a wrong one, and returns the word that was asked. */
export async function chooseOption(app: AppDriver, language: Language, isCorrect: boolean): Promise<Word> {
  const word = await readPromptWord(app, language);
  const meaning = language === 'tl' ? word.ja : word.tl;
  await app.page
    .getByRole('radio')
    .filter(isCorrect ? { hasText: meaning } : { hasNotText: meaning })
    .first()
    .click();
  return word;
}

/** Answers `count` questions, the first `mistakeCount` of them wrongly, and returns the mistaken words. */
export async function playQuiz(
  app: AppDriver,
  language: Language,
  count: number,
  mistakeCount = 0,
): Promise<Word[]> {
  const words: Word[] = [];
  for (let index = 0; index < count; index += 1) {
    words.push(await chooseOption(app, language, index >= mistakeCount));
    await getNextButton(app).click();
  }
  return words.slice(0, mistakeCount);
}

export async function gradeFlashcard(app: AppDriver, grade: 'again' | 'hard' | 'good' | 'easy') {
  await app.getButton(app.t('games.showAnswer')).click();
  await app.getButton(new RegExp(`^${app.t(`games.${grade}`)}`)).click();
}

export async function submitSpelling(app: AppDriver, text: string) {
  await app.page.getByRole('textbox').fill(text);
  await app.getButton(app.t('games.check')).click();
}

export function getTile(app: AppDriver, name: string): Locator {
  return app.page.getByRole('checkbox', { name, exact: true });
}

export async function matchPairs(app: AppDriver, words: Word[]) {
  for (const { tl, ja } of words) {
    await getTile(app, tl).click();
    await getTile(app, ja).click();
  }
}
