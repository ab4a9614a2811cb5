export { ListsScreen } from './ui/lists-screen'
