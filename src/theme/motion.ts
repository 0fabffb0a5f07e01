import { Easing } from 'react-native-reanimated';

/** Reanimated skips these animations when the system's Reduce Motion setting is on. */
export const motion = {
  open: { duration: 350, easing: Easing.bezier(0, 0, 0, 1) },
  close: { duration: 250, easing: Easing.bezier(0.4, 0, 1, 1) },
  toggle: { duration: 120 },
  spring: { stiffness: 300, damping: 35, mass: 1 },
  skeleton: { duration: 1400, easing: Easing.linear },
  pressScale: 0.97,
} as const;
