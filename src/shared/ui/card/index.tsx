import type { ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

import { cn } from '@/shared/lib/cn'

export function Card({ className, ...viewProps }: ViewProps): ReactElement {
  return <View className={cn('rounded-3xl bg-card p-5 shadow-soft', className)} {...viewProps} />
}
