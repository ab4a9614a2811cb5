import type { Change } from './change'
import type { LineFields, Records, TableName } from './records'

/** A part of the database, read when a screen or an action first needs it. */
export type Scope =
  /** Categories, units, and active lists with their items. */
  | { kind: 'launch' }
  /** One list with its items, leaving out binned ones. */
  | { kind: 'list'; id: string }
  /** Archived lists, without items. */
  | { kind: 'archive' }
  | { kind: 'templates' }
  /** Deleted lists, and binned items with the lists they came from. */
  | { kind: 'bin'; deletedBefore?: string }

export type Rows = { [Table in TableName]?: Records[Table][] }

export type PastItem = Omit<LineFields, 'note'> & { currency: string }
export type LabelUse = { categoryId: string } | { unitId: string }

/** Stores and finds records. The rules are in the actions. */
export interface Repository {
  read(scope: Scope): Promise<Rows>
  /**
   * Items that are not deleted, newest first. Of those that share a name and a currency,
   * and agree on having a price and on having a category, only the newest is given.
   */
  readPastItems(): Promise<PastItem[]>
  /** How many items, anywhere, use a category or a unit. */
  countUses(use: LabelUse): Promise<number>
  /** All or nothing. */
  commit(changes: Change[]): Promise<void>
}
