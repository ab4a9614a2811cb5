import {
  linesOf,
  needing,
  newTemplateItems,
  orderedLines,
  required,
  type Action,
} from '@/shared/storage'

export function saveAsTemplate(listId: string): Action {
  return needing({ kind: 'list', id: listId }, (data, env) => {
    const { name, paletteId } = required(data.lists.get(listId), 'list')
    const id = env.newId()
    const lines = orderedLines(linesOf(data, { kind: 'list', id: listId }))
    return {
      changes: [
        { op: 'insert', table: 'templates', rows: [{ id, name, paletteId, createdAt: env.now }] },
        { op: 'insert', table: 'templateItems', rows: newTemplateItems(id, lines, env) },
      ],
      createdId: id,
      notice: 'Saved to Templates',
    }
  })
}

export function renameTemplate(id: string, name: string): Action {
  return () => ({ changes: [{ op: 'update', table: 'templates', where: { id }, set: { name } }] })
}

export function deleteTemplate(id: string): Action {
  return () => ({
    changes: [
      { op: 'delete', table: 'templateItems', where: { templateId: id } },
      { op: 'delete', table: 'templates', where: { id } },
    ],
  })
}
