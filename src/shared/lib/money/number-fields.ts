import type { MoneyStyle } from './format-money'
import type { NumberField } from './read-number'
import { MAX_PRICE, MAX_QUANTITY, PRICE_SCALE, QUANTITY_SCALE } from './scales'

export function quantityField(inGrams: boolean): NumberField {
  return {
    scale: QUANTITY_SCALE,
    maxDecimals: QUANTITY_SCALE,
    min: 1,
    max: MAX_QUANTITY,
    range: 'Enter a quantity from 0.001 to 99,999.999',
    threeDigits: inGrams ? 'thousands' : 'decimals',
  }
}

export function priceField({ currency, decimals }: MoneyStyle): NumberField {
  return {
    scale: PRICE_SCALE,
    maxDecimals: PRICE_SCALE,
    min: 0,
    max: MAX_PRICE,
    range: 'Enter a price from 0 to 1,000,000',
    threeDigits: decimals === 0 ? 'thousands' : 'ask',
    currency,
  }
}

export function budgetField(currency: string): NumberField {
  return {
    scale: PRICE_SCALE,
    maxDecimals: 2,
    min: 1,
    max: MAX_PRICE,
    range: 'Enter a budget above 0, up to 1,000,000',
    threeDigits: 'thousands',
    currency,
  }
}
