import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'

import { Icon, type IconName } from '../icon'
import { Text } from '../text'

interface EmptyStateProps extends PropsWithChildren {
  icon: IconName
  title: string
  hint: string
}

export function EmptyState({ icon, title, hint, children }: EmptyStateProps): ReactElement {
  return (
    <View className="grow items-center justify-center gap-2 px-6 py-6">
      <View className="mb-2 size-18 items-center justify-center rounded-full bg-accent-soft">
        <Icon name={icon} size={32} className="text-accent" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text className="text-center text-muted">{hint}</Text>
      {children && <View className="mt-3 w-full max-w-64 gap-2">{children}</View>}
    </View>
  )
}
