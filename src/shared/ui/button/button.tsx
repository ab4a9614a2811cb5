import type { ReactElement } from 'react'

import { cn } from '@/shared/lib/cn'

import { Icon, type IconName } from '../icon'
import { Text } from '../text'
import { Touchable, type TouchableProps } from './touchable'

const VARIANT_CLASSES = {
  primary: { box: 'bg-accent', text: 'text-on-accent' },
  soft: { box: 'bg-accent-soft', text: 'text-accent' },
  plain: { box: 'px-2', text: 'text-accent' },
  danger: { box: 'bg-well', text: 'text-bad' },
}

interface ButtonProps extends TouchableProps {
  label: string
  icon?: IconName
  variant?: keyof typeof VARIANT_CLASSES
}

export function Button(props: ButtonProps): ReactElement {
  const { label, icon, variant = 'primary', className, ...touchableProps } = props
  const { box, text } = VARIANT_CLASSES[variant]
  return (
    <Touchable
      className={cn('flex-row items-center justify-center gap-2 rounded-3xl px-4', box, className)}
      {...touchableProps}
    >
      {icon && <Icon name={icon} size={18} className={text} />}
      <Text variant="strong" className={cn('shrink py-2 text-center', text)}>
        {label}
      </Text>
    </Touchable>
  )
}
