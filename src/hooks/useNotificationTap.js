import { useEffect, useEffectEvent } from 'react';
import { usePlanner } from '../contexts/PlannerContext';

/** For whatever covers Today, and should make way when a notification is tapped. */
export function useNotificationTap(handler) {
  const { lastOpened } = usePlanner();
  const onTap = useEffectEvent(handler);
  useEffect(() => lastOpened.subscribe(() => onTap()), [lastOpened]);
}
