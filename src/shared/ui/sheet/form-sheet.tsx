import type { ReactElement } from 'react'
import { FormProvider, useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form'

import { Sheet, type SheetProps } from './sheet'

interface FormSheetProps<Values extends FieldValues> extends Omit<SheetProps, 'hasEdits'> {
  form: UseFormReturn<Values>
}

export function FormSheet<Values extends FieldValues>(props: FormSheetProps<Values>): ReactElement {
  const { form, ...sheetProps } = props
  const { isDirty } = useFormState({ control: form.control })
  return (
    <FormProvider {...form}>
      <Sheet hasEdits={isDirty} {...sheetProps} />
    </FormProvider>
  )
}
