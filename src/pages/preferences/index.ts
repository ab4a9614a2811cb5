export { PreferencesScreen } from './ui/preferences-screen'
