import { TEXT_LIMITS, clipText } from '@/shared/lib/text'
import {
  editableList,
  linesOf,
  needing,
  newItems,
  orderedLines,
  required,
  type Action,
  type Change,
  type Owner,
  type ShoppingList,
} from '@/shared/storage'

export type ListFields = Pick<
  ShoppingList,
  'name' | 'budget' | 'currency' | 'paletteId' | 'groupBy'
>

const COPY_SUFFIX = ' copy'

export function updateList(id: string, set: Partial<ShoppingList>): Change {
  return { op: 'update', table: 'lists', where: { id }, set }
}

/** Starts with unchecked copies of the source's items, if there is one. */
export function createList(fields: ListFields, source?: Owner): Action {
  return (data, env) => {
    const list: ShoppingList = {
      ...fields,
      id: env.newId(),
      pinned: false,
      pinnedAt: null,
      status: 'active',
      createdAt: env.now,
      updatedAt: env.now,
      archivedAt: null,
      deletedAt: null,
    }
    const lines = source ? orderedLines(linesOf(data, source)) : []
    return {
      changes: [
        { op: 'insert', table: 'lists', rows: [list] },
        { op: 'insert', table: 'items', rows: newItems(list.id, lines, env) },
      ],
      createdId: list.id,
    }
  }
}

export function editList(id: string, fields: Partial<ListFields>): Action {
  return (data, { now }) => {
    editableList(data, id)
    return { changes: [updateList(id, { ...fields, updatedAt: now })] }
  }
}

export function duplicateList(id: string): Action {
  return needing({ kind: 'list', id }, (data, env) => {
    const list = required(data.lists.get(id), 'list')
    const name = clipText(list.name, TEXT_LIMITS.listName.max - COPY_SUFFIX.length) + COPY_SUFFIX
    return createList({ ...list, name }, { kind: 'list', id })(data, env)
  })
}
