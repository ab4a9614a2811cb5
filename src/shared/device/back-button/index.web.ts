import { useEffect } from 'react'

// Escape stands in for the back button. Inputs keep key presses from bubbling, hence the capture.
export function useBackButton(onBack: () => void): void {
  useEffect(() => {
    const handleKey = (event: KeyboardEvent): void => {
      if (event.key === 'Escape') onBack()
    }
    document.addEventListener('keydown', handleKey, true)
    return () => document.removeEventListener('keydown', handleKey, true)
  }, [onBack])
}
