import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EntryRow } from '@/components/dictionary/entry-row';
import { Button, type ButtonProps } from '@/components/ui/button';
import { Card, ListCard } from '@/components/ui/card';
import { GroupLabel } from '@/components/ui/group-label';
import { Icon } from '@/components/ui/icon';
import { ScreenFooter, ScreenScrollView } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Tag } from '@/components/ui/tag';
import { Typography } from '@/components/ui/typography';
import { useSetting } from '@/hooks/use-settings';
import { useDailySummary } from '@/hooks/use-study';
import type { Entry } from '@/lib/dictionary/entry';
import type { Game } from '@/lib/study/rounds';
import { formatDuration } from '@/lib/study/stopwatch';

interface ResultLayoutProps {
  game: Game;
  secondaryAction: ButtonProps;
  primaryAction: ButtonProps;
  children: ReactNode;
}

export function ResultLayout({
  game,
  secondaryAction,
  primaryAction,
  children,
}: ResultLayoutProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <ScreenHeader leading="close" title={t(`learn.${game}`)} />
      <ScreenScrollView>{children}</ScreenScrollView>
      <ScreenFooter>
        <View className="flex-row flex-wrap gap-2.5">
          <Button {...secondaryAction} variant="neutral" className="min-w-[45%] max-w-full grow" />
          <Button {...primaryAction} className="min-w-[45%] max-w-full grow" />
        </View>
      </ScreenFooter>
    </>
  );
}

export function RoundStatistics({ durationSeconds }: { durationSeconds: number }): ReactElement {
  const { t } = useTranslation();
  const { data: summary } = useDailySummary();
  const statistics = [
    { label: t('games.time'), value: formatDuration(durationSeconds) },
    { label: t('games.wordsToday'), value: summary?.wordsStudied },
    { label: t('games.streak'), value: summary && t('learn.days', { count: summary.streaks.current }) },
  ];
  return (
    <Card className="flex-row px-0 py-3">
      {statistics.map(({ label, value }, index) => (
        <View
          key={label}
          accessible
          className={index === 0 ? 'flex-1 px-1' : 'flex-1 border-l border-border px-1'}
        >
          <Typography variant="strong" className="text-center">
            {value ?? '–'}
          </Typography>
          <Typography variant="small" color="muted" className="text-center">
            {label}
          </Typography>
        </View>
      ))}
    </Card>
  );
}

interface ResultWordListProps {
  label: string;
  /** `mistakeLabel` says what went wrong with the word. */
  words: { entry: Entry; mistakeLabel?: string }[];
}

export function ResultWordList({ label, words }: ResultWordListProps): ReactElement {
  const isJapaneseFirst = useSetting('studyLanguage') === 'ja';
  return (
    <>
      <GroupLabel label={label} />
      <ListCard>
        {words.map(({ entry, mistakeLabel }) => (
          <EntryRow
            key={entry.id}
            entry={entry}
            japaneseWord={isJapaneseFirst ? entry.senses[0].ja : null}
            trailing={
              mistakeLabel && (
                <View className="max-w-[45%] flex-row items-center gap-1">
                  <Tag tone="red" label={mistakeLabel} />
                  <Icon name="chevron-forward" size={18} color="muted" />
                </View>
              )
            }
          />
        ))}
      </ListCard>
    </>
  );
}
