import {
  createContext,
  useEffect,
  useState,
  type PropsWithChildren,
  type ReactElement,
} from 'react'
import { View } from 'react-native'

import { MOTION_MS } from '../theme'
import { removeSheet, useSheet } from './sheet-store'

/** The height that a sheet can rise to. */
export const SheetRoom = createContext(0)

export function SheetHost({ children }: PropsWithChildren): ReactElement {
  const [height, setHeight] = useState(0)
  const { content, key, phase } = useSheet()
  const isClosing = phase === 'closing'

  useEffect(() => {
    const timer = isClosing ? setTimeout(removeSheet, MOTION_MS) : undefined
    return () => clearTimeout(timer)
  }, [isClosing])
  useEffect(() => removeSheet, [])

  return (
    <>
      <View
        className="flex-1"
        collapsable={false}
        aria-hidden={content !== null && !isClosing}
        onLayout={(event) => setHeight(event.nativeEvent.layout.height)}
      >
        {children}
      </View>
      {content && (
        <View key={key} className="absolute inset-0 overflow-hidden" collapsable={false}>
          <SheetRoom value={height}>{content}</SheetRoom>
          {/* Takes the second half of a double tap while the sheet slides away. */}
          {isClosing && <View className="absolute inset-0" collapsable={false} />}
        </View>
      )}
    </>
  )
}
