import { useEffect, type PropsWithChildren, type ReactElement } from 'react'
import { View } from 'react-native'

import { MOTION_MS } from '../theme'
import { removeSheet, useSheet } from './sheet-store'

export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const { content, key, phase } = useSheet()
  const isClosing = phase === 'closing'

  useEffect(() => {
    const timer = isClosing ? setTimeout(removeSheet, MOTION_MS) : undefined
    return () => clearTimeout(timer)
  }, [isClosing])
  useEffect(() => removeSheet, [])

  return (
    <>
      <View className="flex-1" collapsable={false} aria-hidden={content !== null && !isClosing}>
        {children}
      </View>
      {content && (
        <View key={key} className="absolute inset-0 overflow-hidden" collapsable={false}>
          {content}
          {/* Takes the second half of a double tap while the sheet slides away. */}
          {isClosing && <View className="absolute inset-0" collapsable={false} />}
        </View>
      )}
    </>
  )
}
