import type { ReactElement } from 'react';

import { GameScreen } from '@/components/learn/games/game-screen';
import { SpellingRound } from '@/components/learn/games/spelling-round';
import { useAppData } from '@/hooks/use-app-data';
import { useSetting } from '@/hooks/use-settings';
import { loadSpellingRound } from '@/lib/study/spelling';

export default function SpellingRoute(): ReactElement {
  const { speaker } = useAppData();
  const language = useSetting('studyLanguage');
  // A speech engine that fails to list its voices must not stop the game.
  const hasVoice = (): Promise<boolean> => speaker.hasVoice(language).catch(() => false);
  return (
    <GameScreen
      game="spelling"
      loadRound={async (context) => loadSpellingRound(context, await hasVoice())}
      RoundView={SpellingRound}
    />
  );
}
