import { compareNaturally, foldCase } from '@/shared/lib/text'
import {
  CATEGORY_IDS,
  orderedLines,
  type ById,
  type Category,
  type GroupBy,
  type Line,
} from '@/shared/storage'

export interface Grouping {
  keyOf: (line: Line) => string
  titleOf: (line: Line) => string
  compare: (a: string, b: string) => number
}

export interface LineGroup {
  key: string
  title: string
  lines: Line[]
}

const BY_AISLE: Grouping = {
  keyOf: (line) => foldCase(line.aisle ?? ''),
  titleOf: (line) => line.aisle ?? 'No aisle',
  compare: (a, b) => Number(a === '') - Number(b === '') || compareNaturally(a, b),
}

export function createGrouping(groupBy: GroupBy, categories: ById<Category>): Grouping {
  if (groupBy === 'aisle') return BY_AISLE
  const keyOf = (line: Line): string => line.categoryId ?? CATEGORY_IDS.Other
  const rankOf = (key: string): number => categories.get(key)?.sortIndex ?? 0
  return {
    keyOf,
    titleOf: (line) => categories.get(keyOf(line))?.name ?? '',
    compare: (a, b) => rankOf(a) - rankOf(b),
  }
}

/** The order shown on screen, in the PDF and in shared text. Sunk lines end their group. */
export function groupLines(
  lines: ById<Line>,
  grouping: Grouping,
  isSunk: (line: Line) => boolean = (line) => line.checked === true,
): LineGroup[] {
  const groups = new Map<string, LineGroup>()
  for (const line of orderedLines(lines)) {
    const key = grouping.keyOf(line)
    if (!groups.has(key)) groups.set(key, { key, title: grouping.titleOf(line), lines: [] })
    groups.get(key)?.lines.push(line)
  }
  for (const group of groups.values()) {
    group.lines.sort((a, b) => Number(isSunk(a)) - Number(isSunk(b)))
  }
  return [...groups.values()].sort((a, b) => grouping.compare(a.key, b.key))
}
