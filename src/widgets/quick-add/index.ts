export { QuickAdd } from './ui/quick-add'
