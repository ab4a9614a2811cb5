import { count } from 'drizzle-orm/sql'
import type { SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { LabelUse, Repository } from '../repository'
import { bridgeToDrizzle } from './drizzle-bridge'
import { openDatabase } from './open-database'
import { readPastItems, readScope } from './queries'
import { items, templateItems } from './schema'
import { conditionOf, writeChange } from './write-change'

/** Calls must not overlap: there is one connection, and the ledger queues work for it. */
export async function openSqliteRepository(): Promise<Repository> {
  const database = await openDatabase()
  const db = bridgeToDrizzle(database)

  async function countIn(table: SQLiteTable, use: LabelUse): Promise<number> {
    const [row] = await db.select({ uses: count() }).from(table).where(conditionOf(table, use))
    return row?.uses ?? 0
  }

  return {
    read: (scope) => readScope(db, scope),
    readPastItems: () => readPastItems(db),
    countUses: async (use) => (await countIn(items, use)) + (await countIn(templateItems, use)),
    commit: (changes) =>
      database.withTransactionAsync(async () => {
        for (const change of changes) await writeChange(db, change)
      }),
  }
}
