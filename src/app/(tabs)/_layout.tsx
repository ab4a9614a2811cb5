export { TabsLayout as default } from '@/widgets/tab-dock'
