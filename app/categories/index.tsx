import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AdSlot } from '@/components/ads/ad-slot';
import { CategoryList } from '@/components/learn/category-list';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';

export default function CategoriesRoute(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader title={t('learn.categories')} />
      <CategoryList />
      <AdSlot />
    </Screen>
  );
}
