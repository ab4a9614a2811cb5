import type { ReactElement } from 'react'

import { cn } from '@/shared/lib/cn'

import { Icon, type IconName } from '../icon'
import { Touchable, type TouchableProps } from './touchable'

const VARIANT_CLASSES = {
  plain: { box: '', icon: 'text-ink' },
  quiet: { box: '', icon: 'text-muted' },
  soft: { box: 'bg-accent-soft', icon: 'text-accent' },
  primary: { box: 'bg-accent', icon: 'text-on-accent' },
}

interface IconButtonProps extends TouchableProps {
  icon: IconName
  label: string
  variant?: keyof typeof VARIANT_CLASSES
}

export function IconButton(props: IconButtonProps): ReactElement {
  const { icon, label, variant = 'plain', className, ...touchableProps } = props
  const classes = VARIANT_CLASSES[variant]
  return (
    <Touchable
      aria-label={label}
      className={cn('size-12 items-center justify-center rounded-full', classes.box, className)}
      {...touchableProps}
    >
      <Icon name={icon} size={variant === 'quiet' ? 20 : 24} className={classes.icon} />
    </Touchable>
  )
}
