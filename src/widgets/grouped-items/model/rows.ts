import { groupLines, type Grouping } from '@/entities/item'
import type { ById, Line } from '@/shared/storage'

export interface HeadingRow {
  kind: 'heading'
  id: string
  groupKey: string
  title: string
}

interface LineRow {
  kind: 'line'
  id: string
  groupKey: string
  isSunk: boolean
}

/** Rows name their lines and hold nothing else of them, so editing a line leaves them alone. */
export type Row = HeadingRow | LineRow

export function layOutRows(
  lines: ById<Line>,
  grouping: Grouping,
  isSunk: (line: Line) => boolean,
): Row[] {
  return groupLines(lines, grouping, isSunk).flatMap(
    ({ key: groupKey, title, lines: members }): Row[] => [
      { kind: 'heading', id: `heading ${groupKey}`, groupKey, title },
      ...members.map((line): Row => ({
        kind: 'line',
        id: line.id,
        groupKey,
        isSunk: isSunk(line),
      })),
    ],
  )
}

export interface Move {
  peerIds: string[]
  from: number
  to: number
}

/** A row moves only among its group's unchecked rows, or among its checked ones. */
export function clampMove(rows: Row[], from: number, to: number): Move | undefined {
  const moved = rows[from]
  if (moved?.kind !== 'line') return undefined
  const peerIds = rows
    .filter(
      (row) =>
        row.kind === 'line' && row.groupKey === moved.groupKey && row.isSunk === moved.isSunk,
    )
    .map((row) => row.id)
  const start = peerIds.indexOf(moved.id)
  return { peerIds, from: start, to: Math.max(0, Math.min(peerIds.length - 1, start + to - from)) }
}
