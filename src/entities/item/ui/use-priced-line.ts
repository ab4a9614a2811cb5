import { useWatch } from 'react-hook-form'

import type { MoneyStyle } from '@/shared/lib/money'

import type { Pricing } from '../model/price-basis'
import { toPricing, type PriceValues } from '../model/price-form'

export function usePriceValues(): PriceValues {
  const [quantity, unitId, price, basis, keptPrice] = useWatch<
    PriceValues,
    ['quantity', 'unitId', 'price', 'basis', 'keptPrice']
  >({ name: ['quantity', 'unitId', 'price', 'basis', 'keptPrice'] })
  return { quantity, unitId, price, basis, keptPrice }
}

/** The quantity and unit price as typed so far, or null while either cannot be read. */
export function usePricedLine(style: MoneyStyle): Pricing | null {
  return toPricing(usePriceValues(), style)
}
