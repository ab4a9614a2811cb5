import { useRef } from 'react'
import type { FieldValues, UseFormReturn } from 'react-hook-form'

import { useCloseOwnSheet } from '../sheet'
import { useSingleRun } from './use-single-run'

type Save<Values> = (values: Values) => Promise<unknown>

/** Saves once however often it is called, and closes the sheet only if `save` gives a result. */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
): (save: Save<Values>) => Promise<void> {
  const singleRun = useSingleRun()
  const closeSheet = useCloseOwnSheet()
  const isSaved = useRef(false)
  return (save) =>
    singleRun(
      form.handleSubmit(async (values) => {
        if (isSaved.current || !(await save(values))) return
        isSaved.current = true
        closeSheet()
      }),
    )
}
