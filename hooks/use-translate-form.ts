import { useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';

import type { Direction } from '@/lib/language';
import { resolveDirection } from '@/lib/translation/suggest-direction';
import { MAX_TEXT_LENGTH } from '@/lib/translation/types';

import { useTranslateRequestStore, type TranslateRequest } from './translate-request-store';
import { useServices } from './use-services';
import { useSetting, useUpdateSettings } from './use-settings';
import { useTranslationTask, type TranslationTask } from './use-translation-task';

export interface TranslateForm extends TranslateRequest {
  inputError: 'emptyInput' | 'tooLong' | null;
  task: TranslationTask;
  changeText(text: string): void;
  /** Adds pasted or dictated text. After a result it starts a new text, as the next message of a conversation. */
  insertText(addition: string): void;
  changeDirection(direction: Direction): void;
  /** Without `direction`, a text wholly in the target script switches the direction. */
  submitText(direction?: Direction): void;
}

/** The state of the Translate tab. Any edit clears the result, so it never stands beside another text. */
export function useTranslateForm(): TranslateForm {
  const { device } = useServices();
  const direction = useSetting('lastDirection');
  const updateSettings = useUpdateSettings();
  const task = useTranslationTask();
  const [text, setText] = useState('');
  const [origin, setOrigin] = useState<TranslateRequest['origin']>('typed');
  const [isSubmittedEmpty, setIsSubmittedEmpty] = useState(false);

  function submitRequest(request: TranslateRequest): void {
    const isEmpty = request.text.trim() === '';
    setText(request.text);
    setOrigin(request.origin);
    setIsSubmittedEmpty(isEmpty);
    if (request.direction !== direction) updateSettings({ lastDirection: request.direction });
    if (isEmpty || request.text.length > MAX_TEXT_LENGTH) {
      task.resetTranslation();
      device.playHaptic('error');
      return;
    }
    Keyboard.dismiss();
    task.startTranslation({
      ...request,
      text: request.text.trim(),
      isOnlineAllowed: request.origin === 'typed',
    });
  }

  function changeText(newText: string): void {
    setText(newText);
    setIsSubmittedEmpty(false);
    if (newText === '') setOrigin('typed');
    task.resetTranslation();
  }

  const takeRequest = useEffectEvent(() => {
    const { request } = useTranslateRequestStore.getState();
    if (!request) return;
    useTranslateRequestStore.setState({ request: null });
    submitRequest(request);
  });
  useEffect(() => {
    // The request that opens this tab for the first time is stored before the tab mounts.
    queueMicrotask(() => takeRequest());
    return useTranslateRequestStore.subscribe(() => takeRequest());
  }, []);

  const lengthError = text.length > MAX_TEXT_LENGTH ? 'tooLong' : null;
  return {
    text,
    direction,
    origin,
    inputError: isSubmittedEmpty ? 'emptyInput' : lengthError,
    task,
    changeText,
    insertText(addition) {
      if (task.state.status === 'done') {
        setOrigin('typed');
        changeText(addition);
      } else {
        const separator = /\S$/.test(text) && direction === 'tl-ja' ? ' ' : '';
        changeText(text + separator + addition);
      }
    },
    changeDirection(lastDirection) {
      if (lastDirection === direction) return;
      updateSettings({ lastDirection });
      task.resetTranslation();
    },
    submitText: (newDirection = resolveDirection(text, direction)) =>
      submitRequest({ text, direction: newDirection, origin }),
  };
}
