export { GroupedItems } from './ui/grouped-items'
