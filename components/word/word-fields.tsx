import { useState, type ReactElement } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CATEGORY_ICONS } from '@/components/dictionary/category-icons';
import { CategorySheet } from '@/components/dictionary/category-sheet';
import { ChoiceChip } from '@/components/ui/choice-chip';
import { FormField } from '@/components/ui/form-field';
import { GroupLabel } from '@/components/ui/group-label';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { useSetting } from '@/hooks/use-settings';
import { CATEGORY_NAMES } from '@/lib/dictionary/categories';
import { MAX_WORD_LENGTH, USER_PARTS_OF_SPEECH, type UserWordInput } from '@/lib/dictionary/user-word';

interface FieldProps {
  control: Control<UserWordInput>;
}

export function WordTextField({
  control,
  name,
}: FieldProps & { name: 'tl' | 'ja' | 'reading' }): ReactElement {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange },
    fieldState: { error },
  } = useController({ control, name });
  const isMissing = name !== 'reading' && error?.message === 'required';
  const errorText = isMissing ? t(`word.required-${name}`) : t('word.tooLong', { limit: MAX_WORD_LENGTH });
  return (
    <FormField
      ref={ref}
      label={name === 'reading' ? t('word.reading') : t(`common.${name}`)}
      hint={t(name === 'reading' ? 'common.optional' : 'common.required')}
      placeholder={t(`word.placeholder-${name}`)}
      isJapanese={name !== 'tl'}
      autoCapitalize="none"
      autoCorrect={name !== 'tl'}
      value={value}
      onChangeText={onChange}
      error={error && errorText}
    />
  );
}

export function PartOfSpeechField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const { value, onChange } = useController({ control, name: 'pos' }).field;
  return (
    <View className="gap-2">
      <GroupLabel label={t('word.partOfSpeech')} />
      <View role="radiogroup" aria-label={t('word.partOfSpeech')} className="flex-row flex-wrap gap-2">
        {USER_PARTS_OF_SPEECH.map((pos) => (
          <ChoiceChip
            key={pos}
            label={t(`grammar.${pos}`)}
            isSelected={pos === value}
            onPress={() => onChange(pos === value ? null : pos)}
          />
        ))}
      </View>
    </View>
  );
}

export function CategoryField({ control }: FieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useSetting('interfaceLanguage');
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const { value, onChange } = useController({ control, name: 'categoryId' }).field;
  const categoryName = value ? CATEGORY_NAMES[value][language] : t('word.noCategory');
  return (
    <View className="gap-2">
      <GroupLabel label={t('word.category')} />
      <Touchable
        aria-label={`${t('word.category')}: ${categoryName}`}
        onPress={() => setIsSheetVisible(true)}
        className="min-h-[54px] flex-row items-center gap-3 rounded-control border border-outline bg-surface px-4"
      >
        {value && <Icon name={CATEGORY_ICONS[value].icon} color={CATEGORY_ICONS[value].tone} />}
        <Typography variant="reading" color={value ? 'text' : 'muted'} className="flex-1">
          {categoryName}
        </Typography>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      <CategorySheet
        isVisible={isSheetVisible}
        selectedId={value}
        onSelect={onChange}
        onClear={() => onChange(null)}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  );
}
