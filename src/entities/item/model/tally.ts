import { NO_MONEY, addMoney, subtractMoney, type Money } from '@/shared/lib/money'
import { linesOf, type ById, type Data, type Line, type Owner } from '@/shared/storage'

import { lineCost } from './line-text'

export interface Tally {
  count: number
  checked: number
  priced: number
  /** Checked, but with no price. */
  unpriced: number
  spent: Money
  planned: Money
}

export const EMPTY_TALLY: Tally = {
  count: 0,
  checked: 0,
  priced: 0,
  unpriced: 0,
  spent: NO_MONEY,
  planned: NO_MONEY,
}

function counted(tally: Tally, line: Line | undefined, sign: 1 | -1): Tally {
  if (!line || line.deletedAt) return tally
  const combine = sign > 0 ? addMoney : subtractMoney
  const isPriced = line.unitPrice !== null
  return {
    count: tally.count + sign,
    checked: tally.checked + (line.checked ? sign : 0),
    priced: tally.priced + (isPriced ? sign : 0),
    unpriced: tally.unpriced + (line.checked && !isPriced ? sign : 0),
    spent: line.checked ? combine(tally.spent, lineCost(line)) : tally.spent,
    planned: combine(tally.planned, lineCost(line)),
  }
}

/** The tally with one line swapped for another. */
export function tallyAfter(tally: Tally, before: Line | undefined, after: Line): Tally {
  return counted(counted(tally, before, -1), after, 1)
}

export type Tallier = (lines: ById<Line>) => ById<Tally>

/**
 * Tallies by key. It remembers the last lines it saw and counts only those that differ, and a
 * tally that did not change keeps its identity. Amounts are exact, so the sums cannot drift.
 */
export function createTallier(keyOf: (line: Line) => string): Tallier {
  const tallies = new Map<string, Tally>()
  let seen: ById<Line> = new Map()

  function count(line: Line | undefined, sign: 1 | -1): void {
    if (!line) return
    const key = keyOf(line)
    tallies.set(key, counted(tallies.get(key) ?? EMPTY_TALLY, line, sign))
  }

  return (lines) => {
    if (lines === seen) return tallies
    let kept = 0
    lines.forEach((line, id) => {
      const before = seen.get(id)
      if (before) kept += 1
      if (before === line) return
      count(before, -1)
      count(line, 1)
    })
    if (kept < seen.size) seen.forEach((line, id) => lines.has(id) || count(line, -1))
    seen = lines
    return tallies
  }
}

const talliers = new Map<string, Tallier>()

export function tallyOf(data: Data, owner: Owner): Tally {
  const tallier = talliers.get(owner.id) ?? createTallier(() => '')
  talliers.set(owner.id, tallier)
  return tallier(linesOf(data, owner)).get('') ?? EMPTY_TALLY
}

export function isFinished({ count, checked }: Pick<Tally, 'count' | 'checked'>): boolean {
  return count > 0 && checked === count
}

/** False for an errand or pantry checklist, which shows no totals. */
export function hasMoney(tally: Tally, budget: number | null): boolean {
  return budget !== null || tally.priced > 0
}
