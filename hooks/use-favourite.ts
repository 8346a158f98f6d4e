import type { WordReference } from '@/lib/dictionary/word-reference';
import { isFavourite, toggleFavourite } from '@/lib/storage/favourites';

import { useServices } from './use-services';
import { useUserMutation, useUserQuery } from './use-user-data';

export interface FavouriteState {
  isFavourite: boolean;
  toggleFavourite(): void;
}

export function useFavourite(word: WordReference): FavouriteState {
  const { device } = useServices();
  const { data } = useUserQuery(['favourite', word.entryId], (database) =>
    isFavourite(database, word.entryId),
  );
  const toggle = useUserMutation(toggleFavourite);
  return {
    isFavourite: data ?? false,
    toggleFavourite() {
      device.playHaptic('selection');
      toggle.mutate(word);
    },
  };
}
