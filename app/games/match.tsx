import type { ReactElement } from 'react';

import { MatchRound } from '@/components/learn/games/match-round';
import { GameScreen } from '@/components/learn/games/game-screen';
import { loadMatchRound } from '@/lib/study/match';

export default function MatchRoute(): ReactElement {
  return <GameScreen game="match" loadRound={loadMatchRound} RoundView={MatchRound} />;
}
