import { NavigationBar } from 'expo-navigation-bar'
import { StatusBar } from 'expo-status-bar'
import { setBackgroundColorAsync } from 'expo-system-ui'
import { useEffect, type ReactElement } from 'react'
import { useUniwind } from 'uniwind'

import { useColor } from '@/shared/ui/theme'

export function SystemBars(): ReactElement {
  const buttons = useUniwind().theme === 'dark' ? 'light' : 'dark'
  const page = useColor('page')
  useEffect(() => void setBackgroundColorAsync(page), [page])
  return (
    <>
      <StatusBar style={buttons} />
      <NavigationBar style={buttons} />
    </>
  )
}
