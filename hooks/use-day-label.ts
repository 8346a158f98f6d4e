import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

import { formatDate } from '@/lib/i18n/format';

import { useSetting } from './use-settings';
import { useToday } from './use-today';

/** Returns a function that names the local day of an ISO instant: "Today", "Yesterday" or "Jan 8". */
export function useDayLabel(): (instant: string) => string {
  const { t } = useTranslation();
  const language = useSetting('interfaceLanguage');
  const today = parseISO(useToday());
  return (instant) => {
    const date = new Date(instant);
    const ageInDays = differenceInCalendarDays(today, date);
    if (ageInDays === 0) return t('common.today');
    return ageInDays === 1 ? t('common.yesterday') : formatDate(date, language, today);
  };
}
