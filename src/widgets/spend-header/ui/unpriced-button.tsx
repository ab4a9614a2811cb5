import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Touchable } from '@/shared/ui/button'
import { Icon } from '@/shared/ui/icon'
import { Text } from '@/shared/ui/text'

interface UnpricedButtonProps {
  count: number
  /** Leaves the room to a long figure. */
  isCompact: boolean
  onPress?: () => void
}

export function UnpricedButton({ count, isCompact, onPress }: UnpricedButtonProps): ReactElement {
  return (
    <Touchable
      testID="unpriced"
      role={onPress ? 'button' : 'note'}
      aria-label={`${count} checked, no price`}
      className="h-12 justify-center"
      onPress={onPress}
    >
      <View className="flex-row items-center justify-center gap-1 rounded-xl border border-warn bg-card px-2 py-1">
        <Text variant="caption" className="font-strong leading-tight text-warn">
          {isCompact ? count : `${count} checked, \nno price`}
        </Text>
        <Icon name="pricetag-outline" size={14} className="text-warn" />
      </View>
    </Touchable>
  )
}
