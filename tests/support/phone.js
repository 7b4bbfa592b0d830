/** The device's settings and system events, as a test controls them. */
export const phone = {
  reset() {
    this.locale = { languageCode: 'en' };
    this.calendar = { firstWeekday: 2, uses24hourClock: true, timeZone: 'Europe/Istanbul' };
    this.appStateListeners = new Set();
    this.backListeners = new Set();
  },
  resume() {
    this.appStateListeners.forEach((listener) => listener('active'));
  },
  /** True if the app took the press; false means that Android would leave the app. */
  pressBack() {
    return [...this.backListeners].reverse().some((listener) => listener());
  },
};
