import { MAX_PRICE, ONE, unitPriceOf, type Reading } from '@/shared/lib/money'
import { UNIT_IDS, type LineFields, type Unit } from '@/shared/storage'

export type Pricing = Pick<LineFields, 'quantity' | 'unitId' | 'unitPrice'>

/** What a typed price is for. */
export const BASES = ['unit', 'kg', '100g', 'lb', 'all'] as const
export type Basis = (typeof BASES)[number]

const UNITS_IN = { unit: 1, kg: 1000, '100g': 100, lb: 16 }
const LABELS = { kg: 'per kg', '100g': 'per 100 g', lb: 'per lb', all: 'for all' }
const SINGULARS = new Map([
  ['pcs', 'unit'],
  ['lbs', 'lb'],
  ['liters', 'liter'],
  ['boxes', 'box'],
  ['packs', 'pack'],
])

export function basesFor(unitId: string): Basis[] {
  if (unitId === UNIT_IDS.g) return ['kg', '100g', 'unit', 'all']
  return unitId === UNIT_IDS.oz ? ['unit', 'lb', 'all'] : ['unit', 'all']
}

export function usualBasis(unitId: string): Basis {
  return unitId === UNIT_IDS.g ? 'kg' : 'unit'
}

export function basisLabel(basis: Basis, unit: Unit | undefined): string {
  if (basis !== 'unit') return LABELS[basis]
  const label = unit?.label ?? 'unit'
  return `per ${SINGULARS.get(label) ?? label}`
}

/** How much of the item one typed price buys. */
export function basisQuantity(basis: Basis, quantity: number): number {
  return basis === 'all' ? quantity : UNITS_IN[basis] * ONE
}

export function toUnitPrice(price: number, basis: Basis, quantity: number): Reading {
  const value = unitPriceOf(price, basisQuantity(basis, quantity))
  return value > MAX_PRICE ? { problem: 'That comes to more than 1,000,000 a unit' } : { value }
}
