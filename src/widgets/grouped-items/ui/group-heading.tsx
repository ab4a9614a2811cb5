import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { EMPTY_TALLY } from '@/entities/item'
import { formatMoney } from '@/shared/lib/money'
import { useData } from '@/shared/storage'
import { Text } from '@/shared/ui/text'

import { useBoard } from '../model/board'
import type { HeadingRow } from '../model/rows'

type GroupHeadingProps = Pick<HeadingRow, 'groupKey' | 'title'>

export const GroupHeading = memo(function GroupHeading(props: GroupHeadingProps): ReactElement {
  const { owner, groupBy, groupTally, style } = useBoard()
  const tally = useData((data) => groupTally(data, props.groupKey) ?? EMPTY_TALLY)
  const count = owner.kind === 'list' ? `${tally.checked}/${tally.count}` : tally.count
  const isNumbered = groupBy === 'aisle' && /^\D?\d/.test(props.title)

  return (
    <View
      accessible
      testID="group"
      className="flex-row flex-wrap items-baseline gap-x-1 px-5 pt-4 pb-1"
    >
      {isNumbered && (
        <Text variant="label" className="font-heavy">
          Aisle
        </Text>
      )}
      <Text variant="label" role="heading" testID="group-heading" className="shrink font-heavy">
        {props.title}
      </Text>
      <Text variant="detail" testID="group-count" className="grow pl-1 tabular-nums">
        {count}
      </Text>
      {/* The planned amount, which a tick does not change, so the heading keeps its height. */}
      {tally.priced > 0 && (
        <Text variant="detail" testID="group-total" className="shrink tabular-nums">
          {formatMoney(tally.planned, style)}
        </Text>
      )}
    </View>
  )
})
