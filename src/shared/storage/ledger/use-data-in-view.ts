import { useIsFocused } from 'expo-router'
import { useMemo, useSyncExternalStore } from 'react'

import type { Data } from './data'
import { useLedger } from './use-ledger'

/** Like `useData`, but still while another screen covers this one, so a tick renders nothing here. */
export function useDataInView<Selected>(select: (data: Data) => Selected): Selected {
  const { store } = useLedger()
  const isFocused = useIsFocused()
  const source = useMemo(() => {
    const last = store.getState()
    return isFocused ? store : { subscribe: () => () => undefined, getState: () => last }
  }, [store, isFocused])
  return useSyncExternalStore(source.subscribe, () => select(source.getState()))
}
