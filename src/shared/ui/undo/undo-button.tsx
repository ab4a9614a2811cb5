import { useEffect, type ReactElement } from 'react'
import { Touchable } from '../button'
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
      className="h-12 max-w-[46%] min-w-[36%] items-center justify-center rounded-3xl bg-accent-soft px-3"
      onPress={handlePress}
    >
      <Text variant="label" numberOfLines={1} className="leading-tight text-accent">
        Undo {offer.verb}
      </Text>
      <Text variant="caption" numberOfLines={1} className="max-w-24 leading-tight">
        {offer.subject}
      </Text>
    </Touchable>
  )
}
