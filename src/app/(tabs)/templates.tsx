export { TemplatesScreen as default } from '@/pages/templates'
