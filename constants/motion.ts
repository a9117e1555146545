export const TRANSITION_MS = 200;

/** A second tap within this time is taken for a double tap and ignored. */
export const DOUBLE_TAP_MS = 250;

/** A drag counts as a swipe past this many points. */
export const SWIPE_DISTANCE = 72;
