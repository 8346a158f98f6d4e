import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { CATEGORY_ICONS } from '@/components/dictionary/category-icons';
import { CardList } from '@/components/ui/card-list';
import { ListRow } from '@/components/ui/list-row';
import { QueryView } from '@/components/ui/query-view';
import { useCategoryCounts } from '@/hooks/use-categories';
import { useSetting } from '@/hooks/use-settings';
import { CATEGORY_NAMES, type CategoryId } from '@/lib/dictionary/categories';
import { LANGUAGES } from '@/lib/language';
import type { InterfaceLanguage } from '@/lib/settings';

/** Names a category in the interface language, with its other Tagalog and Japanese names beneath. */
export function getCategoryTitles(
  categoryId: CategoryId,
  interfaceLanguage: InterfaceLanguage,
): { title: string; subtitle: string } {
  const names = CATEGORY_NAMES[categoryId];
  const otherLanguages = LANGUAGES.filter((language) => language !== interfaceLanguage);
  return {
    title: names[interfaceLanguage],
    subtitle: otherLanguages.map((language) => names[language]).join(' · '),
  };
}

export function CategoryList(): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('interfaceLanguage');
  return (
    <QueryView query={useCategoryCounts()}>
      {(counts) => (
        <CardList
          items={counts}
          getKey={({ categoryId }) => categoryId}
          renderRow={({ categoryId, wordCount }) => (
            <ListRow
              {...CATEGORY_ICONS[categoryId]}
              {...getCategoryTitles(categoryId, language)}
              value={t('learn.wordCount', { count: wordCount })}
              onPress={() => router.push({ pathname: '/categories/[id]', params: { id: categoryId } })}
            />
          )}
        />
      )}
    </QueryView>
  );
}
