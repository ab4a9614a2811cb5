import type { ReactElement } from 'react'
import { View } from 'react-native'

import { countOf } from '@/shared/lib/text'
import { Touchable } from '@/shared/ui/button'
import { Icon } from '@/shared/ui/icon'
import { Text } from '@/shared/ui/text'

interface UnpricedButtonProps {
  count: number
  onPress?: () => void
}

export function UnpricedButton({ count, onPress }: UnpricedButtonProps): ReactElement {
  return (
    <Touchable
      testID="unpriced"
      role={onPress ? 'button' : 'note'}
      aria-label={`${countOf(count, 'checked item')} with no price`}
      className="h-12 justify-center"
      onPress={onPress}
    >
      <View className="flex-row items-center gap-1 rounded-xl border border-warn bg-card px-2 py-0.5">
        <Text variant="caption" className="font-strong text-warn">
          {`${count} checked,\nno price`}
        </Text>
        {onPress && <Icon name="chevron-forward" size={14} className="text-warn" />}
      </View>
    </Touchable>
  )
}
