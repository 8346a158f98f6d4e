import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Typography } from '@/components/ui/typography';
import type { Derivation } from '@/lib/dictionary/types';

interface InflectionNoteProps {
  derivation: Derivation;
  headword: string;
  root: string | null;
}

/** Explains how the typed form comes from the headword. */
export function InflectionNote({ derivation, headword, root }: InflectionNoteProps): ReactElement {
  const { t } = useTranslation();
  const steps = derivation.steps
    .map((step) => t(`grammar.${step}`).toLowerCase())
    .join(t('dictionary.stepSeparator'));
  const components = {
    form: (
      <Typography color="blue" weight={600}>
        {derivation.form}
      </Typography>
    ),
    headword: <Typography weight={600}>{headword}</Typography>,
  };
  return (
    <View className="flex-row items-center gap-3 rounded-chip bg-blue-soft px-3.5 py-2.5">
      <Icon name="git-branch-outline" size={18} color="blue" />
      <Typography variant="small" className="flex-1">
        <Trans i18nKey="dictionary.derivation" values={{ steps }} components={components} />
        {root ? ` ${t('dictionary.derivationRoot', { root })}` : null}
      </Typography>
    </View>
  );
}
