import { foldCase } from '@/shared/lib/text'
import { UNIT_IDS, type ById, type Unit } from '@/shared/storage'

const SHORT_FORMS: Record<keyof typeof UNIT_IDS, string> = {
  pcs: 'pc pcs piece pieces',
  kg: 'kg kgs kilo kilos kilogram kilograms',
  g: 'g gr gram grams',
  lbs: 'lb lbs pound pounds',
  oz: 'oz ounce ounces',
  liters: 'l lt ltr liter liters litre litres',
  boxes: 'box boxes',
  packs: 'pk pkg pkt pack packs packet packets',
}

export interface UnitMatch {
  unitId: string
  rest: string
}

export type UnitFinder = (text: string, withShortForms: boolean) => UnitMatch | undefined

/** Finds a unit that starts the text as a whole word: current labels first, the longest first. */
export function createUnitFinder(units: ById<Unit>): UnitFinder {
  const labels = [...units.values()]
    .map(({ id, label }) => ({ unitId: id, length: label.length, word: foldCase(label) }))
    .sort((a, b) => b.length - a.length)
  const shortForms = Object.entries(SHORT_FORMS).flatMap(([name, words]) => {
    const unitId = UNIT_IDS[name as keyof typeof UNIT_IDS]
    return words.split(' ').map((word) => ({ unitId, length: word.length, word }))
  })
  const all = [...labels, ...shortForms]

  return (text, withShortForms) => {
    for (const { unitId, length, word } of withShortForms ? all : labels) {
      const ending = /^\.?(?: |$)/.exec(text.slice(length, length + 2))
      if (ending && foldCase(text.slice(0, length)) === word) {
        return { unitId, rest: text.slice(length + ending[0].length) }
      }
    }
    return undefined
  }
}
