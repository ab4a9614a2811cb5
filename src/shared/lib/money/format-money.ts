import { amountAt, type Decimals, type Money } from './money'
import { PRICE_SCALE, QUANTITY_SCALE, scaledText } from './scales'

export interface MoneyStyle {
  currency: string
  decimals: Decimals
}

const RATE_DECIMALS = 4

function withSymbol(decimal: string, currency: string): string {
  const grouped = decimal.replace(/^\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','))
  const gap = /[\p{L}\d.]$/u.test(currency) ? '\u00a0' : ''
  return `${currency}${gap}${grouped}`
}

export function formatMoney(money: Money, { currency, decimals }: MoneyStyle): string {
  return withSymbol(scaledText(amountAt(money, decimals), decimals, decimals), currency)
}

/** A shelf price keeps its extra decimals (0.0095), unless they are the tail of a division. */
export function formatRate(rate: Money, { currency, decimals }: MoneyStyle): string {
  const short = amountAt(rate, RATE_DECIMALS)
  const isExact = short * 10n ** BigInt(PRICE_SCALE - RATE_DECIMALS) === amountAt(rate, PRICE_SCALE)
  const scale = isExact || amountAt(rate, 2) === 0n ? RATE_DECIMALS : 2
  return withSymbol(scaledText(amountAt(rate, scale), scale, decimals), currency)
}

export function formatQuantity(quantity: number): string {
  return scaledText(quantity, QUANTITY_SCALE)
}
