import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/tag';
import type { EngineKind } from '@/lib/translation/result';

const APPEARANCES = {
  offline: { tone: 'green', icon: 'checkmark-circle' },
  online: { tone: 'amber', icon: 'cloud' },
} as const;

export function EngineTag({ engine }: { engine: EngineKind }): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`translate.${engine}`)} {...APPEARANCES[engine]} />;
}
