import {
  amountText,
  costText,
  rateText,
  type LineFix,
  type NameIndex,
  type ParsedLine,
} from '@/entities/item'
import { MAX_QUANTITY, ONE, type MoneyStyle } from '@/shared/lib/money'
import { foldCase } from '@/shared/lib/text'
import { UNIT_IDS, type Data, type Line, type LineFields, type PastItem } from '@/shared/storage'

export type Choice = { label: string; detail?: string } & (
  | { kind: 'reword'; line: string }
  | { kind: 'add'; fields: LineFields }
  | { kind: 'raise'; id: string; fields: Pick<LineFields, 'quantity' | 'unitPrice'> }
)

/** What quick add shows above the box. With a message, Enter waits for a choice. */
export interface Prompt {
  message?: string
  choices: Choice[]
}

interface Surroundings {
  lines: Line[]
  names: NameIndex
  units: Data['units']
  categories: Data['categories']
  style: MoneyStyle
}

type Valid = Extract<ParsedLine, { fields: LineFields }>

const SUGGESTIONS = 3
const BY_WEIGHT: string[] = [UNIT_IDS.g, UNIT_IDS.oz]

function rewordings(fixes: LineFix[]): Choice[] {
  return fixes.map((fix) => ({ kind: 'reword', ...fix }))
}

function twinPrompt({ fields, hasUnit }: Valid, twin: Line, { units }: Surroundings): Prompt {
  const quantity = twin.quantity + fields.quantity
  const raised = { quantity, unitPrice: fields.unitPrice ?? twin.unitPrice }
  // A bare "flour" does not mean one more gram.
  const addsUp = hasUnit ? fields.unitId === twin.unitId : !BY_WEIGHT.includes(twin.unitId)
  const label = `Make it ${amountText({ ...twin, quantity }, units)}`
  const raise: Choice = { kind: 'raise', label, id: twin.id, fields: raised }
  const again: Choice = { kind: 'add', label: 'Add again', fields }
  return {
    message: `${twin.name} is already on the list (${amountText(twin, units)}${twin.checked ? ', checked' : ''})`,
    choices: addsUp && quantity <= MAX_QUANTITY ? [raise, again] : [again],
  }
}

/** What was typed wins. A remembered price comes only with its own unit. */
function suggestion(typed: Valid, past: PastItem, around: Surroundings): Choice {
  const { fields, hasUnit, hasQuantity } = typed
  const keepsUnit = hasUnit || (fields.unitPrice !== null && past.unitId === UNIT_IDS.g)
  const unitId = keepsUnit ? fields.unitId : past.unitId
  const unitPrice = fields.unitPrice ?? (unitId === past.unitId ? past.unitPrice : null)
  const quantity =
    !hasQuantity && !hasUnit && BY_WEIGHT.includes(unitId) ? past.quantity : fields.quantity
  const { name, categoryId, aisle } = past
  const filled = { name, quantity, unitId, unitPrice, categoryId, aisle, note: null }
  const detail = [
    quantity !== ONE && amountText(filled, around.units),
    rateText(filled, around.units, around.style),
    around.categories.get(categoryId ?? '')?.name,
    aisle && `Aisle ${aisle}`,
  ]
  return { kind: 'add', label: name, detail: detail.filter(Boolean).join(' · '), fields: filled }
}

export function promptFor(parsed: ParsedLine, around: Surroundings): Prompt {
  if (!parsed.fields) return { message: parsed.problem, choices: rewordings(parsed.fixes) }
  const { fields, fixes } = parsed
  if (fixes.length > 0) {
    return {
      message: `Per gram that costs ${costText(fields, around.style)}. Is the price…`,
      choices: [...rewordings(fixes), { kind: 'add', label: 'per g', fields }],
    }
  }
  // Of two lines with one name the unchecked one comes last, and so wins.
  const byState = [...around.lines].sort((a, b) => Number(b.checked) - Number(a.checked))
  const listed = new Map(byState.map((line) => [foldCase(line.name), line]))
  const twin = listed.get(foldCase(fields.name))
  if (twin) return twinPrompt(parsed, twin, around)
  const past = around.names.suggest(fields.name).filter(({ name }) => !listed.has(foldCase(name)))
  return { choices: past.slice(0, SUGGESTIONS).map((item) => suggestion(parsed, item, around)) }
}
