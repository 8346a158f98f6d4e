import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { AdSlot } from '@/components/ads/ad-slot';
import { CategoryWords } from '@/components/learn/category-words';
import { Screen } from '@/components/ui/screen';
import { findCategoryId } from '@/lib/study/sources';

export default function CategoryRoute(): ReactElement {
  const categoryId = findCategoryId(useLocalSearchParams<{ id: string }>().id);
  if (!categoryId) return <Redirect href="/categories" />;
  return (
    <Screen>
      <CategoryWords categoryId={categoryId} />
      <AdSlot />
    </Screen>
  );
}
