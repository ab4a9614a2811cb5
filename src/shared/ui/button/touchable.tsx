import type { ReactElement } from 'react'
import { Pressable, type PressableProps } from 'react-native'

import { cn } from '@/shared/lib/cn'

export type TouchableProps = PressableProps

export function Touchable({ className, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      className={cn(
        'min-h-12 min-w-12 select-none active:opacity-60',
        pressableProps.disabled && 'opacity-40',
        className,
      )}
      {...pressableProps}
    />
  )
}
