import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Takes a screen reader to the layer that has opened. */
export function useLayerFocus(panelRef) {
  useEffect(() => AccessibilityInfo.sendAccessibilityEvent(panelRef.current, 'focus'), [panelRef]);
}
