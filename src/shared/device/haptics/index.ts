import {
  ImpactFeedbackStyle,
  NotificationFeedbackType,
  impactAsync,
  notificationAsync,
} from 'expo-haptics'

const CUES = {
  check: () => impactAsync(ImpactFeedbackStyle.Medium),
  uncheck: () => impactAsync(ImpactFeedbackStyle.Soft),
  drop: () => impactAsync(ImpactFeedbackStyle.Rigid),
  delete: () => impactAsync(ImpactFeedbackStyle.Heavy),
  near: () => notificationAsync(NotificationFeedbackType.Warning),
  over: () => notificationAsync(NotificationFeedbackType.Error),
  finish: () => notificationAsync(NotificationFeedbackType.Success),
}

export type Cue = keyof typeof CUES

export function playCue(cue: Cue): void {
  // A device with no engine may reject.
  CUES[cue]().catch(() => undefined)
}
