export { BulkAddScreen } from './ui/bulk-add-screen'
