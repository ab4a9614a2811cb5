import { PixelRatio } from 'react-native'

/** On a phone rem ignores the text size setting, so layouts that must stack ask here. */
export function isTextLarge(): boolean {
  return PixelRatio.getFontScale() > 1.3
}
