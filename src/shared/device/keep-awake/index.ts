import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useEffect, useId } from 'react'

export function useStayAwake(isWanted: boolean): void {
  const tag = useId()
  useEffect(() => {
    if (!isWanted) return
    // The system may refuse, and then the screen just dims as usual.
    const granted = activateKeepAwakeAsync(tag).catch(() => undefined)
    return () => void granted.then(() => deactivateKeepAwake(tag)).catch(() => undefined)
  }, [isWanted, tag])
}
