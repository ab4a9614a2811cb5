import { setStringAsync } from 'expo-clipboard'
import { Share } from 'react-native'

// Many browsers have no share sheet, and those that do reject when it is cancelled.
export async function shareText(title: string, message: string): Promise<'offered' | 'copied'> {
  try {
    await Share.share({ title, message })
  } catch (error) {
    if (error instanceof Error && error.name === 'AbortError') return 'offered'
    if (!(await setStringAsync(message))) throw error
    return 'copied'
  }
  return 'offered'
}
