import {
  NO_MONEY,
  compareMoney,
  formatMoney,
  percentOf,
  roundMoney,
  smallestShown,
  storedMoney,
  subtractMoney,
  type Money,
  type MoneyStyle,
} from '@/shared/lib/money'

export const NEAR_PERCENT = 80

export type BudgetLevel = 'under' | 'near' | 'over'

/** Where a list stands against its budget, from exact amounts. */
export interface Standing {
  budget: Money
  spent: Money
  /** Negative when over. */
  left: Money
  level: BudgetLevel
  percent: number
  plannedPercent: number
  isPlanOver: boolean
}

interface Totals {
  spent: Money
  planned: Money
}

// Every row asks after each tick, and gets the same answer.
const known = new WeakMap<Totals, { stored: number; standing: Standing }>()

export function standingOf(totals: Totals, stored: number | null): Standing | null {
  if (stored === null) return null
  const last = known.get(totals)
  if (last?.stored === stored) return last.standing

  const { spent, planned } = totals
  const budget = storedMoney(stored)
  const percent = percentOf(spent, budget)
  const isOver = compareMoney(spent, budget) > 0
  const standing: Standing = {
    budget,
    spent,
    left: subtractMoney(budget, spent),
    level: isOver ? 'over' : percent >= NEAR_PERCENT ? 'near' : 'under',
    percent,
    plannedPercent: percentOf(planned, budget),
    isPlanOver: compareMoney(planned, budget) > 0,
  }
  known.set(totals, { stored, standing })
  return standing
}

export function fitsBudget(cost: Money, standing: Standing | null): boolean {
  return !standing || compareMoney(cost, standing.left) <= 0
}

/** Works from the amounts as shown, so that the figures on screen add up. */
export function standingText({ budget, spent, level }: Standing, style: MoneyStyle): string {
  const shownBudget = roundMoney(budget, style.decimals)
  const shownSpent = roundMoney(spent, style.decimals)
  if (level !== 'over') return `${formatMoney(subtractMoney(shownBudget, shownSpent), style)} left`
  const overrun = subtractMoney(shownSpent, shownBudget)
  return compareMoney(overrun, NO_MONEY) > 0
    ? `Over by ${formatMoney(overrun, style)}`
    : `Over by less than ${formatMoney(smallestShown(style.decimals), style)}`
}
