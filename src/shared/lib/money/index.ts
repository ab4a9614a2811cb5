export { formatMoney, formatQuantity, formatRate, type MoneyStyle } from './format-money'
export {
  NO_MONEY,
  addMoney,
  compareMoney,
  costOf,
  percentOf,
  roundMoney,
  smallestShown,
  storedMoney,
  subtractMoney,
  toStored,
  unitPriceOf,
  type Decimals,
  type Money,
} from './money'
export { readNumber, writeNumber, type NumberField, type Reading } from './read-number'
export { budgetField, priceField, quantityField } from './number-fields'
export { plainDigits, withoutCurrency } from './number-text'
export { MAX_PRICE, MAX_QUANTITY, ONE } from './scales'
