export { TemplateDetailScreen as default } from '@/pages/template-detail'
