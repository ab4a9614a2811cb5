export { ListSheet } from './ui/list-sheet'
