import { writeNumber } from '@/shared/lib/money'
import type { ById, LineFields, Unit } from '@/shared/storage'

import { quantityFieldOf } from '../price-form'
import type { LineParser } from './parse-line'

/** The shortest wording that the parser reads back as the same name, quantity and unit. */
export function writeLine(line: LineFields, units: ById<Unit>, parse: LineParser): string {
  const { name, quantity, unitId } = line
  const amount = `${writeNumber(quantity, quantityFieldOf(unitId))} ${units.get(unitId)?.label}`
  const readsBack = (text: string): boolean => {
    const { fields } = parse(text)
    return fields?.name === name && fields.quantity === quantity && fields.unitId === unitId
  }
  return [name, `${amount} ${name}`].find(readsBack) ?? `${amount} “${name}”`
}
