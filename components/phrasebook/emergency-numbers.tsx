import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { HalfWidthCell } from '@/components/ui/half-width-cell';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { showToast } from '@/hooks/toast';
import { useServices } from '@/hooks/use-services';
import { EMERGENCY_NUMBERS } from '@/lib/phrasebook/phrase';

export function EmergencyNumbers(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();

  function dialNumber(number: string): void {
    device
      .openDialer(number)
      .catch(() => showToast({ kind: 'error', message: t('phrasebook.callFailed', { number }) }));
  }

  return (
    <View role="group" aria-label={t('phrasebook.numbers')} className="-m-1.5 mb-1.5 flex-row flex-wrap">
      {EMERGENCY_NUMBERS.map(({ service, number }) => (
        <HalfWidthCell key={number}>
          <Touchable
            aria-label={t('phrasebook.call', { number, service: t(`phrasebook.${service}`) })}
            onPress={() => dialNumber(number)}
            className="grow rounded-option bg-red-soft px-3 py-2.5"
          >
            <View className="flex-row items-center justify-between">
              <Typography variant="title">{number}</Typography>
              <Icon name="call" color="red" />
            </View>
            <Typography variant="small" color="secondary">
              {t(`phrasebook.${service}`)}
            </Typography>
          </Touchable>
        </HalfWidthCell>
      ))}
    </View>
  );
}
