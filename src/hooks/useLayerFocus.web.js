import { useEffect, useState } from 'react';

/** Takes the keyboard's focus into the layer that has opened, and gives it back afterwards. */
export function useLayerFocus(panelRef) {
  const [opener] = useState(() => document.activeElement);
  useEffect(() => {
    const panel = panelRef.current;
    if (!panel.contains(document.activeElement)) panel.focus({ preventScroll: true });
    return () => opener.focus({ preventScroll: true });
  }, [opener, panelRef]);
}
