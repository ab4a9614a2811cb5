export { RecycleBinScreen } from './ui/recycle-bin-screen'
