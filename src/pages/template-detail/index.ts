export { TemplateDetailScreen } from './ui/template-detail-screen'
