// Converts between instants and a named zone's wall clock. Date's local getters are not used:
// Hermes keeps the zone it started in, so they go wrong after travel.
import { DAY_MS } from './days';

const formatters = new Map();

function formatterFor(timeZone) {
  if (!formatters.has(timeZone)) {
    // Hermes on iOS accepts some zone names only after a default formatter has met them.
    new Intl.DateTimeFormat();
    const fields = { month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };
    const options = { timeZone, hourCycle: 'h23', year: 'numeric', ...fields };
    formatters.set(timeZone, new Intl.DateTimeFormat('en-US', options));
  }
  return formatters.get(timeZone);
}

export function wallClockAt(instant, zone) {
  const [month, date, year, hour, minute] = formatterFor(zone).format(instant).match(/\d+/g);
  return { day: `${year}-${month}-${date}`, time: `${hour}:${minute}` };
}

const asUtc = ({ day, time }) => Date.parse(`${day}T${time}:00Z`);

/** A time that clocks repeat is its first pass. A time that they skip moves on by the gap. */
export function instantAt(wallClock, zone) {
  const wanted = asUtc(wallClock);
  const offsetAt = (instant) => asUtc(wallClockAt(instant, zone)) - instant;
  const byOldOffset = wanted - offsetAt(wanted - DAY_MS);
  const reads = (instant) => instant + offsetAt(instant) === wanted;
  if (reads(byOldOffset)) return byOldOffset;
  const byNewOffset = wanted - offsetAt(wanted + DAY_MS);
  return reads(byNewOffset) ? byNewOffset : byOldOffset;
}

/** Everything the rules need to know about "now". */
export const momentAt = (instant, zone) => ({
  instant,
  zone,
  stamp: new Date(instant).toISOString(),
  ...wallClockAt(instant, zone),
});
