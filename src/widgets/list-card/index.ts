export { ListCard } from './ui/list-card'
