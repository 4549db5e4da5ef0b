import { Easing, type WithTimingConfig } from "react-native-reanimated";

// Reanimated skips these animations when the system setting for reduced motion is on.
const EASE_OUT = Easing.bezier(0.2, 0.8, 0.2, 1);

export const FAST_TIMING: WithTimingConfig = { duration: 200, easing: EASE_OUT };
export const SLOW_TIMING: WithTimingConfig = { duration: 350, easing: EASE_OUT };

/** About one camera frame interval, so that a marker arrives as the next detection does. */
export const MARKER_TIMING: WithTimingConfig = { duration: 70, easing: Easing.linear };
