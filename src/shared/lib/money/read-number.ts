import { tidyText } from '../text'
import { plainDigits, withoutCurrency } from './number-text'
import { scaledText } from './scales'

export interface NumberField {
  scale: number
  maxDecimals: number
  min: number
  max: number
  range: string
  /** What the lone separator in "1,250" or "1.250" starts. */
  threeDigits: 'thousands' | 'decimals' | 'ask'
  /** Set for money. A field without it is a quantity, and takes fractions. */
  currency?: string
}

export type Reading =
  | { value: number; problem?: undefined; choices?: undefined }
  | { value?: undefined; problem: string; choices?: { label: string; text: string }[] }

const MAX_LENGTH = 60
const THREE_DIGITS = /^([1-9]\d{0,2})[.,](\d{3})$/
const PLAIN = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/
const GROUPED = /^([1-9]\d{0,2}(?:,\d\d)*([., '])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/
const FRACTION = /^(?:(\d{1,6}) +)?(\d{1,3})\/([1-9]\d{0,2})$/

function inRange(value: number, field: NumberField): Reading {
  return value >= field.min && value <= field.max ? { value } : { problem: field.range }
}

function fromDigits(whole: string, fraction: string, field: NumberField): Reading {
  const decimals = fraction.replace(/0+$/, '')
  if (decimals.length > field.maxDecimals) {
    return { problem: `Use at most ${field.maxDecimals} decimals` }
  }
  return inRange(Number(whole.replace(/\D/g, '') + decimals.padEnd(field.scale, '0')), field)
}

function fromThreeDigits(text: string, head: string, tail: string, field: NumberField): Reading {
  if (field.threeDigits === 'thousands') return fromDigits(head + tail, '', field)
  if (field.threeDigits === 'decimals') return fromDigits(head, tail, field)
  const small = scaledText(Number(head + tail), 3, 2)
  return {
    problem: `${text} could be ${small} or ${head + tail}`,
    choices: [
      { label: small, text: `${head}.${tail}0` },
      { label: head + tail, text: head + tail },
    ],
  }
}

function fromFraction(text: string, field: NumberField): Reading | undefined {
  const match = FRACTION.exec(
    plainDigits(text.replace(/[¼-¾⅐-⅞]/, (char) => ` ${char.normalize('NFKD')}`)).trim(),
  )
  if (!match) return undefined
  const value = Number(match[1] ?? 0) + Number(match[2]) / Number(match[3])
  return inRange(Math.round(value * 10 ** field.scale), field)
}

/** The one reader of typed and pasted numbers. The value is an integer at the field's scale. */
export function readNumber(typed: string, field: NumberField): Reading {
  if (typed.length > MAX_LENGTH) return { problem: field.range }
  const plain = plainDigits(tidyText(typed))
  const text = field.currency === undefined ? plain : withoutCurrency(plain, field.currency)
  if (text === '' || text.startsWith('-')) return { problem: field.range }

  const [, head, tail] = THREE_DIGITS.exec(text) ?? []
  if (head && tail) return fromThreeDigits(text, head, tail, field)
  const simple = PLAIN.exec(text)
  if (simple) return fromDigits(simple[1] ?? '', simple[2] ?? '', field)
  const grouped = GROUPED.exec(text)
  if (grouped) return fromDigits(grouped[1] ?? '', grouped[3] ?? '', field)
  const fraction = field.currency === undefined ? fromFraction(text, field) : undefined
  return fraction ?? { problem: 'Enter a number, such as 2 or 1.50' }
}

/** Text that `readNumber` reads back as exactly this value. */
export function writeNumber(value: number, field: NumberField, minDecimals = 0): string {
  const text = scaledText(value, field.scale, minDecimals)
  return THREE_DIGITS.test(text) && field.threeDigits !== 'decimals' ? `${text}0` : text
}
