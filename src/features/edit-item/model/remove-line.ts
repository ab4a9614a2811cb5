import { deleteLine, putBackLine } from '@/entities/item'
import { feel } from '@/entities/preference'
import { linesOf, type Ledger, type Owner, type Plan } from '@/shared/storage'
import { offerUndo } from '@/shared/ui/undo'

export async function removeLine(ledger: Ledger, owner: Owner, id: string): Promise<Plan | null> {
  const line = linesOf(ledger.store.getState(), owner).get(id)
  if (!line || line.deletedAt) return null
  feel('delete')
  offerUndo('delete', line.name, () => void ledger.perform(putBackLine(owner, line)))
  return ledger.perform(deleteLine(owner, id))
}
