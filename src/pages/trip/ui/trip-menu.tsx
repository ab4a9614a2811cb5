import { router } from 'expo-router'

import { tallyOf } from '@/entities/item'
import { uncheckAll } from '@/features/edit-item'
import { ListSheet } from '@/features/edit-list'
import type { Ledger, Owner } from '@/shared/storage'
import { goBack } from '@/shared/ui/screen'
import { showMenu, showSheet, type MenuEntry } from '@/shared/ui/sheet'
import { listCommands } from '@/widgets/list-menu'

export function openBulkAdd(id: string): void {
  router.navigate(`/list/${id}/bulk`)
}

export function showTripMenu(ledger: Ledger, owner: Owner): void {
  const data = ledger.store.getState()
  const list = data.lists.get(owner.id)
  if (!list) return
  const commands = listCommands(ledger, list, goBack)
  const sharing = [commands.template, commands.pdf, commands.text]
  if (list.status !== 'active')
    return showMenu(list.name, [commands.restore, ...sharing, commands.delete])

  const uncheck: MenuEntry = {
    label: 'Uncheck all',
    icon: 'ellipse-outline',
    testID: 'uncheck-all',
    run: () => uncheckAll(ledger, owner),
  }
  showMenu(list.name, [
    {
      label: 'Bulk add',
      icon: 'list-outline',
      testID: 'bulk-add',
      run: () => openBulkAdd(list.id),
    },
    {
      label: 'Edit list and budget',
      icon: 'create-outline',
      testID: 'edit-list',
      run: () => showSheet(<ListSheet list={list} />),
    },
    ...(tallyOf(data, owner).checked > 0 ? [uncheck] : []),
    ...sharing,
    commands.archive,
    commands.delete,
  ])
}
