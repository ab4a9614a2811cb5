import { compareText } from '@/shared/lib/text'
import type { ById, ShoppingList } from '@/shared/storage'

/** Pinned lists by pin time, then the others by last update. */
export function activeLists(lists: ById<ShoppingList>): ShoppingList[] {
  return [...lists.values()]
    .filter((list) => list.status === 'active')
    .sort(
      (a, b) =>
        Number(b.pinned) - Number(a.pinned) ||
        compareText(a.pinnedAt ?? '', b.pinnedAt ?? '') ||
        compareText(b.updatedAt, a.updatedAt),
    )
}

export function archivedLists(lists: ById<ShoppingList>): ShoppingList[] {
  return [...lists.values()]
    .filter((list) => list.status === 'archived')
    .sort((a, b) => compareText(b.archivedAt ?? '', a.archivedAt ?? ''))
}
