import { useTabTrigger } from 'expo-router/ui'
import type { ReactElement } from 'react'

import { cn } from '@/shared/lib/cn'
import { Touchable } from '@/shared/ui/button'
import { Icon, type IconName } from '@/shared/ui/icon'
import { Text } from '@/shared/ui/text'

interface TabButtonProps {
  name: string
  label: string
  icon: IconName
}

export function TabButton({ name, label, icon }: TabButtonProps): ReactElement {
  const { isFocused, onPress } = useTabTrigger({ name }).triggerProps
  const color = isFocused ? 'text-accent' : 'text-muted'
  return (
    <Touchable
      testID={`nav-${name}`}
      aria-current={isFocused ? 'page' : undefined}
      accessibilityState={{ selected: isFocused }}
      className={cn(
        'h-14 flex-1 items-center justify-center rounded-3xl',
        isFocused && 'bg-accent-soft',
      )}
      onPress={onPress}
    >
      <Icon name={icon} className={color} />
      {/* Four labels share the width, so like the system's tab bars they keep their size. */}
      <Text variant="label" allowFontScaling={false} className={cn('text-[11px]', color)}>
        {label}
      </Text>
    </Touchable>
  )
}
