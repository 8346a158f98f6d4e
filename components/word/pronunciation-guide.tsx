import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Typography } from '@/components/ui/typography';
import { useReadingAids } from '@/hooks/use-settings';
import type { Entry } from '@/lib/dictionary/entry';
import { getKatakanaGuide, splitSyllables } from '@/lib/tagalog/pronunciation';

/** クマーイン and ku·MA·in, on a hero card. A phrase shows no syllables. */
export function PronunciationGuide({ entry }: { entry: Entry }): ReactElement {
  const { showsTagalogAids } = useReadingAids();
  const katakana = showsTagalogAids ? getKatakanaGuide(entry.stressedTl, entry.labels) : null;
  const syllables = entry.tl.includes(' ') ? [] : splitSyllables(entry.stressedTl, entry.labels);
  return (
    <View className="flex-row flex-wrap gap-x-3">
      {katakana !== null && (
        <Typography color="white" className="shrink">
          {katakana}
        </Typography>
      )}
      {syllables.length > 1 && (
        <Typography color="white" className="shrink">
          {syllables.map(({ text, isStressed }, index) => (
            <Typography key={index} weight={isStressed ? 700 : 400}>
              {index > 0 && '·'}
              {isStressed ? text.toUpperCase() : text}
            </Typography>
          ))}
        </Typography>
      )}
    </View>
  );
}
