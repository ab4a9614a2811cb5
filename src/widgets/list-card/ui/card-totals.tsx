import type { ReactElement } from 'react'
import { View } from 'react-native'

import { hasMoney, tallyOf } from '@/entities/item'
import { useMoneyStyle } from '@/entities/preference'
import { BudgetBar, LEVEL_LOOKS, standingOf, standingText } from '@/entities/shopping-list'
import { formatMoney } from '@/shared/lib/money'
import { useDataInView, useScope, type ShoppingList } from '@/shared/storage'
import { Text } from '@/shared/ui/text'

export function CardTotals({ list }: { list: ShoppingList }): ReactElement {
  const { state } = useScope('list', list.id)
  const tally = useDataInView((data) => tallyOf(data, { kind: 'list', id: list.id }))
  const style = useMoneyStyle(list.currency)
  const standing = standingOf(tally, list.budget)

  if (state !== 'ready') {
    return (
      <Text variant="detail" className={standing ? 'h-17' : 'h-6'}>
        {state === 'failed' ? "Couldn't load the totals" : ''}
      </Text>
    )
  }

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <Text variant="detail">{`${tally.checked}/${tally.count} items`}</Text>
        {hasMoney(tally, list.budget) && (
          <Text variant="amount" className="shrink">
            {formatMoney(tally.spent, style)}
          </Text>
        )}
      </View>
      {standing && (
        <>
          <BudgetBar standing={standing} isStill testID="card-bar" />
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="label" className={`shrink ${LEVEL_LOOKS[standing.level].text}`}>
              {standingText(standing, style)}
            </Text>
            <Text variant="detail">Budget {formatMoney(standing.budget, style)}</Text>
          </View>
        </>
      )}
    </View>
  )
}
