import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Skeleton } from '@/components/ui/skeleton';
import type { Game } from '@/lib/study/rounds';

/** The heights of each game's prompt and answer rows. */
const BLOCK_HEIGHTS: Record<Game, number[]> = {
  quiz: [150, 62, 62, 62, 62],
  spelling: [150, 58],
  flashcards: [480],
  match: [84, 84, 84, 84, 84, 84],
};

export function RoundSkeleton({ game }: { game: Game }): ReactElement {
  return (
    <Skeleton>
      {BLOCK_HEIGHTS[game].map((height, index) => (
        <View key={index} className="mb-3 rounded-card bg-raised" style={{ height }} />
      ))}
    </Skeleton>
  );
}
