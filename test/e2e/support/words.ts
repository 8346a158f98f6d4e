import type { AppDriver } from './app-driver';

/** Searches for `query` and opens the first row whose text starts with `rowText`. */
export async function openSearchResult(app: AppDriver, query: string, rowText: string) {
  await app.search(query);
  await app
    .getButton(new RegExp(`^${rowText}`))
    .first()
    .click();
  await app.page.getByRole('switch', { name: app.t('word.favourite') }).waitFor();
}

export async function fillWordForm(app: AppDriver, tl: string, ja: string) {
  await app.page.getByRole('textbox', { name: app.t('common.tl') }).fill(tl);
  await app.page.getByRole('textbox', { name: app.t('common.ja') }).fill(ja);
}

/** Adds a word from the Dictionary home, and ends on its Word Detail. */
export async function addWord(app: AppDriver, tl: string, ja: string) {
  await app.getButton(app.t('word.add')).first().click();
  await fillWordForm(app, tl, ja);
  await app.getButton(app.t('word.save')).click();
  await app.getButton(app.t('word.edit')).waitFor();
}
