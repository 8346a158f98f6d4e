import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button, type ButtonProps } from '@/components/ui/button';
import { ScreenScrollView } from '@/components/ui/screen';
import { SkeletonList } from '@/components/ui/skeleton';
import { StateView } from '@/components/ui/state-view';
import { Tag } from '@/components/ui/tag';
import { Typography } from '@/components/ui/typography';
import { MAX_CHARACTER_COUNT, MAX_FILE_MEGABYTES, type DocumentErrorCode } from '@/lib/documents/limits';
import type { PickedFile } from '@/lib/services/files';

import { FileCard } from './file-card';

const LIMITS = { megabytes: MAX_FILE_MEGABYTES, characters: MAX_CHARACTER_COUNT };
const FORMAT_NAMES = ['PDF', 'DOCX', 'TXT'];

export function NoFileView({ onPick }: { onPick(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <StateView
        icon="document-text"
        tone="amber"
        title={t('file.introTitle')}
        message={t('file.introMessage')}
        actions={[{ label: t('file.choose'), icon: 'folder-open-outline', onPress: onPick }]}
      >
        <View className="mt-3 flex-row flex-wrap justify-center gap-1.5">
          {FORMAT_NAMES.map((name) => (
            <Tag key={name} label={name} />
          ))}
        </View>
        <Typography variant="small" color="muted" className="text-center">
          {t('file.limits', LIMITS)}
        </Typography>
      </StateView>
    </ScreenScrollView>
  );
}

export function ReadingFileView({ file, onCancel }: { file: PickedFile; onCancel(): void }): ReactElement {
  const { t } = useTranslation();
  return (
    <ScreenScrollView>
      <FileCard file={file} status={t('file.reading')}>
        <Button isCompact variant="neutral" label={t('common.cancel')} onPress={onCancel} />
      </FileCard>
      <SkeletonList />
    </ScreenScrollView>
  );
}

interface FileErrorViewProps {
  file: PickedFile;
  code: DocumentErrorCode;
  onPick(): void;
}

export function FileErrorView({ file, code, onPick }: FileErrorViewProps): ReactElement {
  const { t } = useTranslation();
  const pickAction: ButtonProps = {
    label: t('file.chooseAnother'),
    icon: 'folder-open-outline',
    onPress: onPick,
  };
  const scanAction: ButtonProps = {
    label: t('translate.scan'),
    icon: 'camera-outline',
    onPress: () => router.replace('/scan'),
  };
  return (
    <ScreenScrollView>
      <FileCard file={file} />
      <StateView
        icon={code === 'no_text' ? 'image' : 'alert-circle'}
        tone={code === 'no_text' ? 'cyan' : 'red'}
        title={t(`file.errorTitle-${code}`)}
        message={t(`file.errorMessage-${code}`, LIMITS)}
        actions={code === 'no_text' ? [scanAction, pickAction] : [pickAction]}
      />
    </ScreenScrollView>
  );
}
