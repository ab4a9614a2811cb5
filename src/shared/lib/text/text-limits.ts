import { tidyText } from './tidy-text'

export interface TextLimit {
  min: 0 | 1
  max: number
}

export const TEXT_LIMITS = {
  listName: { min: 1, max: 60 },
  itemName: { min: 1, max: 80 },
  aisle: { min: 0, max: 20 },
  note: { min: 0, max: 200 },
  category: { min: 1, max: 30 },
  unit: { min: 1, max: 10 },
  currency: { min: 1, max: 5 },
} as const satisfies Record<string, TextLimit>

const TOO_LONG_TO_COUNT = 10_000

export function textProblem(text: string, { min, max }: TextLimit): string | undefined {
  const length = text.length > TOO_LONG_TO_COUNT ? Infinity : Array.from(tidyText(text)).length
  if (length < min) return `Enter 1 to ${max} characters`
  if (length > max) return `Use at most ${max} characters`
  return undefined
}
