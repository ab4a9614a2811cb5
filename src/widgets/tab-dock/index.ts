export { TabsLayout } from './ui/tabs-layout'
