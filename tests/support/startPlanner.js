import { openPlanner } from '../../src/services/planner';
import { aDevice, settle } from './standIns';

let stopRunning = () => {};
afterEach(() => stopRunning());

/** Runs the app without its screens, stopping the one before it. */
export async function startPlannerOn(device) {
  stopRunning();
  const planner = await openPlanner(device);
  stopRunning = planner.start();
  await settle();
  const shownTasks = () => planner.store.get().pages.flatMap((page) => page.records);
  const shown = (title) => shownTasks().find((task) => task.title === title);
  return { ...planner, ...device, device, shownTasks, shown };
}

export const startPlanner = (options) => startPlannerOn(aDevice(options));
