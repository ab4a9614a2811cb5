import { useCallback, useState } from 'react'

import { useLedger } from '@/shared/storage'

import { createNameIndex, type NameIndex } from './name-index'

const NO_NAMES = createNameIndex([], '')

/** The shopper's earlier items, empty until `read` is called. */
export function usePastItems(currency: string): {
  names: NameIndex
  read: () => Promise<NameIndex>
} {
  const ledger = useLedger()
  const [names, setNames] = useState(NO_NAMES)
  const read = useCallback(async () => {
    const past = await ledger.query((repository) => repository.readPastItems())
    const index = createNameIndex(past ?? [], currency)
    setNames(index)
    return index
  }, [ledger, currency])
  return { names, read }
}
