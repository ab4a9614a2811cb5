export { FitText } from './fit-text'
export { LimitedText, TEXT_SCALE_LIMIT } from './limited-text'
export { isTextLarge } from './large-text'
export { Text } from './text'
