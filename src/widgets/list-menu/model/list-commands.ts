import { feel } from '@/entities/preference'
import {
  archiveList,
  deleteList,
  duplicateList,
  setPinned,
  unarchiveList,
} from '@/entities/shopping-list'
import { saveAsTemplate } from '@/entities/template'
import { exportPdf, shareAsText } from '@/features/share-list'
import type { Action, Ledger, ShoppingList } from '@/shared/storage'
import type { MenuEntry } from '@/shared/ui/sheet'

type Name = 'pin' | 'archive' | 'restore' | 'duplicate' | 'template' | 'pdf' | 'text' | 'delete'
export type ListCommands = Record<Name, MenuEntry>

/** The menu entries that cards and List Detail choose from. */
export function listCommands(
  ledger: Ledger,
  { id, pinned }: Pick<ShoppingList, 'id' | 'pinned'>,
  onMovedAway?: () => void,
): ListCommands {
  const perform = (action: Action) => () => ledger.perform(action)
  const moveAway = async (action: Action): Promise<void> => {
    if (await ledger.perform(action)) onMovedAway?.()
  }
  const handleDelete = (): Promise<void> => {
    feel('delete')
    return moveAway(deleteList(id))
  }

  return {
    pin: {
      label: pinned ? 'Unpin' : 'Pin',
      icon: 'pin-outline',
      run: perform(setPinned(id, !pinned)),
    },
    archive: {
      label: 'Archive',
      icon: 'archive-outline',
      testID: 'archive-list',
      run: () => moveAway(archiveList(id)),
    },
    restore: {
      label: 'Restore',
      icon: 'arrow-undo-outline',
      testID: 'restore-list',
      run: perform(unarchiveList(id)),
    },
    duplicate: { label: 'Duplicate', icon: 'copy-outline', run: perform(duplicateList(id)) },
    template: {
      label: 'Save as template',
      icon: 'albums-outline',
      testID: 'save-template',
      run: perform(saveAsTemplate(id)),
    },
    pdf: {
      label: 'Export PDF',
      icon: 'document-outline',
      testID: 'export-pdf',
      run: () => exportPdf(ledger, id),
    },
    text: {
      label: 'Share text',
      icon: 'share-outline',
      testID: 'share-text',
      run: () => shareAsText(ledger, id),
    },
    delete: {
      label: 'Delete',
      icon: 'trash-outline',
      testID: 'delete-list',
      isDanger: true,
      run: handleDelete,
    },
  }
}
