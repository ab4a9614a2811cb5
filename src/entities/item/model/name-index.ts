import { foldCase, foldForSearch } from '@/shared/lib/text'
import { UNIT_IDS, type PastItem } from '@/shared/storage'

export interface NameIndex {
  categoryOf: (name: string) => string | null
  /** Names that start with the text come first, then those with a word that does. */
  suggest: (text: string) => PastItem[]
}

/** `past` is newest first. Prices are taken only from lists in the given currency. */
export function createNameIndex(past: PastItem[], currency: string): NameIndex {
  const byName = new Map<string, PastItem & { searchText: string }>()
  for (const item of past) {
    const key = foldCase(item.name)
    const known = byName.get(key) ?? {
      ...item,
      unitPrice: null,
      searchText: ` ${foldForSearch(item.name)}`,
    }
    byName.set(key, known)
    known.categoryId ??= item.categoryId
    known.aisle ??= item.aisle
    // A price means nothing without its unit. Pieces are only the default, so they give way.
    const unitFits = known.unitId === item.unitId || known.unitId === UNIT_IDS.pcs
    if (
      known.unitPrice === null &&
      item.unitPrice !== null &&
      item.currency === currency &&
      unitFits
    ) {
      known.unitPrice = item.unitPrice
      known.unitId = item.unitId
      known.quantity = item.quantity
    }
  }
  const entries = [...byName.values()]

  return {
    categoryOf: (name) => byName.get(foldCase(name))?.categoryId ?? null,
    suggest: (text) => {
      const wanted = ` ${foldForSearch(text)}`
      return entries
        .filter((entry) => entry.searchText.includes(wanted))
        .sort(
          (a, b) =>
            Number(b.searchText.startsWith(wanted)) - Number(a.searchText.startsWith(wanted)),
        )
    },
  }
}
