export { TemplatesScreen } from './ui/templates-screen'
