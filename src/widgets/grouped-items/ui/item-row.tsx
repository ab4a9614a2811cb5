import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { useBoard } from '../model/board'
import { DragHandle } from './drag-handle'
import { LiveFace } from './live-face'
import { SwipeAway } from './swipe-away'

export const ItemRow = memo(function ItemRow({ id }: { id: string }): ReactElement {
  const { isReadOnly } = useBoard()
  const row = (
    <View testID="item-row" className="flex-row bg-page">
      <View className="absolute inset-x-5 bottom-0 h-px bg-line" />
      <LiveFace id={id} />
      {isReadOnly ? <View className="w-5" /> : <DragHandle />}
    </View>
  )
  return isReadOnly ? row : <SwipeAway id={id}>{row}</SwipeAway>
})
