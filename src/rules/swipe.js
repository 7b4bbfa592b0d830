export const SWIPE_DISTANCE = 96;

// Android's back gesture reaches 40 dp in from each side at its widest setting.
const SYSTEM_EDGE = 40;
const SIDEWAYS_RATIO = 3;

export const startsAtEdge = (startX, screenWidth) =>
  startX < SYSTEM_EDGE || startX > screenWidth - SYSTEM_EDGE;

export const isClearSwipe = (dx, dy) =>
  Math.abs(dx) >= SWIPE_DISTANCE && Math.abs(dx) >= SIDEWAYS_RATIO * Math.abs(dy);
