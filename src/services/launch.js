import { createObservable } from './observable';
import { openPlanner } from './planner';
import { becomeSoleWindow } from './soleWindow';
import { NewerFormatError } from './store/readStored';

/**
 * Starts opening the planner on a device, `{ storage, notifier, clock }`, while React starts.
 * The observable is empty at first, then holds the `planner`, or the `trouble` and its `retry`.
 */
export function beginLaunch(device) {
  const launch = createObservable({});

  const attempt = () =>
    openPlanner(device).then(
      (planner) => launch.set({ planner }),
      (error) => {
        const trouble = error instanceof NewerFormatError ? 'newer' : 'unreadable';
        launch.set({ trouble, retry: attempt });
      },
    );

  becomeSoleWindow(() => launch.set({ trouble: 'otherTab' })).then(attempt);
  return launch;
}
