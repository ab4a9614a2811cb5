import { useMemo } from 'react'
import type { ViewStyle } from 'react-native'
import { Gesture, type PanGesture } from 'react-native-gesture-handler'

import type { Row } from '../model/rows'

export interface PlatformProps {
  panGesture?: PanGesture
  contentContainerStyle?: ViewStyle
  keyboardDismissMode?: 'on-drag'
}

// The list's own pan has no direction, and would take the swipes meant for a row.
export function usePlatformProps(_rows: Row[]): PlatformProps {
  return useMemo(
    () => ({ panGesture: Gesture.Pan().activeOffsetY([-10, 10]), keyboardDismissMode: 'on-drag' }),
    [],
  )
}
