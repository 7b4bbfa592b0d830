// Converts between instants and a named zone's wall clock. Date's local getters are not used:
// Hermes keeps the zone it started in, so they go wrong after travel.
import { DAY_MS } from './days';
import { remembered } from './remembered';

const formatterFor = remembered((timeZone) => {
  // Hermes on iOS accepts some zone names only after a default formatter has met them.
  new Intl.DateTimeFormat();
  const fields = { month: '2-digit', day: '2-digit', hour: '2-digit', minute: '2-digit' };
  const options = { timeZone, hourCycle: 'h23', year: 'numeric', ...fields };
  return new Intl.DateTimeFormat('en-US', options);
}, new Map());

export function wallClockAt(instant, zone) {
  const [month, date, year, hour, minute] = formatterFor(zone).format(instant).match(/\d+/g);
  return { day: `${year}-${month}-${date}`, time: `${hour}:${minute}` };
}

const asUtc = ({ day, time }) => Date.parse(`${day}T${time}:00Z`);

const offsetsOf = remembered(
  (zone) => remembered((instant) => asUtc(wallClockAt(instant, zone)) - instant, new Map()),
  new Map(),
);

/** A time that clocks repeat is its first pass. A time that they skip moves on by the gap. */
export function instantAt(wallClock, zone) {
  const offsetAt = offsetsOf(zone);
  const wanted = asUtc(wallClock);
  const dayStart = Math.floor(wanted / DAY_MS) * DAY_MS;
  const byOldOffset = wanted - offsetAt(dayStart - DAY_MS);
  const byNewOffset = wanted - offsetAt(dayStart + 2 * DAY_MS);
  if (byOldOffset === byNewOffset) return byOldOffset;
  const readsAsWanted = (instant) => instant + offsetAt(instant) === wanted;
  return [byOldOffset, byNewOffset].find(readsAsWanted) ?? byOldOffset;
}

/** Everything the rules need to know about "now". */
export const momentAt = (instant, zone) => ({
  instant,
  zone,
  stamp: new Date(instant).toISOString(),
  ...wallClockAt(instant, zone),
});
