import Ionicons from '@expo/vector-icons/Ionicons'
import type { ReactElement } from 'react'
import { Text } from 'react-native'

import { cn } from '@/shared/lib/cn'

export type IconName = keyof typeof Ionicons.glyphMap

export const ICON_FONT = Ionicons.font

interface IconProps {
  name: IconName
  size?: number
  className?: string
}

// The glyph is drawn as plain text so that it takes colour classes. The shell loads the font.
export function Icon({ name, size = 22, className }: IconProps): ReactElement {
  return (
    <Text
      aria-hidden
      selectable={false}
      allowFontScaling={false}
      className={cn('text-ink', className)}
      style={{ fontFamily: Ionicons.getFontFamily(), fontSize: size }}
    >
      {String.fromCodePoint(Number(Ionicons.glyphMap[name]))}
    </Text>
  )
}
