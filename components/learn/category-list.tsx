import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/dictionary/category-icons';
import { CardList } from '@/components/ui/card-list';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { openCategory } from '@/hooks/navigation';
import { useCategoryCounts } from '@/hooks/use-categories';
import { useSetting } from '@/hooks/use-settings';
import { CATEGORY_NAMES, type CategoryId } from '@/lib/dictionary/categories';
import { getMeaningLanguage } from '@/lib/study/word-text';

/** Returns a function that names a category in the interface language, and beneath it in the one being learnt. */
export function useCategoryTitles(): (categoryId: CategoryId) => { title: string; subtitle: string } {
  const interfaceLanguage = useSetting('interfaceLanguage');
  const studyLanguage = useSetting('studyLanguage');
  const subtitleLanguage =
    studyLanguage === interfaceLanguage ? getMeaningLanguage(studyLanguage) : studyLanguage;
  return (categoryId) => ({
    title: CATEGORY_NAMES[categoryId][interfaceLanguage],
    subtitle: CATEGORY_NAMES[categoryId][subtitleLanguage],
  });
}

export function CategoryList(): ReactElement {
  const { t } = useTranslation();
  const getTitles = useCategoryTitles();
  return (
    <QueryView query={useCategoryCounts()}>
      {(counts) => (
        <CardList
          items={counts}
          getKey={({ categoryId }) => categoryId}
          renderRow={({ categoryId, wordCount }) => (
            <ListRow
              {...CATEGORY_ICONS[categoryId]}
              title={getTitles(categoryId).title}
              subtitle={`${getTitles(categoryId).subtitle} · ${t('learn.wordCount', { count: wordCount })}`}
              onPress={() => openCategory(categoryId)}
            />
          )}
        />
      )}
    </QueryView>
  );
}
