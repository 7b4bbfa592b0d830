// In a browser, expo-localization gives neither the week's start nor the hour cycle.
export function readDeviceLocale() {
  const locale = new Intl.Locale(navigator.language);
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();
  // Firefox has no week data. Intl numbers Monday 1 and Sunday 7.
  const firstDay = locale.getWeekInfo?.().firstDay ?? 1;
  return { language: locale.language, firstWeekday: firstDay % 7, uses24Hours: !hour12 };
}
