import '../global.css'

export { AppShell as default } from '@/widgets/app-shell'
