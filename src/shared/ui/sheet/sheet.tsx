import {
  useCallback,
  useState,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
} from 'react'
import { View } from 'react-native'

import { Button, IconButton } from '../button'
import { LimitedText, Text } from '../text'
import { SheetFrame } from './sheet-frame'
import { SheetScroll } from './sheet-scroll'
import { closeSheet } from './sheet-store'

export interface SheetProps extends PropsWithChildren {
  title: string
  /** Buttons that stay above the keyboard. */
  footer?: ReactNode
  /** Typed text would be lost, so closing asks first. */
  hasEdits?: boolean
}

const SHORT_TITLE = 24

export function Sheet({ title, footer, hasEdits = false, children }: SheetProps): ReactElement {
  const [isAsking, setAsking] = useState(false)
  const handleDismiss = useCallback(
    () => (hasEdits ? setAsking((wasAsking) => !wasAsking) : closeSheet()),
    [hasEdits],
  )

  const buttons = isAsking ? (
    <>
      <Button variant="danger" label="Discard" className="grow" onPress={closeSheet} />
      <Button label="Keep editing" className="grow" onPress={() => setAsking(false)} />
    </>
  ) : (
    footer
  )

  return (
    <SheetFrame canSwipeAway={!hasEdits} onDismiss={handleDismiss}>
      <View role="dialog" aria-label={title} aria-modal testID="sheet" className="shrink">
        <LimitedText className="flex-row items-center pr-2 pb-1 pl-5">
          <Text
            variant={title.length > SHORT_TITLE ? 'strong' : 'heading'}
            role="heading"
            numberOfLines={2}
            className="flex-1"
          >
            {isAsking ? 'Discard your changes?' : title}
          </Text>
          <IconButton variant="quiet" icon="close" label="Close" onPress={handleDismiss} />
        </LimitedText>
        <SheetScroll>{children}</SheetScroll>
        {buttons && (
          <LimitedText className="flex-row flex-wrap gap-2 px-5 pt-3">{buttons}</LimitedText>
        )}
      </View>
    </SheetFrame>
  )
}
