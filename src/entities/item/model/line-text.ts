import {
  NO_MONEY,
  ONE,
  costOf,
  formatMoney,
  formatQuantity,
  formatRate,
  type Money,
  type MoneyStyle,
} from '@/shared/lib/money'
import { UNIT_IDS, type ById, type LineFields, type Unit } from '@/shared/storage'

import { basisLabel, basisQuantity, usualBasis, type Pricing } from './price-basis'

const costs = new WeakMap<Pricing, Money>()

export function lineCost(line: Pricing): Money {
  if (line.unitPrice === null) return NO_MONEY
  const cost = costs.get(line) ?? costOf(line.quantity, line.unitPrice)
  costs.set(line, cost)
  return cost
}

export function costText(line: Pricing, style: MoneyStyle): string {
  return line.unitPrice === null ? 'no price' : formatMoney(lineCost(line), style)
}

export function amountText(
  line: Pick<LineFields, 'quantity' | 'unitId'>,
  units: ById<Unit>,
): string {
  return `${formatQuantity(line.quantity)} ${units.get(line.unitId)?.label ?? ''}`
}

/** The shelf price, such as "$2.99/kg" or "$1.10 each". Empty without a price. */
export function rateText(
  { unitId, unitPrice }: Omit<Pricing, 'quantity'>,
  units: ById<Unit>,
  style: MoneyStyle,
): string {
  if (unitPrice === null) return ''
  const basis = usualBasis(unitId)
  const rate = formatRate(costOf(basisQuantity(basis, ONE), unitPrice), style)
  const isCounted =
    unitId === UNIT_IDS.pcs || unitId === UNIT_IDS.boxes || unitId === UNIT_IDS.packs
  const label = basisLabel(basis, units.get(unitId))
  return isCounted ? `${rate} each` : `${rate}/${label.replace('per ', '')}`
}
