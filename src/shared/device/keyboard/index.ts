import { useEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

/** How much of the screen's bottom the keyboard covers. */
export function useKeyboardHeight(): number {
  const [height, setHeight] = useState(0)
  const { bottom } = useSafeAreaInsets()

  useEffect(() => {
    const when = Platform.OS === 'ios' ? 'Will' : 'Did'
    const listeners = [
      Keyboard.addListener(`keyboard${when}Show`, (event) =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${when}Hide`, () => setHeight(0)),
    ]
    return () => listeners.forEach((listener) => listener.remove())
  }, [])

  // Android reports the keyboard's height without the navigation bar under it.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height
}
