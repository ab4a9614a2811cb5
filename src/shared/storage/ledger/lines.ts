import { compareText } from '../../lib/text'
import type { ById, Item, Line, LineFields, ShoppingList, TemplateItem } from '../records'
import { Refusal, required, type ActionEnv } from './action'
import { NO_ROWS, type Data } from './data'

/** The list or template that a set of lines belongs to. */
export interface Owner {
  kind: 'list' | 'template'
  id: string
}

/** Includes any binned items that have been read. */
export function linesOf(data: Data, { kind, id }: Owner): ById<Line> {
  return (kind === 'list' ? data.items : data.templateItems).get(id) ?? NO_ROWS
}

export function orderedLines(lines: ById<Line>): Line[] {
  return [...lines.values()]
    .filter((line) => !line.deletedAt)
    .sort((a, b) => a.sortIndex - b.sortIndex || compareText(a.id, b.id))
}

export function editableList(data: Data, id: string): ShoppingList {
  const list = required(data.lists.get(id), 'list')
  if (list.status !== 'active') throw new Refusal('Restore this list to change it')
  return list
}

function newLines(drafts: LineFields[], env: ActionEnv, firstIndex: number): Line[] {
  return drafts.map(({ name, quantity, unitId, unitPrice, categoryId, aisle, note }, index) => {
    const fields = { name, quantity, unitId, unitPrice, categoryId, aisle, note }
    return { ...fields, id: env.newId(), sortIndex: firstIndex + index }
  })
}

export function newItems(listId: string, drafts: LineFields[], env: ActionEnv, from = 0): Item[] {
  return newLines(drafts, env, from).map((line) => ({
    ...line,
    listId,
    checked: false,
    deletedAt: null,
  }))
}

export function newTemplateItems(
  templateId: string,
  drafts: LineFields[],
  env: ActionEnv,
  from = 0,
): TemplateItem[] {
  return newLines(drafts, env, from).map((line) => ({ ...line, templateId }))
}
