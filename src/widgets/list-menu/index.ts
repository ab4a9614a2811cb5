export { listCommands } from './model/list-commands'
