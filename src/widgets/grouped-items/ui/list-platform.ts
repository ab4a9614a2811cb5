import { useMemo, type RefObject } from 'react'
import type { FlatList } from 'react-native'
import { Gesture } from 'react-native-gesture-handler'
import { LinearTransition, makeMutable } from 'react-native-reanimated'
import type { ReorderableListProps } from 'react-native-reorderable-list'

import { MOTION_MS } from '@/shared/ui/theme'

import type { Row } from '../model/rows'

export type PlatformProps = Partial<ReorderableListProps<Row>>
export type ListRef = RefObject<FlatList<Row> | null>

const hasLifted = makeMutable(false)

/** A press can reach JavaScript after its finger has lifted. A drag begun then would never end. */
export function canStartDrag(): boolean {
  return !hasLifted.get()
}

export function usePlatformProps(_list: ListRef, _rows: Row[]): PlatformProps {
  return useMemo(
    () => ({
      // The list's own pan has no direction, and would take the swipes meant for a row.
      panGesture: Gesture.Pan()
        .activeOffsetY([-10, 10])
        .onTouchesDown(() => hasLifted.set(false))
        .onTouchesUp(() => hasLifted.set(true))
        .onTouchesCancelled(() => hasLifted.set(true)),
      itemLayoutAnimation: LinearTransition.duration(MOTION_MS),
      keyboardDismissMode: 'on-drag',
    }),
    [],
  )
}
