import type { BudgetLevel } from '../model/standing'

export const LEVEL_LOOKS: Record<BudgetLevel, { words: string; text: string }> = {
  under: { words: 'On track', text: 'text-good' },
  near: { words: 'Near limit', text: 'text-warn' },
  over: { words: 'Over', text: 'text-bad' },
}
