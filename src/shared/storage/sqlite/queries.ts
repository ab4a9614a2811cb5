import {
  and,
  desc,
  eq,
  inArray,
  isNotNull,
  isNull,
  lt,
  ne,
  or,
  sql,
  type SQL,
} from 'drizzle-orm/sql'
import type { SQLiteColumn } from 'drizzle-orm/sqlite-core'

import type { PastItem, Rows, Scope } from '../repository'
import type { Drizzle } from './drizzle-bridge'
import { categories, items, lists, templateItems, templates, units } from './schema'

async function readListsWithItems(db: Drizzle, which: SQL): Promise<Rows> {
  const ids = db.select({ id: lists.id }).from(lists).where(which)
  return {
    lists: await db.select().from(lists).where(which),
    items: await db
      .select()
      .from(items)
      .where(and(inArray(items.listId, ids), isNull(items.deletedAt))),
  }
}

async function readBin(db: Drizzle, before: string | undefined): Promise<Rows> {
  const isBinned = (column: SQLiteColumn): SQL => (before ? lt(column, before) : isNotNull(column))
  const sources = db.select({ id: items.listId }).from(items).where(isBinned(items.deletedAt))
  const isDeleted = and(eq(lists.status, 'deleted'), isBinned(lists.deletedAt))
  return {
    lists: await db
      .select()
      .from(lists)
      .where(or(isDeleted, inArray(lists.id, sources))),
    items: await db.select().from(items).where(isBinned(items.deletedAt)),
  }
}

export async function readScope(db: Drizzle, scope: Scope): Promise<Rows> {
  switch (scope.kind) {
    case 'launch':
      return {
        categories: await db.select().from(categories),
        units: await db.select().from(units),
        ...(await readListsWithItems(db, eq(lists.status, 'active'))),
      }
    case 'list':
      return readListsWithItems(db, eq(lists.id, scope.id))
    case 'archive':
      return { lists: await db.select().from(lists).where(eq(lists.status, 'archived')) }
    case 'templates':
      return {
        templates: await db.select().from(templates),
        templateItems: await db.select().from(templateItems),
      }
    case 'bin':
      return readBin(db, scope.deletedBefore)
  }
}

export function readPastItems(db: Drizzle): Promise<PastItem[]> {
  const { name, quantity, unitId, unitPrice, categoryId, aisle } = items
  // With max(), SQLite takes the other columns from the row that holds the maximum.
  return db
    .select({ name, quantity, unitId, unitPrice, categoryId, aisle, currency: lists.currency })
    .from(items)
    .innerJoin(lists, eq(lists.id, items.listId))
    .where(and(isNull(items.deletedAt), ne(lists.status, 'deleted')))
    .groupBy(name, lists.currency, isNull(unitPrice), isNull(categoryId))
    .orderBy(desc(sql`max(${items}.rowid)`))
}
