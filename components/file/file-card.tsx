import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { IconSquare } from '@/components/ui/icon-square';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Typography } from '@/components/ui/typography';
import { formatFileSize } from '@/lib/i18n/format';
import type { PickedFile } from '@/lib/services/files';

interface FileCardProps {
  file: PickedFile;
  status?: string;
  /** From 0 to 1; shows a bar. */
  progress?: number;
  /** The trailing button. */
  children?: ReactNode;
}

export function FileCard({ file, status, progress, children }: FileCardProps): ReactElement {
  const { t } = useTranslation();
  const size = formatFileSize(file.sizeBytes);
  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-center justify-end gap-3">
        <IconSquare icon="document-text" tone="amber" size={44} />
        <View className="grow basis-28">
          <Typography weight={500} numberOfLines={2} ellipsizeMode="middle">
            {file.name}
          </Typography>
          <Typography variant="small" color="muted">
            {status ? `${status} · ${size}` : size}
          </Typography>
        </View>
        {children}
      </View>
      {progress !== undefined && <ProgressBar progress={progress} label={t('file.progress')} />}
    </Card>
  );
}
