import { useRef } from 'react'

/** Ignores a call that comes while an earlier one is still running. */
export function useSingleRun(): (run: () => Promise<unknown>) => Promise<void> {
  const isRunning = useRef(false)
  return async (run) => {
    if (isRunning.current) return
    isRunning.current = true
    try {
      await run()
    } finally {
      isRunning.current = false
    }
  }
}
