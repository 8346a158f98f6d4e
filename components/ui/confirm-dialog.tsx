import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { Tone } from '@/lib/theme';

import { Button } from './button';
import type { IconName } from './icon';
import { IconSquare } from './icon-square';
import { ModalLayer } from './modal-layer';
import { Typography } from './typography';

interface ConfirmDialogProps {
  isVisible: boolean;
  icon: IconName;
  /** `red` makes the confirm button destructive. */
  tone: Tone;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm(): void;
  onCancel(): void;
}

export function ConfirmDialog({
  isVisible,
  icon,
  tone,
  title,
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onCancel,
}: ConfirmDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ModalLayer isVisible={isVisible} label={title} onClose={onCancel} className="justify-center px-7 py-16">
      <View className="max-h-full w-full max-w-[400px] overflow-hidden rounded-hero border border-border bg-surface">
        <ScrollView contentContainerClassName="items-center gap-2 px-6 pb-2 pt-6">
          <IconSquare icon={icon} tone={tone} size={64} />
          <Typography role="heading" variant="heading" className="mt-2 max-w-full text-center">
            {title}
          </Typography>
          <Typography color="secondary" className="max-w-full text-center">
            {message}
          </Typography>
        </ScrollView>
        <View className="flex-row flex-wrap gap-2 px-6 pb-6 pt-3">
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={onCancel}
            className="min-w-[45%] max-w-full grow"
          />
          <Button
            label={confirmLabel}
            variant={tone === 'red' ? 'destructive' : 'primary'}
            onPress={onConfirm}
            className="min-w-[45%] max-w-full grow"
          />
        </View>
      </View>
    </ModalLayer>
  );
}
