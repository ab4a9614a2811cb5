import { feel } from '@/entities/preference'
import type { Action, Ledger } from '@/shared/storage'
import { askToConfirm } from '@/shared/ui/sheet'

export function confirmRemoval(ledger: Ledger, title: string, verb: string, action: Action): void {
  askToConfirm({
    title,
    verb,
    message: 'This cannot be undone.',
    run: () => {
      feel('delete')
      return ledger.perform(action)
    },
  })
}
