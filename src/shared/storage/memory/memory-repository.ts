import { changeRows, matching, type AnyRow } from '../change'
import type { ById, Records, TableName } from '../records'
import type { PastItem, Repository, Rows, Scope } from '../repository'

type Tables = { [Table in TableName]: ById<Records[Table]> }

function readScope(tables: Tables, scope: Scope): Rows {
  const withItems = (lists: Records['lists'][]): Rows => ({
    lists,
    items: matching(tables.items, { listId: lists.map((list) => list.id), deletedAt: null }),
  })
  switch (scope.kind) {
    case 'launch':
      return {
        categories: [...tables.categories.values()],
        units: [...tables.units.values()],
        ...withItems(matching(tables.lists, { status: 'active' })),
      }
    case 'list':
      return withItems(matching(tables.lists, { id: scope.id }))
    case 'archive':
      return { lists: matching(tables.lists, { status: 'archived' }) }
    case 'templates':
      return {
        templates: [...tables.templates.values()],
        templateItems: [...tables.templateItems.values()],
      }
    case 'bin': {
      const isBinned = ({ deletedAt }: { deletedAt: string | null }): boolean =>
        deletedAt !== null && (!scope.deletedBefore || deletedAt < scope.deletedBefore)
      const items = [...tables.items.values()].filter(isBinned)
      const sources = new Set(items.map((item) => item.listId))
      const lists = [...tables.lists.values()].filter((row) => isBinned(row) || sources.has(row.id))
      return { lists, items }
    }
  }
}

function readPast({ items, lists }: Tables): PastItem[] {
  const newest = new Map<string, PastItem>()
  for (const item of matching(items, { deletedAt: null }).reverse()) {
    const list = lists.get(item.listId)
    if (!list || list.status === 'deleted') continue
    const { name, quantity, unitId, unitPrice, categoryId, aisle } = item
    const { currency } = list
    const key = JSON.stringify([name, currency, unitPrice === null, categoryId === null])
    if (newest.has(key)) continue
    newest.set(key, { name, quantity, unitId, unitPrice, categoryId, aisle, currency })
  }
  return [...newest.values()]
}

export function createMemoryRepository(): Repository {
  let tables: Tables = {
    categories: new Map(),
    units: new Map(),
    lists: new Map(),
    items: new Map(),
    templates: new Map(),
    templateItems: new Map(),
  }
  return {
    read: async (scope) => readScope(tables, scope),
    readPastItems: async () => readPast(tables),
    countUses: async (use) =>
      matching(tables.items, use).length + matching(tables.templateItems, use).length,
    commit: async (changes) => {
      tables = changes.reduce((draft, change) => {
        const rows: ById<AnyRow> = draft[change.table]
        if (change.op === 'insert' && change.rows.some((row) => rows.has(row.id))) {
          throw new Error(`Duplicate id in ${change.table}`)
        }
        return { ...draft, [change.table]: changeRows(rows, change) }
      }, tables)
    },
  }
}
