import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Typography } from '@/components/ui/typography';
import { useSetting } from '@/hooks/use-settings';
import { usePalette } from '@/hooks/use-theme';
import type { DailyActivity } from '@/lib/storage/daily-activity';

const PLOT_HEIGHT = 96;
const EMPTY_BAR_HEIGHT = 2;
const BAR_WIDTH_RATIO = 0.62;
const AXIS_STEP = 10;

/** One bar for each day, with a dashed line at the current goal. */
export function ActivityBars({ days }: { days: readonly DailyActivity[] }): ReactElement {
  const palette = usePalette();
  const dailyGoal = useSetting('dailyGoal');
  const [width, setWidth] = useState(0);
  const maximum =
    Math.ceil(Math.max(2 * dailyGoal, ...days.map((day) => day.wordsStudied)) / AXIS_STEP) * AXIS_STEP;
  const slotWidth = width / days.length;
  const barWidth = slotWidth * BAR_WIDTH_RATIO;
  const getHeight = (count: number): number => (count / maximum) * PLOT_HEIGHT;
  const goalY = PLOT_HEIGHT - getHeight(dailyGoal);

  return (
    <View className="flex-row gap-2">
      <View className="-my-2 min-w-5 items-end justify-between">
        {[maximum, maximum / 2, 0].map((tick) => (
          <Typography key={tick} variant="micro" weight={400} color="muted" maxFontSizeMultiplier={1.5}>
            {tick}
          </Typography>
        ))}
      </View>
      <View className="flex-1" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <Svg width={width} height={PLOT_HEIGHT}>
          <Line x2={width} y1={0.5} y2={0.5} stroke={palette.border} />
          <Line x2={width} y1={goalY} y2={goalY} stroke={palette.outline} strokeDasharray="3 4" />
          {days.map(({ date, wordsStudied, isGoalMet }, index) => {
            const height = Math.max(EMPTY_BAR_HEIGHT, getHeight(wordsStudied));
            return (
              <Rect
                key={date}
                x={index * slotWidth + (slotWidth - barWidth) / 2}
                y={PLOT_HEIGHT - height}
                width={barWidth}
                height={height}
                rx={Math.min(barWidth, height) / 2}
                fill={isGoalMet ? palette.blue : palette.outline}
              />
            );
          })}
        </Svg>
      </View>
    </View>
  );
}
