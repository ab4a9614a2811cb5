import { useEffect, type ReactElement } from 'react'
import { View } from 'react-native'

import { Touchable } from '../button'
import { Icon } from '../icon'
import { Text } from '../text'
import { useUndo, withdrawUndo } from './undo-store'

const OFFER_MS = 10_000

export function UndoButton(): ReactElement | null {
  const { offer } = useUndo()

  useEffect(() => {
    const timer = offer ? setTimeout(withdrawUndo, OFFER_MS) : undefined
    return () => clearTimeout(timer)
  }, [offer])

  if (!offer) return null

  const handlePress = (): void => {
    withdrawUndo()
    offer.undo()
  }

  return (
    <Touchable
      testID="undo"
      aria-label={`Undo: ${offer.label}`}
      className="h-12 w-[38%] flex-row items-center gap-2 rounded-3xl bg-toast px-3"
      onPress={handlePress}
    >
      <Icon name="arrow-undo" size={16} className="text-on-toast" />
      <View className="flex-1">
        <Text variant="label" className="text-on-toast">
          Undo
        </Text>
        <Text variant="caption" numberOfLines={1} className="text-on-toast">
          {offer.label}
        </Text>
      </View>
    </Touchable>
  )
}
