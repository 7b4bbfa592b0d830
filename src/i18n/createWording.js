import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { es } from 'date-fns/locale/es';
import { tr } from 'date-fns/locale/tr';

const DATE_LOCALES = { en: enUS, tr, es };

/** Everything that turns data into words in one language. */
export function createWording({ t, language, uses24Hours, year }) {
  const write = (dayTime, pattern) =>
    format(new Date(dayTime), pattern, { locale: DATE_LOCALES[language] });

  // Local noon is the same calendar day in every zone and across every clock change.
  const writeDay = (day, pattern) => write(`${day}T12:00`, pattern);
  const dayAs = (style, day) =>
    writeDay(day, t(day.startsWith(year) ? `date.${style}` : `date.${style}WithYear`));
  const capitalised = (text) => text[0].toUpperCase() + text.slice(1);
  const shortDay = (day) => dayAs('short', day);

  return {
    t,
    language,
    shortDay,
    longDay: (day) => capitalised(dayAs('long', day)),
    weekday: (day) => capitalised(writeDay(day, 'EEE')),
    dayInWeek: (day) => capitalised(writeDay(day, t('date.inWeek'))),
    clockTime: (time) => (uses24Hours ? time : write(`2001-01-01T${time}`, t('date.twelveHours'))),
    /** Words for a message from the rules or services: `{ key, values?, day? }`. */
    say: ({ key, values, day }) => t(key, { ...values, date: day && shortDay(day) }),
  };
}
