import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/ui/card';
import { FuriganaText } from '@/components/ui/furigana-text';
import { Typography } from '@/components/ui/typography';
import { openWord } from '@/hooks/navigation';
import { useReadingAids } from '@/hooks/use-settings';
import type { Entry } from '@/lib/dictionary/entry';
import { getKanaReading, getSpokenText } from '@/lib/dictionary/sense-text';
import { getSenseRomaji } from '@/lib/japanese/romaji';

import { MeaningRow } from './meaning-row';

/** The Japanese meanings of a Tagalog entry. */
export function SenseList({ entry }: { entry: Entry }): ReactElement {
  const { showsJapaneseAids } = useReadingAids();
  return (
    <ListCard>
      {entry.senses.map((sense, index) => (
        <MeaningRow
          key={sense.ja}
          index={index}
          spokenText={getSpokenText(sense)}
          language="ja"
          onPress={() => openWord({ entryId: entry.id, japaneseWord: sense.ja })}
        >
          <View className="flex-row flex-wrap items-end gap-x-3">
            <FuriganaText
              text={sense.ja}
              reading={showsJapaneseAids ? getKanaReading(sense) : null}
              variant="heading"
              weight={400}
            />
            {showsJapaneseAids && (
              <Typography variant="small" color="muted" className="shrink pb-0.5">
                {getSenseRomaji(sense)}
              </Typography>
            )}
          </View>
          {sense.note !== null && (
            <Typography variant="small" color="muted">
              {sense.note}
            </Typography>
          )}
        </MeaningRow>
      ))}
    </ListCard>
  );
}
