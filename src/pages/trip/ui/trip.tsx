import { useIsFocused } from 'expo-router'
import { useMemo, type ReactElement } from 'react'

import { isFinished, tallyOf } from '@/entities/item'
import { useMoneyStyle } from '@/entities/preference'
import { editList } from '@/entities/shopping-list'
import { useStayAwake } from '@/shared/device/keep-awake'
import { useData, useLedger, type GroupBy, type Owner } from '@/shared/storage'
import { Button, IconButton } from '@/shared/ui/button'
import { EmptyState, Screen, TopBar } from '@/shared/ui/screen'
import { paletteOf } from '@/shared/ui/theme'
import { GroupedItems } from '@/widgets/grouped-items'
import { QuickAdd } from '@/widgets/quick-add'
import { SpendHeader } from '@/widgets/spend-header'

import type { TripList } from '../model/use-trip-list'
import { ArchivedBanner, FinishBanner } from './trip-banner'
import { openBulkAdd, showTripMenu } from './trip-menu'

// A component of its own, so that the first and the last tick do not render the screen.
function AwakeMidTrip({ owner }: { owner: Owner }): null {
  const isMidTrip = useData((data) => {
    const tally = tallyOf(data, owner)
    return tally.checked > 0 && !isFinished(tally)
  })
  useStayAwake(useIsFocused() && isMidTrip)
  return null
}

export function Trip({ list }: { list: TripList }): ReactElement {
  const ledger = useLedger()
  const style = useMoneyStyle(list.currency)
  const owner = useMemo<Owner>(() => ({ kind: 'list', id: list.id }), [list.id])
  const isReadOnly = list.status !== 'active'
  const shared = {
    owner,
    style,
    isReadOnly,
    budget: list.budget,
    palette: paletteOf(list.paletteId),
  }

  const handleGroupBy = (groupBy: GroupBy): void =>
    void ledger.perform(editList(list.id, { groupBy }))

  const whenEmpty = isReadOnly ? (
    <EmptyState icon="basket-outline" title="No items" hint="Restore the list to add some." />
  ) : (
    <EmptyState
      icon="basket-outline"
      title="No items yet"
      hint={'Type one below, such as\n2 kg apples @ 1.80'}
    >
      <Button variant="soft" label="Paste a whole list" onPress={() => openBulkAdd(list.id)} />
    </EmptyState>
  )

  return (
    <Screen>
      <TopBar title={list.name}>
        <IconButton
          icon="ellipsis-horizontal"
          label="List menu"
          testID="list-menu"
          onPress={() => showTripMenu(ledger, owner)}
        />
      </TopBar>
      <SpendHeader {...shared} />
      <GroupedItems
        {...shared}
        groupBy={list.groupBy}
        whenEmpty={whenEmpty}
        whenFinished={!isReadOnly && <FinishBanner list={list} style={style} />}
        onGroupBy={isReadOnly ? undefined : handleGroupBy}
      />
      {isReadOnly ? <ArchivedBanner list={list} /> : <QuickAdd owner={owner} style={style} />}
      {!isReadOnly && <AwakeMidTrip owner={owner} />}
    </Screen>
  )
}
