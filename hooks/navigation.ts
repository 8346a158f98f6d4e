import { router } from 'expo-router';

import type { CategoryId } from '@/lib/dictionary/categories';
import type { WordReference } from '@/lib/dictionary/word-reference';
import type { LinkPath } from '@/lib/links';
import type { TranslationRecord } from '@/lib/translation/result';

import { usePresentationStore, type TextPair } from './presentation-store';
import { useTranslateRequestStore, type TranslateRequest } from './translate-request-store';

const TAB_PATHS: readonly LinkPath[] = ['/?focus=search', '/translate', '/learn', '/more'];

/** Opens `path` from any screen. For a tab it closes the screens above, instead of stacking a second tab bar. */
export function openLink(path: LinkPath): void {
  if (TAB_PATHS.includes(path) && router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}

/** Goes back, or to the Dictionary when a link opened this screen directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** Opens Word Detail. `searchedForm` is highlighted in the table of forms. */
export function openWord({ entryId, japaneseWord }: WordReference, searchedForm?: string): void {
  router.push({
    pathname: '/word/[id]',
    params: {
      id: entryId,
      ...(japaneseWord && { ja: japaneseWord }),
      ...(searchedForm && { form: searchedForm }),
    },
  });
}

export function openCategory(categoryId: CategoryId): void {
  router.push({ pathname: '/categories/[id]', params: { id: categoryId } });
}

export function openTranslate(request: TranslateRequest): void {
  useTranslateRequestStore.setState({ request });
  openLink('/translate');
}

export function openFullScreen(pair: TextPair): void {
  usePresentationStore.setState({ fullScreenPair: pair });
  router.push('/full-screen');
}

export function openShare(record: TranslationRecord): void {
  usePresentationStore.setState({ sharedRecord: record });
  router.push('/share');
}
