import { playCue, type Cue } from '@/shared/device/haptics'

import { usePreferences } from './preferences'

export function feel(cue: Cue | undefined): void {
  if (cue && usePreferences.getState().haptics) playCue(cue)
}
