import { router } from 'expo-router';

import type { IconName } from '@/components/ui/icon';
import type { Game } from '@/lib/study/rounds';
import type { StudySource } from '@/lib/study/sources';
import type { Tone } from '@/lib/theme';

export const GAME_ICONS: Record<Game, { icon: IconName; tone: Tone }> = {
  quiz: { icon: 'help-circle', tone: 'blue' },
  flashcards: { icon: 'albums', tone: 'pink' },
  spelling: { icon: 'create', tone: 'amber' },
  match: { icon: 'extension-puzzle', tone: 'green' },
};

export function openGame(game: Game, source: StudySource): void {
  router.push({ pathname: `/games/${game}`, params: { source } });
}
