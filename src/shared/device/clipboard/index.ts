import { getStringAsync } from 'expo-clipboard'

/** Empty when there is no text, or when reading is denied. */
export function readClipboard(): Promise<string> {
  return getStringAsync().catch(() => '')
}
