export { feel } from './model/feel'
export {
  loadPreferences,
  savePreferences,
  useMoneyStyle,
  usePreferences,
} from './model/preferences'
