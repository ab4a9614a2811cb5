import * as z from 'zod/mini'

import {
  BLANK_LINE,
  priceDefaults,
  pricingSchema,
  toPricing,
  type PriceValues,
} from '@/entities/item'
import type { MoneyStyle } from '@/shared/lib/money'
import { TEXT_LIMITS, problemSchema, textSchema, tidyText } from '@/shared/lib/text'
import type { LineFields } from '@/shared/storage'

const labelDraft = z.nullable(
  problemSchema((text) =>
    text.trim() ? 'Tap the tick to add this, or the cross to drop it' : undefined,
  ),
)

const details = z.object({
  newUnit: labelDraft,
  newCategory: labelDraft,
  name: textSchema(TEXT_LIMITS.itemName),
  categoryId: z.nullable(z.string()),
  aisle: textSchema(TEXT_LIMITS.aisle),
  note: textSchema(TEXT_LIMITS.note),
})

export type ItemValues = z.infer<typeof details> & PriceValues

export function itemSchema(style: MoneyStyle): z.ZodMiniType<ItemValues, ItemValues> {
  return z.intersection(details, pricingSchema(style))
}

export function itemDefaults(style: MoneyStyle, line = BLANK_LINE): ItemValues {
  const { name, categoryId, aisle, note } = line
  return {
    name,
    categoryId,
    aisle: aisle ?? '',
    note: note ?? '',
    newUnit: null,
    newCategory: null,
    ...priceDefaults(line, style),
  }
}

export function toLineFields(values: ItemValues, style: MoneyStyle): LineFields | null {
  const pricing = toPricing(values, style)
  return (
    pricing && {
      ...pricing,
      name: tidyText(values.name),
      categoryId: values.categoryId,
      aisle: tidyText(values.aisle) || null,
      note: tidyText(values.note) || null,
    }
  )
}
