export { ListsScreen as default } from '@/pages/lists'
