import type { ReactElement } from 'react'

import { costText, tallyAfter, tallyOf, usePricedLine } from '@/entities/item'
import { LEVEL_LOOKS, standingOf, standingText } from '@/entities/shopping-list'
import type { MoneyStyle } from '@/shared/lib/money'
import { linesOf, useData, type Owner } from '@/shared/storage'
import { LimitedText, Text } from '@/shared/ui/text'

interface CostPreviewProps {
  owner: Owner
  id?: string
  style: MoneyStyle
}

/** The line's cost as typed, and where the budget would stand with the item in the cart. */
export function CostPreview({ owner, id, style }: CostPreviewProps): ReactElement {
  const pricing = usePricedLine(style)
  const line = useData((data) => (id ? linesOf(data, owner).get(id) : undefined))
  const tally = useData((data) => tallyOf(data, owner))
  const budget = useData((data) => data.lists.get(owner.id)?.budget ?? null)
  const standing =
    line &&
    pricing &&
    standingOf(tallyAfter(tally, line, { ...line, ...pricing, checked: true }), budget)

  return (
    <LimitedText className="flex-row flex-wrap justify-between gap-x-3">
      <Text className="shrink text-muted">
        Cost{' '}
        <Text variant="amount" testID="preview-cost">
          {pricing ? costText(pricing, style) : '–'}
        </Text>
      </Text>
      {standing && (
        <Text className="shrink text-muted">
          {line.checked ? '' : 'In cart: '}
          <Text variant="amount" testID="preview-left" className={LEVEL_LOOKS[standing.level].text}>
            {standingText(standing, style)}
          </Text>
        </Text>
      )}
    </LimitedText>
  )
}
