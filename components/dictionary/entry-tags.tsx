import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Tag } from '@/components/ui/tag';
import type { PartOfSpeech } from '@/lib/dictionary/entry';

interface EntryTagsProps {
  partOfSpeech: PartOfSpeech | null;
  isVulgar: boolean;
  isUserWord: boolean;
}

/** The tags after a headword. Memoised, because they rarely change when a row shows the next result. */
export const EntryTags = memo(function EntryTags({
  partOfSpeech,
  isVulgar,
  isUserWord,
}: EntryTagsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {partOfSpeech && <Tag label={t(`grammar.${partOfSpeech}`)} />}
      {isVulgar && <Tag label={t('grammar.vulgar')} tone="red" />}
      {isUserWord && <Tag label={t('dictionary.mine')} tone="violet" icon="person" />}
    </>
  );
});
