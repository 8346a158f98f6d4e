import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/lib/errors';
import type { Language } from '@/lib/language';
import { DICTATION_ERROR_CODES } from '@/lib/services/dictation';

import { showToast } from './toast';
import { useAppResume } from './use-app-resume';
import { useServices } from './use-services';

const PERMISSION_KEY = ['microphone-denied'];

export interface DictationState {
  isDenied: boolean;
  isListening: boolean;
  startListening(onTranscript: (transcript: string) => void): void;
  stopListening(): void;
}

/** Explains each failure in a toast, and stops listening when the screen loses focus. */
export function useDictation(language: Language): DictationState {
  const { t } = useTranslation();
  const { device, dictation } = useServices();
  const queryClient = useQueryClient();
  const permission = useQuery({ queryKey: PERMISSION_KEY, queryFn: () => dictation.isPermissionDenied() });
  useAppResume(() => void permission.refetch());
  const recognition = useMutation({
    mutationFn: (onTranscript: (transcript: string) => void) =>
      dictation.recognizeSpeech(language, onTranscript),
    onError(error) {
      const code = getErrorCode(error, DICTATION_ERROR_CODES, 'failed');
      const message = t(`translate.dictation-${code}`, { language: t(`common.${language}`) });
      if (code !== 'denied') return showToast({ kind: 'info', message });
      queryClient.setQueryData(PERMISSION_KEY, true);
      const action = { label: t('translate.settings'), onPress: () => void device.openAppSettings() };
      showToast({ kind: 'info', message, action });
    },
  });
  const isListening = recognition.isPending;
  useFocusEffect(
    useCallback(() => (isListening ? () => dictation.stopListening() : undefined), [isListening, dictation]),
  );
  return {
    isDenied: permission.data ?? false,
    isListening,
    startListening: recognition.mutate,
    stopListening: () => dictation.stopListening(),
  };
}
