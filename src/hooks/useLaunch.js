import { useEffect, useState } from 'react';
import { openPlanner } from '../services/planner';
import { becomeSoleWindow } from '../services/soleWindow';
import { NewerFormatError } from '../services/store/readStored';

const attempt = (device) =>
  openPlanner(device).then(
    (planner) => ({ planner }),
    (error) => ({ trouble: error instanceof NewerFormatError ? 'newer' : 'unreadable' }),
  );

/** Gives a running `planner`, or the `trouble` that stands in its way, or neither while it opens. */
export function useLaunch(device) {
  const [{ planner, trouble }, setLaunch] = useState({});

  useEffect(() => {
    becomeSoleWindow(() => setLaunch({ trouble: 'otherTab' }))
      .then(() => attempt(device))
      .then(setLaunch);
  }, [device]);

  useEffect(() => planner?.start(), [planner]);

  const retry = trouble === 'otherTab' ? null : () => attempt(device).then(setLaunch);
  return { planner, trouble, retry };
}
