import { useState } from 'react'

import type { Row } from '../model/rows'
import type { PlatformProps } from './list-platform'

const NUDGES = [{ paddingRight: 0 }, { paddingRight: 0.05 }]

// A browser reports a row's layout when it is resized but not when it moves, which would leave
// dragging with stale offsets. An unseen change of width makes every row report again.
export function usePlatformProps(rows: Row[]): PlatformProps {
  const [last, setLast] = useState({ rows, turn: 0 })
  if (last.rows !== rows) setLast({ rows, turn: 1 - last.turn })
  return { contentContainerStyle: NUDGES[last.turn] }
}
