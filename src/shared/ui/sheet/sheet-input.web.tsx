import { useEffect, useImperativeHandle, useRef, type ReactElement } from 'react'
import { TextInput } from 'react-native'

import type { SheetInputProps } from './sheet-input'

// The library's input throws on blur in a browser.
export function SheetInput({ ref, autoFocus, ...inputProps }: SheetInputProps): ReactElement {
  const input = useRef<TextInput & HTMLInputElement>(null)
  useImperativeHandle(ref, () => ({ focus: () => input.current?.focus() }), [])

  // The sheet starts below the window, and a plain focus would scroll the page to it.
  useEffect(() => {
    if (autoFocus) input.current?.focus({ preventScroll: true })
  }, [autoFocus])

  return <TextInput ref={input} {...inputProps} />
}
