export { BLANK_LINE } from './model/blank-line'
export { createGrouping, groupLines, type Grouping, type LineGroup } from './model/grouping'
export {
  addLines,
  deleteLine,
  editLine,
  moveLine,
  putBackLine,
  setChecked,
} from './model/item-actions'
export { amountText, costText, lineCost, rateText } from './model/line-text'
export { createNameIndex, type NameIndex } from './model/name-index'
export { usePastItems } from './model/use-past-items'
export { priceDefaults, pricingSchema, toPricing, type PriceValues } from './model/price-form'
export {
  EMPTY_TALLY,
  createTallier,
  hasMoney,
  isFinished,
  tallyAfter,
  tallyOf,
  type Tally,
} from './model/tally'
export {
  createLineParser,
  type LineFix,
  type LineParser,
  type ParsedLine,
} from './model/parse/parse-line'
export { hasBox, stripMarkers } from './model/parse/markers'
export { writeLine } from './model/parse/write-line'
export { BasisField, PriceInput, QuantityInput, useChangeUnit } from './ui/price-fields'
export { usePricedLine } from './ui/use-priced-line'
