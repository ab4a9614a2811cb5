import { useRef, type ReactElement, type ReactNode } from 'react'
import { View } from 'react-native'

import { cn } from '@/shared/lib/cn'

import { SheetInput, useReveal, type SheetInputProps } from '../sheet'
import { Field, INPUT_CLASSES } from './field'

export interface InputFieldProps extends SheetInputProps {
  label: string
  error?: string
  before?: ReactNode
  after?: ReactNode
  inputClassName?: string
}

export function InputField(props: InputFieldProps): ReactElement {
  const { label, error, before, after, className, inputClassName, ...inputProps } = props
  const box = useRef<View>(null)
  const reveal = useReveal()
  return (
    <View ref={box} collapsable={false} className={className}>
      <Field label={label} error={error}>
        <View className="flex-row items-center gap-1.5">
          {before}
          <SheetInput
            aria-label={label}
            autoComplete="off"
            returnKeyType="done"
            placeholderTextColorClassName="accent-muted"
            className={cn(INPUT_CLASSES, 'flex-1', error && 'border-bad', inputClassName)}
            onFocus={() => reveal(box.current)}
            {...inputProps}
          />
          {after}
        </View>
      </Field>
    </View>
  )
}
