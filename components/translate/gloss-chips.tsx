import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { mergeClassNames } from '@/components/ui/class-names';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { openWord } from '@/hooks/navigation';
import { useAppData } from '@/hooks/use-app-data';
import type { Direction } from '@/lib/language';
import { findGlossReference } from '@/lib/translation/dictionary-glosses';
import type { Gloss } from '@/lib/translation/types';

const CHIP_CLASS_NAME =
  'min-h-11 min-w-12 max-w-full items-center rounded-chip border border-border px-2.5 py-1.5';

function GlossChip({ gloss, direction }: { gloss: Gloss; direction: Direction }): ReactElement {
  const { t } = useTranslation();
  const { dictionary } = useAppData();
  const { source, target, entryId } = gloss;
  const meaning = target ?? t('translate.unknownWord');
  const label = `${source}, ${meaning}`;
  const content = (
    <>
      <Typography weight={600} className="max-w-full">
        {source}
      </Typography>
      <Typography variant="small" color={target === null ? 'amber' : 'muted'} className="max-w-full">
        {meaning}
      </Typography>
    </>
  );
  if (!entryId) {
    return (
      <View
        accessible
        className={mergeClassNames(CHIP_CLASS_NAME, target === null && 'border-dashed border-amber')}
      >
        {content}
      </View>
    );
  }
  return (
    <Touchable
      aria-label={label}
      onPress={() =>
        void findGlossReference(dictionary, { source, entryId }, direction).then((word) =>
          openWord(word, source),
        )
      }
      className={mergeClassNames(CHIP_CLASS_NAME, 'bg-surface')}
    >
      {content}
    </Touchable>
  );
}

/** A chip for each word. One that has a dictionary entry opens it. */
export function GlossChips({ glosses, direction }: { glosses: Gloss[]; direction: Direction }): ReactElement {
  return (
    <View className="flex-row flex-wrap gap-2">
      {glosses.map((gloss, index) => (
        <GlossChip key={index} gloss={gloss} direction={direction} />
      ))}
    </View>
  );
}
