import { router } from 'expo-router';

import type { WordReference } from '@/lib/dictionary/word-reference';
import type { TranslationRecord } from '@/lib/translation/result';

import { usePresentationStore, type TextPair } from './presentation-store';
import { useTranslateRequestStore, type TranslateRequest } from './translate-request-store';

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

export function openTranslate(request: TranslateRequest): void {
  useTranslateRequestStore.setState({ request });
  if (router.canDismiss()) router.dismissTo('/translate');
  else router.navigate('/translate');
}

export function openFullScreen(pair: TextPair): void {
  usePresentationStore.setState({ fullScreenPair: pair });
  router.push('/full-screen');
}

export function openShare(record: TranslationRecord): void {
  usePresentationStore.setState({ sharedRecord: record });
  router.push('/share');
}
