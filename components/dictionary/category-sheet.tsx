import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { BottomSheet } from '@/components/ui/bottom-sheet';
import { ChoiceCard } from '@/components/ui/choice-card';
import { IconSquare } from '@/components/ui/icon-square';
import { useSetting } from '@/hooks/use-settings';
import { CATEGORY_IDS, CATEGORY_NAMES, type CategoryId } from '@/lib/dictionary/categories';

import { CATEGORY_ICONS } from './category-icons';

interface CategorySheetProps {
  isVisible: boolean;
  selectedId: CategoryId | null;
  onSelect(categoryId: CategoryId): void;
  /** Adds a "No category" choice. */
  onClear?(): void;
  onClose(): void;
}

/** A category picker; it closes after a choice. */
export function CategorySheet({
  isVisible,
  selectedId,
  onSelect,
  onClear,
  onClose,
}: CategorySheetProps): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('interfaceLanguage');
  return (
    <BottomSheet isVisible={isVisible} title={t('word.category')} onClose={onClose}>
      {onClear && (
        <ChoiceCard
          leading={<IconSquare icon="remove" tone="blue" size={32} />}
          title={t('word.noCategory')}
          isSelected={selectedId === null}
          onPress={() => {
            onClear();
            onClose();
          }}
        />
      )}
      {CATEGORY_IDS.map((categoryId) => (
        <ChoiceCard
          key={categoryId}
          leading={<IconSquare {...CATEGORY_ICONS[categoryId]} size={32} />}
          title={CATEGORY_NAMES[categoryId][language]}
          isSelected={categoryId === selectedId}
          onPress={() => {
            onSelect(categoryId);
            onClose();
          }}
        />
      ))}
    </BottomSheet>
  );
}
