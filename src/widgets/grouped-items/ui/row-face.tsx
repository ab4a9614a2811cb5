import type { ReactElement } from 'react'
import { View, type AccessibilityProps } from 'react-native'

import { amountText, costText, rateText } from '@/entities/item'
import { cn } from '@/shared/lib/cn'
import { ONE, type MoneyStyle } from '@/shared/lib/money'
import type { Data, Line } from '@/shared/storage'
import { Touchable } from '@/shared/ui/button'
import { Icon } from '@/shared/ui/icon'
import { Text, isTextLarge } from '@/shared/ui/text'
import type { Palette } from '@/shared/ui/theme'

interface RowFaceProps {
  line: Line
  units: Data['units']
  style: MoneyStyle
  palette: Palette
  showsAisle: boolean
  isTooDear: boolean
  /** Left out when the list is read-only. */
  actions?: { onToggle: () => void; onOpen: () => void; onPrice: () => void }
  readerActions?: Pick<AccessibilityProps, 'accessibilityActions' | 'onAccessibilityAction'>
}

/** Checking changes colours and marks only, never a size. */
export function RowFace(props: RowFaceProps): ReactElement {
  const { line, units, style, palette, showsAisle, isTooDear, actions, readerActions } = props
  const { name, checked, note } = line
  const amount = amountText(line, units)
  const cost = costText(line, style)
  const details = [
    line.quantity !== ONE && rateText(line, units, style),
    showsAisle && line.aisle && `Aisle\u00a0${line.aisle}`,
  ].filter(Boolean)
  const inert = { disabled: !actions }

  return (
    <View className={cn('flex-1 flex-row items-center', checked === undefined ? 'pl-5' : 'pl-1')}>
      {checked !== undefined && (
        <Touchable
          testID="item-check"
          role="checkbox"
          aria-checked={checked}
          aria-label={`${name}, ${amount}, ${cost}${isTooDear ? ', more than is left' : ''}`}
          className="w-14 items-center justify-center self-stretch opacity-100"
          onPress={actions?.onToggle}
          {...inert}
          {...readerActions}
        >
          <View
            className={cn(
              'size-7 items-center justify-center rounded-full border-2',
              palette.ring,
              checked && palette.solid,
            )}
          >
            <Icon
              name="checkmark"
              size={18}
              className={cn('text-on-accent', !checked && 'opacity-0')}
            />
          </View>
        </Touchable>
      )}
      <View className="flex-1 flex-row flex-wrap items-center justify-end">
        <Touchable
          className={cn(
            'shrink grow justify-center py-2 opacity-100',
            isTextLarge() ? 'basis-56' : 'basis-[7rem]',
          )}
          onPress={actions?.onOpen}
          {...inert}
          {...readerActions}
        >
          <Text
            testID="item-name"
            className={cn('leading-tight', checked && 'text-muted line-through')}
          >
            {name}
          </Text>
          <Text variant="caption">
            <Text variant="detail" testID="item-amount">
              {amount}
            </Text>
            {details.map((detail) => ` · ${detail}`).join('')}
          </Text>
          {note !== null && <Text variant="detail">{note}</Text>}
        </Touchable>
        <View className="max-w-full">
          <Touchable
            testID="item-cost"
            aria-label={`Price of ${name}: ${cost}`}
            className="min-w-16 items-end justify-center py-4 pl-2 opacity-100"
            onPress={actions?.onPrice}
            {...inert}
          >
            <Text
              variant={line.unitPrice === null ? 'caption' : 'amount'}
              className={cn('text-right', checked && 'text-muted', isTooDear && 'text-warn')}
            >
              {cost}
            </Text>
          </Touchable>
          {isTooDear && (
            <View className="pointer-events-none absolute right-0 bottom-0.5">
              <Text
                variant="caption"
                testID="item-too-dear"
                allowFontScaling={false}
                className="text-[12px] text-warn"
              >
                won’t fit
              </Text>
            </View>
          )}
        </View>
      </View>
    </View>
  )
}
