import { memo, type ReactElement } from 'react'

import { EMPTY_TALLY } from '@/entities/item'
import { formatMoney } from '@/shared/lib/money'
import { useData } from '@/shared/storage'
import { LimitedText, Text } from '@/shared/ui/text'

import { useBoard } from '../model/board'
import type { HeadingRow } from '../model/rows'

type GroupHeadingProps = Pick<HeadingRow, 'groupKey' | 'title'>

// Figures are padded to their widest, so that a tick cannot wrap the heading.
const FIGURE_SPACE = '\u2007'

function partOf(part: string, whole: string): string {
  return `${part.padStart(whole.length, FIGURE_SPACE)} of ${whole}`
}

export const GroupHeading = memo(function GroupHeading(props: GroupHeadingProps): ReactElement {
  const { owner, groupBy, groupTally, style } = useBoard()
  const tally = useData((data) => groupTally(data, props.groupKey) ?? EMPTY_TALLY)
  const isList = owner.kind === 'list'
  const count = isList
    ? `${tally.checked}/${tally.count}`.padEnd(String(tally.count).length * 2 + 1, FIGURE_SPACE)
    : tally.count
  const planned = formatMoney(tally.planned, style)
  const isNumbered = groupBy === 'aisle' && /^\D?\d/.test(props.title)

  return (
    <LimitedText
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

      {tally.priced > 0 && (
        <Text variant="detail" testID="group-total" className="shrink grow text-right tabular-nums">
          {isList ? partOf(formatMoney(tally.spent, style), planned) : planned}
        </Text>
      )}
    </LimitedText>
  )
})
