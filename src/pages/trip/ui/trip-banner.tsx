import type { ReactElement } from 'react'
import { View } from 'react-native'

import { hasMoney, tallyOf } from '@/entities/item'
import { standingOf } from '@/entities/shopping-list'
import { cn } from '@/shared/lib/cn'
import { formatDay } from '@/shared/lib/dates'
import { formatMoney, type MoneyStyle } from '@/shared/lib/money'
import { useData, useLedger } from '@/shared/storage'
import { Button } from '@/shared/ui/button'
import { useSingleRun } from '@/shared/ui/form'
import { goBack } from '@/shared/ui/screen'
import type { MenuEntry } from '@/shared/ui/sheet'
import { LimitedText, Text, useAnnounce } from '@/shared/ui/text'
import { paletteOf } from '@/shared/ui/theme'
import { listCommands } from '@/widgets/list-menu'

import type { TripList } from '../model/use-trip-list'

const LONG_DETAIL = 32

interface BannerProps {
  list: TripList
  title: string
  detail: string
  command: MenuEntry
  testID: string
}

// It takes room under the rows instead of covering them, so the last row stays in reach.
function Banner({ list, title, detail, command, testID }: BannerProps): ReactElement {
  useAnnounce(`${title}. ${detail}`)
  const singleRun = useSingleRun()
  const isLong = detail.length > LONG_DETAIL
  const { tint } = paletteOf(list.paletteId)
  return (
    <LimitedText
      testID={testID}
      className={cn('mx-3 my-2 flex-row items-center gap-2 rounded-3xl p-2 pl-4', tint)}
    >
      <View role="alert" className="flex-1">
        <Text variant={isLong ? 'label' : 'strong'}>{title}</Text>
        {detail !== '' && <Text variant={isLong ? 'caption' : 'detail'}>{detail}</Text>}
      </View>
      <Button label={command.label} onPress={() => singleRun(async () => command.run())} />
    </LimitedText>
  )
}

export function FinishBanner({ list, style }: { list: TripList; style: MoneyStyle }): ReactElement {
  const ledger = useLedger()
  const tally = useData((data) => tallyOf(data, { kind: 'list', id: list.id }))
  const standing = standingOf(tally, list.budget)
  const spent = formatMoney(tally.spent, style)
  const total = standing
    ? `${spent} of ${formatMoney(standing.budget, style)}`
    : `${spent} in total`
  const unpriced = tally.unpriced > 0 ? `, plus ${tally.unpriced} unpriced` : ''
  return (
    <Banner
      list={list}
      testID="finish-banner"
      title={standing?.level === 'over' ? 'Done, over budget' : 'All done'}
      detail={hasMoney(tally, list.budget) ? total + unpriced : ''}
      command={listCommands(ledger, list, goBack).archive}
    />
  )
}

export function ArchivedBanner({ list }: { list: TripList }): ReactElement {
  const ledger = useLedger()
  return (
    <Banner
      list={list}
      testID="archived-banner"
      title="Archived, read-only"
      detail={list.archivedAt ? formatDay(list.archivedAt) : ''}
      command={listCommands(ledger, list).restore}
    />
  )
}
