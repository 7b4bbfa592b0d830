export const MODE_ICONS = { morning: 'white-balance-sunny', evening: 'weather-night' };

export const SCREEN_ICONS = {
  Today: 'calendar-today',
  AllTasks: 'format-list-checks',
  Settings: 'cog-outline',
};
