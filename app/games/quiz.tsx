import type { ReactElement } from 'react';

import { QuizRound } from '@/components/learn/games/quiz-round';
import { GameScreen } from '@/components/learn/games/game-screen';
import { loadQuizRound } from '@/lib/study/quiz';

export default function QuizRoute(): ReactElement {
  return <GameScreen game="quiz" loadRound={loadQuizRound} RoundView={QuizRound} />;
}
