import * as z from 'zod/mini'

import type { ListFields } from '@/entities/shopping-list'
import { budgetField, readNumber, writeNumber, type Reading } from '@/shared/lib/money'
import { TEXT_LIMITS, textSchema, tidyText } from '@/shared/lib/text'

function readBudget({ budget, currency }: { budget: string; currency: string }): Reading | null {
  return budget.trim() === '' ? null : readNumber(budget, budgetField(currency.trim()))
}

export const listSchema = z
  .object({
    name: textSchema(TEXT_LIMITS.listName),
    budget: z.string(),
    currency: textSchema(TEXT_LIMITS.currency),
    paletteId: z.number(),
    groupBy: z.enum(['category', 'aisle']),
  })
  .check(({ value, issues }) => {
    const message = readBudget(value)?.problem
    if (message) issues.push({ code: 'custom', path: ['budget'], message, input: value })
  })

export type ListValues = z.infer<typeof listSchema>

export function listDefaults({
  name,
  budget,
  currency,
  paletteId,
  groupBy,
}: ListFields): ListValues {
  const text = budget === null ? '' : writeNumber(budget, budgetField(currency))
  return { name, currency, paletteId, groupBy, budget: text.replace(/\.\d$/, '$&0') }
}

export function toListFields(values: ListValues): ListFields {
  return {
    ...values,
    name: tidyText(values.name),
    budget: readBudget(values)?.value ?? null,
    currency: tidyText(values.currency),
  }
}
