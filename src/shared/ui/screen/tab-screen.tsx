import type { PropsWithChildren, ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { LimitedText, Text } from '../text'

export function TabScreen({ title, children }: PropsWithChildren<{ title: string }>): ReactElement {
  return (
    <View className="flex-1 bg-page" style={{ paddingTop: useSafeAreaInsets().top }}>
      <LimitedText className="px-5 pt-3 pb-2">
        <Text variant="title" role="heading">
          {title}
        </Text>
      </LimitedText>
      {children}
    </View>
  )
}
