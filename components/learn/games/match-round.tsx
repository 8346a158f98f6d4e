import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { ScreenScrollView } from '@/components/ui/screen';
import { Typography } from '@/components/ui/typography';
import { useAnswerRecorder } from '@/hooks/use-answer-recorder';
import { useServices } from '@/hooks/use-services';
import type { Entry } from '@/lib/dictionary/entry';
import { getPressOutcome, isSameTile, type MatchRound as Round, type MatchTile } from '@/lib/study/match';
import type { Answer, RoundResult } from '@/lib/study/rounds';
import { formatDuration } from '@/lib/study/stopwatch';

import type { AnswerStatus } from './answer-surface';
import { DoubleTapGuard } from './double-tap-guard';
import type { RoundProps } from './game-screen';
import { MatchGrid } from './match-grid';
import { MatchResult } from './match-result';
import { RoundHeader } from './round-header';

const TIMER_REFRESH_MS = 250;
const MISMATCH_VISIBLE_MS = 700;

function ElapsedTime({ getSeconds }: { getSeconds(): number }): ReactElement {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setSeconds(getSeconds()), TIMER_REFRESH_MS);
    return () => clearInterval(timer);
  }, [getSeconds]);
  const time = formatDuration(seconds);
  return (
    <View
      accessible
      role="timer"
      aria-label={t('games.elapsedTime', { time })}
      className="min-h-9 min-w-[78px] flex-row items-center gap-1 rounded-full bg-amber-soft px-3"
    >
      <Icon name="timer-outline" size={16} color="amber" />
      <Typography weight={600} color="amber">
        {time}
      </Typography>
    </View>
  );
}

export function MatchRound({ round, source, onNewRound }: RoundProps<Round>): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { submitAnswer, getElapsedSeconds } = useAnswerRecorder('match', source);
  const [answers, setAnswers] = useState<Answer[]>([]);
  const [selectedTile, setSelectedTile] = useState<MatchTile | null>(null);
  const [mismatchedTiles, setMismatchedTiles] = useState<MatchTile[]>([]);
  const [missedEntries, setMissedEntries] = useState<Entry[]>([]);
  const [result, setResult] = useState<RoundResult>();
  const total = round.columns.tl.length;

  useEffect(() => {
    if (mismatchedTiles.length === 0) return;
    const timer = setTimeout(() => setMismatchedTiles([]), MISMATCH_VISIBLE_MS);
    return () => clearTimeout(timer);
  }, [mismatchedTiles]);

  /** The game is timed, so a pair is marked at once, and unmarked if it cannot be stored. */
  async function recordMatch(entry: Entry): Promise<void> {
    const answer = { entry, isCorrect: !missedEntries.includes(entry) };
    const allAnswers = [...answers, answer];
    setAnswers(allAnswers);
    const outcome = await submitAnswer({
      stepKey: entry.id,
      answer,
      finalAnswers: allAnswers.length === total ? allAnswers : undefined,
    });
    if (outcome.status === 'stored') setResult(outcome.result);
    if (outcome.status === 'failed') setAnswers((current) => current.filter((other) => other !== answer));
  }

  function handlePress(tile: MatchTile): void {
    const outcome = getPressOutcome(selectedTile, tile);
    setSelectedTile(outcome === 'select' ? tile : null);
    setMismatchedTiles(outcome === 'mismatch' && selectedTile ? [selectedTile, tile] : []);
    if (outcome === 'select' || !selectedTile) return;
    device.playHaptic(outcome === 'match' ? 'success' : 'error');
    AccessibilityInfo.announceForAccessibility(t(outcome === 'match' ? 'games.correct' : 'games.incorrect'));
    if (outcome === 'match') void recordMatch(tile.entry);
    else setMissedEntries([...missedEntries, selectedTile.entry]);
  }

  function getStatus(tile: MatchTile): AnswerStatus {
    if (answers.some(({ entry }) => entry === tile.entry)) return 'matched';
    if (isSameTile(tile, selectedTile)) return 'selected';
    return mismatchedTiles.some((other) => isSameTile(tile, other)) ? 'incorrect' : 'idle';
  }

  return (
    <DoubleTapGuard stepKey={result ? 'result' : 'grid'}>
      {result ? (
        <MatchResult round={round} seconds={result.durationSeconds} onNewRound={onNewRound} />
      ) : (
        <>
          <RoundHeader position={answers.length} total={total}>
            <ElapsedTime getSeconds={getElapsedSeconds} />
          </RoundHeader>
          <ScreenScrollView contentContainerClassName="pb-3">
            <View className="flex-row items-baseline gap-3">
              <Typography role="heading" variant="heading" weight={700} className="flex-1">
                {t('games.matchTitle')}
              </Typography>
              <Typography variant="small" color="muted">
                {t('games.pairProgress', { matched: answers.length, total })}
              </Typography>
            </View>
            <MatchGrid columns={round.columns} getStatus={getStatus} onPress={handlePress} />
            {round.bestSeconds !== null && (
              <View className="flex-row items-center justify-center gap-2">
                <Icon name="trophy-outline" size={16} color="muted" />
                <Typography variant="small" color="muted">
                  {t('learn.bestTime', { time: formatDuration(round.bestSeconds) })}
                </Typography>
              </View>
            )}
          </ScreenScrollView>
        </>
      )}
    </DoubleTapGuard>
  );
}
