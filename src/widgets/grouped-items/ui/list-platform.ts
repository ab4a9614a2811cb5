import { useMemo, type RefObject } from 'react'
import type { FlatList } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'
import { LinearTransition } from 'react-native-reanimated'
import type { ReorderableListProps } from 'react-native-reorderable-list'

import { MOTION_MS } from '@/shared/ui/theme'

import type { Row } from '../model/rows'

export type PlatformProps = Partial<ReorderableListProps<Row>>
export type ListRef = RefObject<FlatList<Row> | null>

export function usePlatformProps(_list: ListRef, _rows: Row[]): PlatformProps {
  return useMemo(
    () => ({
      // The list's own pan has no direction, and would take the swipes meant for a row.
      panGesture: Gesture.Pan().activeOffsetY([-10, 10]),
      itemLayoutAnimation: LinearTransition.duration(MOTION_MS),
      keyboardDismissMode: 'on-drag',
    }),
    [],
  )
}
