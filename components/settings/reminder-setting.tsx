import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow } from '@/components/ui/list-row';
import { NoticeBanner } from '@/components/ui/notice-banner';
import { ToggleSwitch } from '@/components/ui/toggle-switch';
import { Touchable } from '@/components/ui/touchable';
import { Typography } from '@/components/ui/typography';
import { useReminderSwitch } from '@/hooks/use-reminder';
import { useServices } from '@/hooks/use-services';
import { useSetting, useUpdateSettings } from '@/hooks/use-settings';
import { useThemeName } from '@/hooks/use-theme';

export function ReminderSetting(): ReactElement {
  const { t } = useTranslation();
  const { device, TimePicker } = useServices();
  const theme = useThemeName();
  const time = useSetting('reminderTime');
  const updateSettings = useUpdateSettings();
  const { isOn, isBlocked, setIsOn } = useReminderSwitch();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  return (
    <View>
      <ListRow icon="notifications" tone="amber" title={t('reminder.title')}>
        <View className="max-w-[50%] flex-row flex-wrap items-center justify-end gap-x-1">
          <Touchable
            aria-label={t('reminder.changeTime', { time })}
            aria-expanded={isPickerOpen}
            onPress={() => setIsPickerOpen(!isPickerOpen)}
            className="min-h-11 justify-center px-2"
          >
            <Typography weight={600} color={isOn ? 'blue' : 'muted'}>
              {time}
            </Typography>
          </Touchable>
          <ToggleSwitch label={t('reminder.title')} isOn={isOn} onChange={setIsOn} />
        </View>
      </ListRow>
      {isPickerOpen && (
        <TimePicker
          label={t('reminder.time')}
          time={time}
          theme={theme}
          onChange={(reminderTime) => updateSettings({ reminderTime })}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {isBlocked && (
        <View className="px-3 pb-3">
          <NoticeBanner
            tone="amber"
            icon="notifications-off"
            title={t('reminder.blockedTitle')}
            message={t('reminder.blockedMessage')}
            action={{ label: t('common.openSettings'), onPress: () => void device.openAppSettings() }}
          />
        </View>
      )}
    </View>
  );
}
