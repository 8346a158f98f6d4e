import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo, ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button, type ButtonProps } from '@/components/ui/button';
import { IconSquare } from '@/components/ui/icon-square';
import { Typography } from '@/components/ui/typography';

interface FeedbackPanelProps {
  isCorrect: boolean;
  title: string;
  lines: string[];
  nextAction: ButtonProps;
}

/** The verdict on an answer, below the question. Its fill continues under the home bar. */
export function FeedbackPanel({ isCorrect, title, lines, nextAction }: FeedbackPanelProps): ReactElement {
  const insets = useSafeAreaInsets();
  const announcement = [title, ...lines].join(' ');
  useEffect(() => AccessibilityInfo.announceForAccessibility(announcement), [announcement]);
  return (
    <Animated.View
      entering={FadeInDown.duration(240)}
      style={{ maxHeight: '50%', marginBottom: -insets.bottom }}
    >
      <View
        className="shrink gap-3 rounded-t-hero border border-b-0 border-border bg-surface px-5 pt-4"
        style={{ paddingBottom: insets.bottom + 12 }}
      >
        <ScrollView contentContainerClassName="flex-row gap-3">
          <View>
            <IconSquare
              icon={isCorrect ? 'checkmark' : 'close'}
              tone={isCorrect ? 'green' : 'red'}
              size={44}
            />
          </View>
          <View className="flex-1">
            <Typography variant="strong">{title}</Typography>
            {lines.map((line) => (
              <Typography key={line} color="secondary">
                {line}
              </Typography>
            ))}
          </View>
        </ScrollView>
        <Button {...nextAction} />
      </View>
    </Animated.View>
  );
}
