export { SpendHeader } from './ui/spend-header'
