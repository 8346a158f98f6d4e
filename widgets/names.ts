/** Android stores these names with each placed widget, so a released name never changes. */
export const WIDGET_NAMES = { card: 'DailyWordCard', row: 'DailyWordRow' };
