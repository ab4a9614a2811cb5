import { ONE, priceField, readNumber, type MoneyStyle } from '@/shared/lib/money'
import { TEXT_LIMITS, textProblem, tidyText } from '@/shared/lib/text'
import { UNIT_IDS, type ById, type LineFields, type Unit } from '@/shared/storage'

import { BLANK_LINE } from '../blank-line'
import { toUnitPrice } from '../price-basis'
import { readQuantity } from '../price-form'
import { stripMarkers } from './markers'
import { splitAmount } from './split-amount'
import { basisOf, splitPrice, suffixUnit, type PricePart } from './split-price'
import { createUnitFinder, type UnitFinder } from './unit-words'

/** A rewording of the line that one tap can choose. */
export interface LineFix {
  label: string
  line: string
}

export type ParsedLine =
  | {
      fields: LineFields
      hasQuantity: boolean
      hasUnit: boolean
      problem?: undefined
      fixes: LineFix[]
    }
  | { fields?: undefined; problem: string; fixes: LineFix[] }

export type LineParser = (line: string) => ParsedLine

const MAX_LINE_LENGTH = 1000
const TOO_LONG = `A name can have up to ${TEXT_LIMITS.itemName.max} characters`

function refuse(problem: string, fixes: LineFix[] = []): ParsedLine {
  return { problem, fixes }
}

function withPrice(
  parsed: ParsedLine,
  { head, number, suffix }: PricePart,
  findUnit: UnitFinder,
  style: MoneyStyle,
): ParsedLine {
  if (!parsed.fields) return parsed
  const { quantity, unitId } = parsed.fields
  const fix = (label: string, price: string): LineFix => ({ label, line: `${head} @ ${price}` })

  const price = readNumber(number, priceField(style))
  if (price.value === undefined) {
    const fixes = price.choices?.map(({ label, text }) => fix(label, text + suffix))
    return refuse(fixes ? price.problem : `Price: ${price.problem}`, fixes)
  }
  const basis = basisOf(suffix, unitId, findUnit)
  if (!basis) return refuse(`The price is “${suffix.trim()}”, but the item has another unit`)
  const unitPrice = toUnitPrice(price.value, basis, quantity)
  if (unitPrice.value === undefined) return refuse(unitPrice.problem)

  // A bare price is per gram, which is seldom what the shelf said.
  const isDoubtful = unitId === UNIT_IDS.g && suffix === '' && price.value > 0
  const fixes = [fix('per kg', `${number}/kg`), fix('for all', `${number} for all`)]
  const fields = { ...parsed.fields, unitPrice: unitPrice.value }
  return { ...parsed, fields, fixes: isDoubtful ? fixes : [] }
}

/** "1 250 g flour" is 1250 g in much of Europe, and one 250 g bag elsewhere. */
function spacedThousands(text: string, findUnit: UnitFinder): ParsedLine | undefined {
  const [, count, size, rest = ''] = /^([1-9]\d?) ([1-9]\d\d) ?(.*)/.exec(text) ?? []
  if (!count) return undefined
  const isOwnUnit = findUnit(text.slice(`${count} `.length), false)
  if (isOwnUnit || findUnit(rest, true)?.unitId !== UNIT_IDS.g) return undefined
  const [whole, several] = [`${count}${size} g`, `${count} × ${size} g`]
  return refuse(`This could be ${whole} or ${several}`, [
    { label: whole, line: `${count}${size} ${rest}` },
    { label: several, line: `${count} × ${size} ${rest}` },
  ])
}

function parseItem(text: string, findUnit: UnitFinder, impliedUnit?: string): ParsedLine {
  const amount = splitAmount(text, findUnit)
  // Curly quotes mark a name that would otherwise read as an amount or a price.
  const name = /^“(.+)”$/.exec(amount.name)?.[1]?.trim() ?? amount.name
  if (name === '') return refuse('The item needs a name')
  if (textProblem(name, TEXT_LIMITS.itemName)) return refuse(TOO_LONG)

  const hasQuantity = amount.quantity !== undefined
  const givenUnit = amount.unitId ?? (hasQuantity ? undefined : impliedUnit)
  const unitId = givenUnit ?? UNIT_IDS.pcs
  const quantity = amount.quantity
    ? readQuantity({ quantity: amount.quantity, unitId })
    : { value: ONE }
  if (quantity.value === undefined) return refuse(`Quantity: ${quantity.problem}`)

  const fields = { ...BLANK_LINE, name, quantity: quantity.value, unitId }
  return { fields, hasQuantity, hasUnit: givenUnit !== undefined, fixes: [] }
}

/** Reads "2 kg Apples @ 1.80", for quick add and Bulk Add alike. */
export function createLineParser(units: ById<Unit>, style: MoneyStyle): LineParser {
  const findUnit = createUnitFinder(units)
  return (line) => {
    if (line.length > MAX_LINE_LENGTH) return refuse(TOO_LONG)
    const bare = stripMarkers(line)
    if (/[\r\n]/.test(bare)) return refuse('Use Bulk add for several lines')
    if (bare.includes('\t')) {
      return refuse('These look like spreadsheet columns. Write it as: 2 Milk @ 1.40')
    }
    const text = tidyText(bare)
    const doubt = spacedThousands(text, findUnit)
    if (doubt) return doubt
    const price = splitPrice(text, style.currency)
    if (!price?.number) return parseItem(price?.head ?? text, findUnit)
    const item = parseItem(price.head, findUnit, suffixUnit(price.suffix, findUnit))
    return withPrice(item, price, findUnit, style)
  }
}
