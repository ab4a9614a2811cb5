import { createGrouping, groupLines, hasMoney, tallyOf, type LineGroup } from '@/entities/item'
import { standingOf, standingText, type Standing } from '@/entities/shopping-list'
import { formatMoney, type Decimals, type MoneyStyle } from '@/shared/lib/money'
import { countOf } from '@/shared/lib/text'
import { linesOf, type Data, type Owner, type ShoppingList } from '@/shared/storage'

/** A list as its screen shows it, for the PDF and for shared text. */
export interface Summary {
  list: ShoppingList
  units: Data['units']
  style: MoneyStyle
  groups: LineGroup[]
  showsMoney: boolean
  standing: Standing | null
  totals: [label: string, value: string][]
  remarks: string[]
}

export function summarize(data: Data, list: ShoppingList, decimals: Decimals): Summary {
  const owner: Owner = { kind: 'list', id: list.id }
  const style = { currency: list.currency, decimals }
  const tally = tallyOf(data, owner)
  const standing = standingOf(tally, list.budget)
  const showsMoney = hasMoney(tally, list.budget)

  const totals: Summary['totals'] = showsMoney
    ? [
        ['Checked subtotal', formatMoney(tally.spent, style)],
        ['Estimated total', formatMoney(tally.planned, style)],
      ]
    : [['Done', `${tally.checked} of ${tally.count}`]]
  const remarks: string[] = []
  if (standing) {
    totals.push(['Budget', formatMoney(standing.budget, style)])
    remarks.push(standingText(standing, style))
  }
  if (showsMoney && tally.unpriced > 0) {
    remarks.push(`${countOf(tally.unpriced, 'checked item')} with no price`)
  }

  const groups = groupLines(linesOf(data, owner), createGrouping(list.groupBy, data.categories))
  return { list, units: data.units, style, groups, showsMoney, standing, totals, remarks }
}
