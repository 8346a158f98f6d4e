import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconSquare } from '@/components/ui/icon-square';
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
      {/* Unlike a ListRow, this wraps: with large text the controls move below the title. */}
      <View className="min-h-[60px] flex-row flex-wrap content-center items-center justify-end px-4 py-2">
        <View className="max-w-full grow flex-row items-center gap-3">
          <IconSquare icon="notifications" tone="amber" size={36} />
          <Typography weight={500} className="shrink">
            {t('reminder.title')}
          </Typography>
        </View>
        <View className="flex-row items-center gap-1">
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
      </View>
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
