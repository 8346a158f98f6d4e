import type { ReactElement } from 'react';

import { FlashcardRound } from '@/components/learn/games/flashcard-round';
import { GameScreen } from '@/components/learn/games/game-screen';
import { loadFlashcardRound } from '@/lib/study/flashcards';

export default function FlashcardsRoute(): ReactElement {
  return <GameScreen game="flashcards" loadRound={loadFlashcardRound} RoundView={FlashcardRound} />;
}
