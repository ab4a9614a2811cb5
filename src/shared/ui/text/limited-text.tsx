import { createContext, type ReactElement } from 'react'
import { View, type ViewProps } from 'react-native'

import { cn } from '@/shared/lib/cn'

export const TEXT_SCALE_LIMIT = 1.25

export const TextScaleLimit = createContext<number | undefined>(undefined)

/** For bars that stay on screen: at the largest text sizes they would leave no room for the list. */
export function LimitedText({ className, ...viewProps }: ViewProps): ReactElement {
  return (
    <TextScaleLimit value={TEXT_SCALE_LIMIT}>
      <View className={cn('limited-text', className)} {...viewProps} />
    </TextScaleLimit>
  )
}
