const LOCK = 'daily-task-reminder';

/** Two tabs would overwrite each other's pages. Calls `onWaiting` if another tab must close first. */
export const becomeSoleWindow = (onWaiting) =>
  new Promise((resolve) => {
    function holdUntilClosed() {
      resolve();
      return new Promise(() => {});
    }
    navigator.locks.request(LOCK, { ifAvailable: true }, (lock) => {
      if (lock) return holdUntilClosed();
      onWaiting();
      return navigator.locks.request(LOCK, holdUntilClosed);
    });
  });
