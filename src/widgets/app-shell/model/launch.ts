import { randomUUID } from 'expo-crypto'

import { seedLabels } from '@/entities/label'
import { purgeBin } from '@/entities/shopping-list'
import { createLedger, openSqliteRepository, type Ledger } from '@/shared/storage'
import { showToast } from '@/shared/ui/toast'

const now = (): string => new Date().toISOString()

export async function launch(): Promise<Ledger> {
  const repository = await openSqliteRepository()
  const ledger = createLedger({ repository, now, newId: randomUUID, notify: showToast })
  if (!(await ledger.load({ kind: 'launch' })) || !(await ledger.perform(seedLabels))) {
    throw new Error('The database opened but cannot be used')
  }
  // Nothing on the Lists tab waits for this.
  void ledger.perform(purgeBin(now()))
  return ledger
}
