import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupLabel } from '@/components/ui/group-label';
import { useAppData } from '@/hooks/use-app-data';
import { useUserEntries } from '@/hooks/use-entries';
import type { Direction } from '@/lib/language';
import { listDictionaryGlosses } from '@/lib/translation/dictionary-glosses';

import { GlossChips } from './gloss-chips';

/** What the bundled dictionary can offer when no engine is available. */
export function DictionaryGlosses({
  text,
  direction,
}: {
  text: string;
  direction: Direction;
}): ReactElement | null {
  const { t } = useTranslation();
  const { dictionary } = useAppData();
  const { data: userEntries, isPending } = useUserEntries();
  const { data: glosses = [] } = useQuery({
    queryKey: ['dictionary-glosses', direction, text],
    queryFn: () => listDictionaryGlosses(dictionary, text, direction, userEntries),
    enabled: !isPending,
    gcTime: 0,
  });
  if (glosses.length === 0) return null;
  return (
    <>
      <GroupLabel label={t('translate.fromDictionary')} />
      <GlossChips glosses={glosses} direction={direction} />
    </>
  );
}
