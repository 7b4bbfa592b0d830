import { createContext, useContext, useSyncExternalStore } from 'react';

export const PlannerContext = createContext(null);

export const usePlanner = () => useContext(PlannerContext);

const whole = (value) => value;

/** Follows one of the planner's observables. `select` must give a primitive or a stored object. */
export function useWatch(name, select = whole) {
  const observable = usePlanner()[name];
  return useSyncExternalStore(observable.subscribe, () => select(observable.get()));
}
