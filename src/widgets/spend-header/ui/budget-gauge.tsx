import type { ReactElement } from 'react'
import { View } from 'react-native'

import { BudgetBar, LEVEL_LOOKS, type Standing } from '@/entities/shopping-list'
import { cn } from '@/shared/lib/cn'
import { Text } from '@/shared/ui/text'

const LARGEST_PERCENT = 999

export function BudgetGauge({ standing }: { standing: Standing }): ReactElement {
  const { words, text } = LEVEL_LOOKS[standing.level]
  const percent = standing.percent > LARGEST_PERCENT ? `>${LARGEST_PERCENT}` : standing.percent
  return (
    <View className="gap-0.5">
      <BudgetBar standing={standing} testID="budget-bar" />
      <View className="flex-row flex-wrap justify-between">
        {/* A fixed width, so that a longer word cannot wrap the hint and push the rows down. */}
        <Text
          variant="caption"
          testID="budget-level"
          className={cn('min-w-[40%] font-strong', text)}
        >
          {words} · {percent}%
        </Text>
        {standing.isPlanOver && (
          <Text variant="caption" className="text-warn">
            Planned items exceed budget
          </Text>
        )}
      </View>
    </View>
  )
}
