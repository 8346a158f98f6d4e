import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { create } from 'zustand';

import { reconcileReminder } from '@/lib/reminder/reconcile';
import { isGoalMet } from '@/lib/storage/daily-activity';

import { showToast } from './toast';
import { useAppResume } from './use-app-resume';
import { useServices } from './use-services';
import { useSetting, useUpdateSettings } from './use-settings';
import { useToday } from './use-today';
import { useUserQuery } from './use-user-data';

/** `isBlocked`: the user wants the reminder, and the system does not allow notifications. */
const usePermissionStore = create(() => ({ isBlocked: false }));

export interface ReminderSwitch {
  isOn: boolean;
  isBlocked: boolean;
  /** Turning it on asks for permission first. */
  setIsOn(isOn: boolean): void;
}

export function useReminderSwitch(): ReminderSwitch {
  const { t } = useTranslation();
  const { reminders } = useServices();
  const updateSettings = useUpdateSettings();
  const { mutate: setIsOn } = useMutation({
    async mutationFn(shouldBeOn: boolean) {
      const isBlocked = shouldBeOn && (await reminders.requestPermission(t('reminder.title'))) !== 'granted';
      usePermissionStore.setState({ isBlocked });
      updateSettings({ reminderOn: shouldBeOn && !isBlocked });
    },
    onError: () => showToast({ kind: 'error', message: t('common.actionFailed') }),
  });
  return {
    isOn: useSetting('reminderOn'),
    isBlocked: usePermissionStore((state) => state.isBlocked),
    setIsOn,
  };
}

/** Reconciles the notifications on launch, on resume, when the goal is met and when a setting changes. Mount it once. */
export function useReminderSync(): void {
  const { t, i18n } = useTranslation();
  const { clock, reminders } = useServices();
  const updateSettings = useUpdateSettings();
  const isOn = useSetting('reminderOn');
  const time = useSetting('reminderTime');
  const dailyGoal = useSetting('dailyGoal');
  const today = useToday();
  const { data: isGoalMetToday } = useUserQuery(['goal-met', today, dailyGoal], (database) =>
    isGoalMet(database, today, dailyGoal),
  );

  const { mutate: reconcile } = useMutation({
    // Mutations with one scope run in order, so an earlier schedule never replaces a later one.
    scope: { id: 'reminder' },
    async mutationFn() {
      if (isGoalMetToday === undefined) return;
      const text = {
        channelName: t('reminder.title'),
        title: t('reminder.notificationTitle'),
        body: t('reminder.notificationBody', { count: dailyGoal }),
      };
      const state = { isOn, time, isGoalMetToday, now: clock.getNow(), text };
      if ((await reconcileReminder(reminders, state)) !== 'blocked') return;
      usePermissionStore.setState({ isBlocked: true });
      updateSettings({ reminderOn: false });
    },
    onError: () => showToast({ kind: 'error', message: t('reminder.scheduleFailed') }),
  });
  useEffect(() => reconcile(), [reconcile, isOn, time, dailyGoal, today, isGoalMetToday, i18n.language]);

  async function turnOnIfUnblocked(): Promise<void> {
    if (!usePermissionStore.getState().isBlocked) return;
    if ((await reminders.getPermissionState()) !== 'granted') return;
    usePermissionStore.setState({ isBlocked: false });
    updateSettings({ reminderOn: true });
  }
  useAppResume(() => {
    reconcile();
    void turnOnIfUnblocked();
  });
}
