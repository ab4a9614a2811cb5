import { and, eq, inArray, isNull, type SQL } from 'drizzle-orm/sql'
import type { SQLiteColumn, SQLiteTable } from 'drizzle-orm/sqlite-core'

import type { Change } from '../change'
import type { Drizzle } from './drizzle-bridge'
import * as schema from './schema'

// Keeps an insert under SQLite's limit of 32,766 bound values.
const ROWS_PER_INSERT = 500

export function conditionOf(table: SQLiteTable, where: object): SQL | undefined {
  const tests = Object.entries(where).map(([name, value]) => {
    const column = table[name as keyof SQLiteTable] as unknown as SQLiteColumn
    if (value === null) return isNull(column)
    return Array.isArray(value) ? inArray(column, value) : eq(column, value)
  })
  return and(...tests)
}

export async function writeChange(db: Drizzle, change: Change): Promise<void> {
  const table: SQLiteTable = schema[change.table]
  if (change.op === 'update') {
    await db.update(table).set(change.set).where(conditionOf(table, change.where))
  } else if (change.op === 'delete') {
    await db.delete(table).where(conditionOf(table, change.where))
  } else {
    for (let start = 0; start < change.rows.length; start += ROWS_PER_INSERT) {
      await db.insert(table).values(change.rows.slice(start, start + ROWS_PER_INSERT))
    }
  }
}
