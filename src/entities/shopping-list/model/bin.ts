import { daysBefore } from '@/shared/lib/dates'
import { compareText } from '@/shared/lib/text'
import { needing, type Action, type Data, type Plan } from '@/shared/storage'

const KEEP_DAYS = 30

export interface BinEntry {
  kind: 'list' | 'item'
  id: string
  name: string
  listId: string
  listName: string
  deletedAt: string
}

/** Newest first. */
export function binEntries({ lists, items }: Pick<Data, 'lists' | 'items'>): BinEntry[] {
  const entries: BinEntry[] = []
  for (const list of lists.values()) {
    for (const row of [list, ...(items.get(list.id)?.values() ?? [])]) {
      const { id, name, deletedAt } = row
      const kind = row === list ? 'list' : 'item'
      if (deletedAt)
        entries.push({ kind, id, name, deletedAt, listId: list.id, listName: list.name })
    }
  }
  return entries.sort((a, b) => compareText(b.deletedAt, a.deletedAt))
}

function removal(entries: BinEntry[]): Plan {
  if (entries.length === 0) return { changes: [] }
  const idsOf = (kind: BinEntry['kind']): string[] =>
    entries.filter((entry) => entry.kind === kind).map((entry) => entry.id)
  return {
    changes: [
      { op: 'delete', table: 'items', where: { id: idsOf('item') } },
      { op: 'delete', table: 'items', where: { listId: idsOf('list') } },
      { op: 'delete', table: 'lists', where: { id: idsOf('list') } },
    ],
  }
}

export function removeForever(id: string): Action {
  return (data) => removal(binEntries(data).filter((entry) => entry.id === id))
}

export const emptyBin: Action = needing({ kind: 'bin' }, (data) => removal(binEntries(data)))

export function purgeBin(now: string): Action {
  const deletedBefore = daysBefore(now, KEEP_DAYS)
  return needing({ kind: 'bin', deletedBefore }, (data) =>
    removal(binEntries(data).filter((entry) => entry.deletedAt < deletedBefore)),
  )
}
