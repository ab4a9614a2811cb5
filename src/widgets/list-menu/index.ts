export { listCommands, type ListCommands } from './model/list-commands'
