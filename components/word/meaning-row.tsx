import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { IconSquare } from '@/components/ui/icon-square';
import { SpeakButton } from '@/components/ui/speak-button';
import { Touchable } from '@/components/ui/touchable';
import type { Language } from '@/lib/language';

interface MeaningRowProps {
  index: number;
  spokenText: string;
  language: Language;
  onPress(): void;
  children: ReactNode;
}

/** A numbered meaning; a press opens that word from the other language's side. */
export function MeaningRow({
  index,
  spokenText,
  language,
  onPress,
  children,
}: MeaningRowProps): ReactElement {
  return (
    <View className="flex-row items-center pr-2">
      <Touchable
        feedback="fill"
        onPress={onPress}
        className="min-h-[64px] flex-1 flex-row items-center gap-3 py-2.5 pl-4"
      >
        <IconSquare text={String(index + 1)} tone="blue" size={26} />
        <View className="flex-1">{children}</View>
      </Touchable>
      <SpeakButton text={spokenText} language={language} />
    </View>
  );
}
