import { useState, type ReactElement } from 'react'
import { View } from 'react-native'

import { Text } from './text'

// A little over the mean width of Outfit's bold figures, letters and separators.
const CHARACTER_EMS = 0.56

interface FitTextProps {
  text: string
  size: number
  className?: string
  testID?: string
}

/** One line that shrinks to fit, so a growing figure never changes the height around it. */
export function FitText({ text, size, className, testID }: FitTextProps): ReactElement {
  const [width, setWidth] = useState(0)
  const fontSize = Math.min(size, Math.floor(width / (text.length * CHARACTER_EMS)) || size)
  return (
    <View className="flex-1" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      <Text
        variant="title"
        testID={testID}
        className={className}
        allowFontScaling={false}
        adjustsFontSizeToFit
        numberOfLines={1}
        style={{ fontSize, lineHeight: Math.round(size * 1.25), fontVariant: ['tabular-nums'] }}
      >
        {text}
      </Text>
    </View>
  )
}
