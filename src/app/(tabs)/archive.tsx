export { ArchiveScreen as default } from '@/pages/archive'
