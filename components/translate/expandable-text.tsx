import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Typography } from '@/components/ui/typography';
import { splitParagraphs } from '@/lib/translation/share-content';

const COLLAPSED_LENGTH = 160;
const COLLAPSED_LINE_COUNT = 4;

/** Plain text that shows only its beginning at first, so that the actions below stay in reach. */
export function ExpandableText({ text }: { text: string }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const beginning = Array.from(splitParagraphs(text).slice(0, COLLAPSED_LINE_COUNT).join('\n'))
    .slice(0, COLLAPSED_LENGTH)
    .join('');
  const isTruncated = beginning !== splitParagraphs(text).join('\n');
  return (
    <View className="gap-1">
      <Typography selectable variant="reading">
        {isTruncated && !isExpanded ? `${beginning}…` : text}
      </Typography>
      {isTruncated && (
        <Button
          isCompact
          variant="ghost"
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'translate.showLess' : 'translate.showAll')}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-mb-2"
        />
      )}
    </View>
  );
}
