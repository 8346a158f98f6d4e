import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HalfWidthCell } from '@/components/ui/half-width-cell';
import { NavigationTile } from '@/components/ui/navigation-tile';
import { Tag } from '@/components/ui/tag';
import { useStudyQuery } from '@/hooks/use-study';
import { useUserQuery } from '@/hooks/use-user-data';
import { getBestMatchTime } from '@/lib/storage/game-results';
import { countDueCards } from '@/lib/study/flashcards';
import type { Game } from '@/lib/study/rounds';
import type { StudySource } from '@/lib/study/sources';
import { formatDuration } from '@/lib/study/stopwatch';

import { GAME_ICONS, openGame } from './game-links';

interface GameTileProps {
  game: Game;
  source: StudySource;
  subtitle?: string;
  badge?: ReactNode;
}

function GameTile({ game, source, subtitle, badge }: GameTileProps): ReactElement {
  const { t } = useTranslation();
  return (
    <HalfWidthCell>
      <NavigationTile
        {...GAME_ICONS[game]}
        title={t(`learn.${game}`)}
        subtitle={subtitle ?? t(`learn.${game}Subtitle`)}
        badge={<View className="absolute -right-1.5 -top-1">{badge}</View>}
        className="grow"
        onPress={() => openGame(game, source)}
      />
    </HalfWidthCell>
  );
}

export function GameTiles({ source }: { source: StudySource }): ReactElement {
  const { t } = useTranslation();
  const { data: dueCount = 0 } = useStudyQuery(['due-count'], countDueCards, source);
  const { data: bestSeconds = null } = useUserQuery(['best-match-time'], getBestMatchTime);
  return (
    <View className="-m-1.5 flex-row flex-wrap">
      <GameTile game="quiz" source={source} />
      <GameTile
        game="flashcards"
        source={source}
        badge={dueCount > 0 && <Tag tone="pink" label={t('learn.dueCount', { count: dueCount })} />}
      />
      <GameTile game="spelling" source={source} />
      <GameTile
        game="match"
        source={source}
        subtitle={
          bestSeconds === null ? undefined : t('learn.bestTime', { time: formatDuration(bestSeconds) })
        }
      />
    </View>
  );
}
