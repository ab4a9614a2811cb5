import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { useScope } from '@/shared/storage'
import { MissingScreen, ScopeGate } from '@/shared/ui/screen'

import { useTripList } from '../model/use-trip-list'
import { Trip } from './trip'

export function TripScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const status = useScope('list', id)
  const list = useTripList(id)
  return <ScopeGate status={status}>{list ? <Trip list={list} /> : <MissingScreen />}</ScopeGate>
}
