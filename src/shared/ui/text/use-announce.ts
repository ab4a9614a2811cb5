import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

/** On a phone `role="alert"` alone is not spoken. */
export function useAnnounce(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message)
  }, [message])
}
