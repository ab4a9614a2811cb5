import { router } from 'expo-router'
import { useCallback, useMemo, type ReactElement } from 'react'

import { activeLists } from '@/entities/shopping-list'
import { ListSheet } from '@/features/edit-list'
import { useDataInView, useLedger, type ShoppingList } from '@/shared/storage'
import { Button } from '@/shared/ui/button'
import { CardList, EmptyState, TabScreen } from '@/shared/ui/screen'
import { showMenu, showSheet } from '@/shared/ui/sheet'
import { ListCard } from '@/widgets/list-card'
import { listCommands } from '@/widgets/list-menu'

function FromTemplate({ variant }: { variant: 'soft' | 'plain' }): ReactElement {
  return (
    <Button variant={variant} label="From template" onPress={() => router.navigate('/templates')} />
  )
}

function NoLists(): ReactElement {
  return (
    <EmptyState
      icon="basket-outline"
      title="No lists yet"
      hint="Set a budget, tick items off and see what is left to spend."
    >
      <Button label="New list" onPress={() => showSheet(<ListSheet />)} />
      <FromTemplate variant="soft" />
    </EmptyState>
  )
}

export function ListsScreen(): ReactElement {
  const ledger = useLedger()
  const all = useDataInView((data) => data.lists)
  const lists = useMemo(() => activeLists(all), [all])

  const handleMenu = useCallback(
    (list: ShoppingList) => {
      const commands = listCommands(ledger, list)
      showMenu(list.name, [commands.pin, commands.archive, commands.duplicate, commands.delete])
    },
    [ledger],
  )

  return (
    <TabScreen title="Lists">
      <CardList
        data={lists}
        renderItem={({ item }) => <ListCard list={item} onMenu={handleMenu} />}
        ListEmptyComponent={NoLists}
        ListFooterComponent={lists.length > 0 ? <FromTemplate variant="plain" /> : null}
      />
    </TabScreen>
  )
}
