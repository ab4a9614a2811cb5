import { useCallback, useMemo, type ReactElement } from 'react'

import { archivedLists } from '@/entities/shopping-list'
import { useDataInView, useLedger, useScope, type ShoppingList } from '@/shared/storage'
import { CardList, EmptyState, ScopeGate, TabScreen } from '@/shared/ui/screen'
import { showMenu } from '@/shared/ui/sheet'
import { ListCard } from '@/widgets/list-card'
import { listCommands } from '@/widgets/list-menu'

export function ArchiveScreen(): ReactElement {
  const ledger = useLedger()
  const status = useScope('archive')
  const all = useDataInView((data) => data.lists)
  const lists = useMemo(() => archivedLists(all), [all])

  const handleMenu = useCallback(
    (list: ShoppingList) => {
      const commands = listCommands(ledger, list)
      showMenu(list.name, [commands.restore, commands.pdf, commands.delete])
    },
    [ledger],
  )

  return (
    <TabScreen title="Archive">
      <ScopeGate status={status}>
        <CardList
          data={lists}
          renderItem={({ item }) => <ListCard list={item} onMenu={handleMenu} />}
          ListEmptyComponent={
            <EmptyState
              icon="archive-outline"
              title="No past trips"
              hint="Archive a finished list to keep its totals here."
            />
          }
        />
      </ScopeGate>
    </TabScreen>
  )
}
