import { useLocalSearchParams } from 'expo-router'
import type { ReactElement } from 'react'

import { useData } from '@/shared/storage'
import { MissingScreen } from '@/shared/ui/screen'

import { BulkForm } from './bulk-form'

export function BulkAddScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const list = useData((data) => data.lists.get(id))
  return list?.status === 'active' ? (
    <BulkForm id={id} currency={list.currency} />
  ) : (
    <MissingScreen />
  )
}
