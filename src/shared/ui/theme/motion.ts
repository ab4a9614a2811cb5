import { Easing } from 'react-native-reanimated'

export const MOTION_MS = 200

// Reanimated skips a timing when the system asks for reduced motion.
export const EASE_OUT = { duration: MOTION_MS, easing: Easing.out(Easing.cubic) }
