import { setChecked } from '@/entities/item'
import { countOf } from '@/shared/lib/text'
import { linesOf, orderedLines, type Ledger, type Owner } from '@/shared/storage'
import { offerUndo } from '@/shared/ui/undo'

import { performFelt } from './save-line'

function check(ledger: Ledger, owner: Owner, ids: string[], checked: boolean): void {
  void performFelt(ledger, owner, setChecked(owner.id, ids, checked))
}

export function offerUndoCheck(
  ledger: Ledger,
  owner: Owner,
  line: { id: string; name: string },
  checked: boolean,
): void {
  offerUndo(checked ? 'check' : 'uncheck', line.name, () =>
    check(ledger, owner, [line.id], !checked),
  )
}

export function toggleItem(ledger: Ledger, owner: Owner, id: string): void {
  const line = linesOf(ledger.store.getState(), owner).get(id)
  if (!line) return
  check(ledger, owner, [id], !line.checked)
  offerUndoCheck(ledger, owner, line, !line.checked)
}

export function uncheckAll(ledger: Ledger, owner: Owner): void {
  const ids = orderedLines(linesOf(ledger.store.getState(), owner))
    .filter((line) => line.checked)
    .map((line) => line.id)
  check(ledger, owner, ids, false)
  offerUndo('uncheck', countOf(ids.length, 'item'), () => check(ledger, owner, ids, true))
}
