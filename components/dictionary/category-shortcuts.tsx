import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useCategoryTitles } from '@/components/learn/category-list';
import { Card } from '@/components/ui/card';
import { HalfWidthCell } from '@/components/ui/half-width-cell';
import { ListRow } from '@/components/ui/list-row';
import { openCategory } from '@/hooks/navigation';
import type { CategoryId } from '@/lib/dictionary/categories';

import { CATEGORY_ICONS } from './category-icons';
import { SeeAllLabel } from './see-all-label';

const SHORTCUT_CATEGORY_IDS: CategoryId[] = [
  'greetings',
  'health',
  'government',
  'work',
  'food',
  'transport',
];

export function CategoryShortcuts(): ReactElement {
  const { t } = useTranslation();
  const getTitles = useCategoryTitles();
  return (
    <View className="gap-2">
      <SeeAllLabel label={t('learn.categories')} onPress={() => router.push('/categories')} />
      <View className="-m-1.5 flex-row flex-wrap">
        {SHORTCUT_CATEGORY_IDS.map((categoryId) => (
          <HalfWidthCell key={categoryId}>
            <Card className="grow justify-center p-0">
              <ListRow
                {...CATEGORY_ICONS[categoryId]}
                {...getTitles(categoryId)}
                onPress={() => openCategory(categoryId)}
              />
            </Card>
          </HalfWidthCell>
        ))}
      </View>
    </View>
  );
}
