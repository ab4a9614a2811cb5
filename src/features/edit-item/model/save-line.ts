import { editLine, tallyOf } from '@/entities/item'
import { feel } from '@/entities/preference'
import type { Action, Item, Ledger, LineFields, Owner, Plan } from '@/shared/storage'

import { cueFor } from './cue'

/** The ledger shows a change at once, so its haptic starts in the handler that made it. */
export function performFelt(ledger: Ledger, owner: Owner, action: Action): Promise<Plan | null> {
  const before = tallyOf(ledger.store.getState(), owner)
  const outcome = ledger.perform(action)
  const data = ledger.store.getState()
  feel(cueFor(before, tallyOf(data, owner), data.lists.get(owner.id)?.budget ?? null))
  return outcome
}

export function saveLine(
  ledger: Ledger,
  owner: Owner,
  id: string,
  fields: Partial<LineFields & Pick<Item, 'checked'>>,
): Promise<Plan | null> {
  return performFelt(ledger, owner, editLine(owner, id, fields))
}
