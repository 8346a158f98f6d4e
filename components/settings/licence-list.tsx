import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import licences from '@/assets/generated/licences.json';
import { BottomSheet } from '@/components/ui/bottom-sheet';
import { CardList } from '@/components/ui/card-list';
import { Icon } from '@/components/ui/icon';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import type { Licence } from '@/lib/licence';

export function LicenceList(): ReactElement {
  const { t } = useTranslation();
  const [openLicence, setOpenLicence] = useState<Licence | null>(null);
  return (
    <>
      <CardList
        items={licences}
        getKey={({ name }) => name}
        getGroupLabel={({ group }) => t(`about.licenceGroup-${group}`)}
        renderRow={(licence) => (
          <Touchable
            feedback="fill"
            onPress={() => setOpenLicence(licence)}
            className="min-h-[60px] flex-row items-center gap-3 px-4 py-2"
          >
            <View className="flex-1">
              <Typography weight={500}>{licence.name}</Typography>
              <Typography variant="small" color="muted">
                {licence.identifier}
              </Typography>
            </View>
            <Icon name="chevron-forward" size={18} color="muted" />
          </Touchable>
        )}
      />
      <BottomSheet
        isVisible={openLicence !== null}
        title={openLicence?.name ?? ''}
        onClose={() => setOpenLicence(null)}
      >
        <Typography variant="small" color="secondary" selectable>
          {openLicence?.text}
        </Typography>
      </BottomSheet>
    </>
  );
}
