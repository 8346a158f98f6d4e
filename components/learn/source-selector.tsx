import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/dictionary/category-icons';
import { CategorySheet } from '@/components/dictionary/category-sheet';
import { GroupLabel } from '@/components/ui/group-label';
import { SegmentedControl, type Segment } from '@/components/ui/segmented-control';
import { Tag } from '@/components/ui/tag';
import { useUserEntries } from '@/hooks/use-entries';
import { useSetting } from '@/hooks/use-settings';
import { CATEGORY_NAMES } from '@/lib/dictionary/categories';
import { findCategoryId, type StudySource } from '@/lib/study/sources';

interface SourceSelectorProps {
  source: StudySource;
  onChange(source: StudySource): void;
}

export function SourceSelector({ source, onChange }: SourceSelectorProps): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('interfaceLanguage');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { data: userEntries = [] } = useUserEntries();
  const categoryId = findCategoryId(source);
  const segments: Segment<StudySource | 'category'>[] = [
    { value: 'all', label: t('learn.sourceAll') },
    { value: 'category', label: t('learn.sourceCategory'), icon: 'chevron-down' },
    { value: 'favourites', label: t('learn.sourceFavourites') },
  ];
  if (userEntries.length > 0 || source === 'mine')
    segments.push({ value: 'mine', label: t('learn.sourceMine') });

  return (
    <>
      <GroupLabel label={t('learn.practiseWith')} className="min-h-7">
        {categoryId && <Tag {...CATEGORY_ICONS[categoryId]} label={CATEGORY_NAMES[categoryId][language]} />}
      </GroupLabel>
      <SegmentedControl
        label={t('learn.practiseWith')}
        segments={segments}
        value={categoryId ? 'category' : source}
        onChange={(value) => (value === 'category' ? setIsSheetVisible(true) : onChange(value))}
      />
      <CategorySheet
        isVisible={isSheetVisible}
        selectedId={categoryId ?? null}
        onSelect={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </>
  );
}
