import type { ReactNode } from 'react'

import type { ScopeStatus } from '@/shared/storage'

import { Button } from '../button'
import { EmptyState } from './empty-state'

interface ScopeGateProps {
  status: ScopeStatus
  children: ReactNode
}

/** Keeps a read that is pending or has failed from looking like an empty screen. */
export function ScopeGate({ status, children }: ScopeGateProps): ReactNode {
  if (status.state === 'ready') return children
  if (status.state === 'loading') return null
  return (
    <EmptyState icon="alert-circle-outline" title="Couldn't load" hint="Nothing has been changed.">
      <Button label="Try again" onPress={status.retry} />
    </EmptyState>
  )
}
