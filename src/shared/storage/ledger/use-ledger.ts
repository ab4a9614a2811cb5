import { createContext, use, useEffect, useMemo, useState } from 'react'
import { useStore } from 'zustand'

import type { Scope } from '../repository'
import type { Data } from './data'
import type { Ledger } from './ledger'

export const LedgerContext = createContext<Ledger | null>(null)

export function useLedger(): Ledger {
  const ledger = use(LedgerContext)
  if (!ledger) throw new Error('useLedger needs a LedgerContext above it')
  return ledger
}

export function useData<Selected>(select: (data: Data) => Selected): Selected {
  return useStore(useLedger().store, select)
}

export interface ScopeStatus {
  state: 'loading' | 'failed' | 'ready'
  retry: () => void
}

export function useScope(kind: Exclude<Scope['kind'], 'launch'>, id = ''): ScopeStatus {
  const ledger = useLedger()
  const scope = useMemo<Scope>(() => (kind === 'list' ? { kind, id } : { kind }), [kind, id])
  const [answered, setAnswered] = useState<Scope | null>(null)

  useEffect(() => {
    if (answered === scope || ledger.isLoaded(scope)) return
    void ledger.load(scope).then(() => setAnswered(scope))
  }, [ledger, scope, answered])

  const isLoaded = useData(() => ledger.isLoaded(scope))
  const state = isLoaded ? 'ready' : answered === scope ? 'failed' : 'loading'
  return { state, retry: () => setAnswered(null) }
}
