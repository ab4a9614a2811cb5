import { Share } from 'react-native'

/** A cancelled sheet resolves like a used one. */
export async function shareText(title: string, message: string): Promise<'offered' | 'copied'> {
  await Share.share({ title, message }, { subject: title })
  return 'offered'
}
