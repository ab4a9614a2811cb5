import type { ReactElement } from 'react'
import { FlatList, type FlatListProps } from 'react-native'

export function CardList<Row extends { id: string }>(props: FlatListProps<Row>): ReactElement {
  return (
    <FlatList
      testID="cards"
      contentContainerClassName="grow gap-3 px-4 pt-2 pb-20"
      initialNumToRender={6}
      windowSize={5}
      {...props}
    />
  )
}
