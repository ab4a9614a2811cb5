import { useCallback, useMemo, useRef, useState } from 'react'

import { useLedger, type PastItem } from '@/shared/storage'

import { createNameIndex, type NameIndex } from './name-index'

interface PastItems {
  names: NameIndex
  read: () => Promise<NameIndex>
}

/** The shopper's earlier items. They are read at the first call of `read`, once for a screen. */
export function usePastItems(currency: string): PastItems {
  const ledger = useLedger()
  const [items, setItems] = useState<PastItem[]>([])
  // Derived, so that a change of the list's currency takes the old prices away.
  const names = useMemo(() => createNameIndex(items, currency), [items, currency])
  const reading = useRef<Promise<PastItem[] | undefined>>(null)
  const read = useCallback(async () => {
    reading.current ??= ledger.query((repository) => repository.readPastItems())
    const past = await reading.current
    if (past) setItems(past)
    else reading.current = null
    return createNameIndex(past ?? [], currency)
  }, [ledger, currency])
  return { names, read }
}
