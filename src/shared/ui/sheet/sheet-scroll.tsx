import {
  createContext,
  use,
  useCallback,
  useRef,
  type PropsWithChildren,
  type ReactElement,
} from 'react'
import { ScrollView, View } from 'react-native'

type Reveal = (field: View | null) => void

const MARGIN = 8
const RevealContext = createContext<Reveal>(() => undefined)

/** Scrolls a field into view now, and again whenever the keyboard changes the room. */
export function useReveal(): Reveal {
  return use(RevealContext)
}

export function SheetScroll({ children }: PropsWithChildren): ReactElement {
  const scroll = useRef<ScrollView>(null)
  const content = useRef<View>(null)
  const view = useRef({ top: 0, height: 0, field: null as View | null })

  const reveal = useCallback<Reveal>((field) => {
    view.current.field = field
    if (!content.current) return
    field?.measureLayout(content.current, (_x, y, _width, height) => {
      const lowest = y + height + MARGIN - view.current.height
      const top = Math.min(Math.max(view.current.top, lowest), Math.max(0, y - MARGIN))
      if (top !== view.current.top) scroll.current?.scrollTo({ y: top, animated: false })
    })
  }, [])

  return (
    <ScrollView
      ref={scroll}
      className="shrink grow-0"
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={32}
      onScroll={(event) => (view.current.top = event.nativeEvent.contentOffset.y)}
      onLayout={(event) => {
        view.current.height = event.nativeEvent.layout.height
        reveal(view.current.field)
      }}
    >
      <View ref={content} collapsable={false} className="gap-3 px-5 pb-1">
        <RevealContext value={reveal}>{children}</RevealContext>
      </View>
    </ScrollView>
  )
}
