export { ArchiveScreen } from './ui/archive-screen'
