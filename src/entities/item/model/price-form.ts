import * as z from 'zod/mini'

import {
  MAX_PRICE,
  costOf,
  priceField,
  quantityField,
  readNumber,
  roundMoney,
  toStored,
  writeNumber,
  type MoneyStyle,
  type NumberField,
  type Reading,
} from '@/shared/lib/money'
import { UNIT_IDS } from '@/shared/storage'

import {
  BASES,
  basisQuantity,
  toUnitPrice,
  usualBasis,
  type Basis,
  type Pricing,
} from './price-basis'

const fields = z.object({
  quantity: z.string(),
  unitId: z.string(),
  price: z.string(),
  basis: z.enum(BASES),
  // The stored unit price. It stands until the price or its basis is edited.
  keptPrice: z.nullable(z.number()),
})

export type PriceValues = z.infer<typeof fields>

// A stored price that is not a multiple of this has over 4 decimals: it came from a division.
const SHELF_STEP = 100_000

export function quantityFieldOf(unitId: string): NumberField {
  return quantityField(unitId === UNIT_IDS.g)
}

export function readQuantity(values: Pick<PriceValues, 'quantity' | 'unitId'>): Reading {
  return readNumber(values.quantity, quantityFieldOf(values.unitId))
}

function priceOn(basis: Basis, quantity: number, unitPrice: number): number {
  const price = costOf(basisQuantity(basis, quantity), unitPrice)
  return toStored(basis === 'all' ? roundMoney(price, 2) : price)
}

/** The basis on which a stored price reads as it did on the shelf. */
function shelfBasis(quantity: number, unitId: string, unitPrice: number): Basis {
  const usual = priceOn(usualBasis(unitId), quantity, unitPrice)
  const total = priceOn('all', quantity, unitPrice)
  const wasTotal = total <= MAX_PRICE && toUnitPrice(total, 'all', quantity).value === unitPrice
  if (usual > MAX_PRICE) return 'unit'
  return usual % SHELF_STEP !== 0 && wasTotal ? 'all' : usualBasis(unitId)
}

/** The text of the price field. A kept "for all" price follows the quantity. */
export function shownPrice(values: PriceValues, style: MoneyStyle): string {
  const quantity = readQuantity(values).value
  if (values.keptPrice === null || quantity === undefined) return values.price
  const price = priceOn(values.basis, quantity, values.keptPrice)
  return price > MAX_PRICE ? values.price : writeNumber(price, priceField(style), style.decimals)
}

export function priceDefaults(line: Pricing, style: MoneyStyle): PriceValues {
  const { quantity, unitId, unitPrice } = line
  const values: PriceValues = {
    quantity: writeNumber(quantity, quantityFieldOf(unitId)),
    unitId,
    price: '',
    basis: unitPrice === null ? usualBasis(unitId) : shelfBasis(quantity, unitId, unitPrice),
    keptPrice: unitPrice,
  }
  return { ...values, price: shownPrice(values, style) }
}

/** Null when the field is empty. */
export function readUnitPrice(values: PriceValues, style: MoneyStyle): Reading | null {
  if (values.keptPrice !== null) return { value: values.keptPrice }
  if (values.price.trim() === '') return null
  const price = readNumber(values.price, priceField(style))
  const quantity = readQuantity(values).value
  if (price.value === undefined || quantity === undefined) return price
  return toUnitPrice(price.value, values.basis, quantity)
}

export function pricingSchema(style: MoneyStyle): typeof fields {
  return fields.check(({ value, issues }) => {
    const readings = { quantity: readQuantity(value), price: readUnitPrice(value, style) }
    for (const [name, reading] of Object.entries(readings)) {
      const message = reading?.problem
      if (message) issues.push({ code: 'custom', path: [name], message, input: value })
    }
  })
}

/** Null while either field has a problem. */
export function toPricing(values: PriceValues, style: MoneyStyle): Pricing | null {
  const quantity = readQuantity(values).value
  const price = readUnitPrice(values, style)
  if (quantity === undefined || price?.problem) return null
  return { quantity, unitId: values.unitId, unitPrice: price?.value ?? null }
}
