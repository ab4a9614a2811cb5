import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'

import { InputField, type InputFieldProps } from './input-field'

export function FormInput({
  name,
  ...fieldProps
}: InputFieldProps & { name: string }): ReactElement {
  const { field, fieldState } = useController<Record<string, string>>({ name })
  const { ref, value, onChange, onBlur } = field
  return (
    <InputField
      ref={ref}
      value={value}
      error={fieldState.error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
      {...fieldProps}
    />
  )
}
