import type { PropsWithChildren, ReactElement } from 'react'
import { KeyboardAvoidingView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { useKeyboardHeight } from '@/shared/device/keyboard'

/** A screen outside the tabs. Edge-to-edge Android does not resize for the keyboard either. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const insets = useSafeAreaInsets()
  const paddingBottom = useKeyboardHeight() > 0 ? 0 : insets.bottom
  return (
    <KeyboardAvoidingView behavior="padding" className="flex-1 bg-page">
      <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom }}>
        {children}
      </View>
    </KeyboardAvoidingView>
  )
}
