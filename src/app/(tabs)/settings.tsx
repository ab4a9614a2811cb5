export { PreferencesScreen as default } from '@/pages/preferences'
