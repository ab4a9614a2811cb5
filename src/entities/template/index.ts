export { deleteTemplate, renameTemplate, saveAsTemplate } from './model/template-actions'
export { useTemplates } from './model/use-templates'
