import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated from 'react-native-reanimated';

import { IconButton } from '@/components/ui/icon-button';
import { useFavourite } from '@/hooks/use-favourite';
import { usePulse } from '@/hooks/use-motion';
import type { WordReference } from '@/lib/dictionary/word-reference';

interface FavouriteButtonProps {
  word: WordReference;
  variant: 'plain' | 'raised' | 'onHeroSubtle';
}

export function FavouriteButton({ word, variant }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation();
  const { isFavourite, toggleFavourite } = useFavourite(word);
  const { pulseStyle, startPulse } = usePulse();
  // Pink has too little contrast on the hero card.
  const isPink = isFavourite && variant !== 'onHeroSubtle';
  return (
    <Animated.View style={pulseStyle}>
      <IconButton
        icon={isFavourite ? 'heart' : 'heart-outline'}
        label={t('word.favourite')}
        variant={variant}
        color={isPink ? 'pink' : undefined}
        isSelected={isFavourite}
        onPress={() => {
          startPulse();
          toggleFavourite();
        }}
      />
    </Animated.View>
  );
}
