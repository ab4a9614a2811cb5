import { useState } from 'react'

/** Keeps a deleted record on its screen while that screen slides away. */
export function useLastPresent<Value>(value: Value | undefined): Value | undefined {
  const [last, setLast] = useState(value)
  if (value !== undefined && value !== last) setLast(value)
  return value ?? last
}
