import {
  add,
  compare,
  dinero,
  halfUp,
  multiply,
  subtract,
  toSnapshot,
  transformScale,
  type Dinero,
} from 'dinero.js/bigint'

import { ONE, PRICE_SCALE, QUANTITY_SCALE } from './scales'

export type Money = Dinero<bigint>
export type Decimals = 0 | 2

// A list's symbol is only a label, so all amounts share one neutral currency.
const CURRENCY = { code: 'XXX', base: 10n, exponent: 2n }
const EXACT_SCALE = PRICE_SCALE + QUANTITY_SCALE

function moneyAt(amount: number, scale: number): Money {
  return dinero({ amount: BigInt(amount), currency: CURRENCY, scale: BigInt(scale) })
}

/** The amount as a whole number of 10^-scale, rounded half up. */
export function amountAt(money: Money, scale: number): bigint {
  return toSnapshot(transformScale(money, BigInt(scale), halfUp)).amount
}

export const NO_MONEY: Money = moneyAt(0, EXACT_SCALE)

export function costOf(quantity: number, unitPrice: number): Money {
  const multiplier = { amount: BigInt(quantity), scale: BigInt(QUANTITY_SCALE) }
  return multiply(moneyAt(unitPrice, PRICE_SCALE), multiplier)
}

export function storedMoney(stored: number): Money {
  return costOf(ONE, stored)
}

export function toStored(money: Money): number {
  return Number(amountAt(money, PRICE_SCALE))
}

/** The price of one when `quantity` costs `price`. Rounded down, so a sticker is never exceeded. */
export function unitPriceOf(price: number, quantity: number): number {
  return Number((BigInt(price) * BigInt(ONE)) / BigInt(quantity))
}

export const addMoney: (a: Money, b: Money) => Money = add
export const subtractMoney: (a: Money, b: Money) => Money = subtract
export const compareMoney: (a: Money, b: Money) => number = compare

export function roundMoney(money: Money, decimals: Decimals): Money {
  return transformScale(money, BigInt(decimals), halfUp)
}

export function smallestShown(decimals: Decimals): Money {
  return moneyAt(1, decimals)
}

/** Rounded down. */
export function percentOf(part: Money, whole: Money): number {
  return Number((amountAt(part, EXACT_SCALE) * 100n) / amountAt(whole, EXACT_SCALE))
}
