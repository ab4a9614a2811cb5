export { RecycleBinScreen as default } from '@/pages/recycle-bin'
