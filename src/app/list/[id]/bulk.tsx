export { BulkAddScreen as default } from '@/pages/bulk-add'
