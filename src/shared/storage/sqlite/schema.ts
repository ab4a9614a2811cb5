import { isNotNull } from 'drizzle-orm/sql'
import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core'

const flag = (name: string) => integer(name, { mode: 'boolean' }).notNull()

export const categories = sqliteTable('categories', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  builtIn: flag('built_in'),
  sortIndex: integer('sort_index').notNull(),
})

export const units = sqliteTable('units', {
  id: text('id').primaryKey(),
  label: text('label').notNull(),
  builtIn: flag('built_in'),
})

export const lists = sqliteTable(
  'lists',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    budget: integer('budget_billionths'),
    currency: text('currency').notNull(),
    paletteId: integer('palette_id').notNull(),
    groupBy: text('group_by', { enum: ['category', 'aisle'] }).notNull(),
    pinned: flag('pinned'),
    pinnedAt: text('pinned_at'),
    status: text('status', { enum: ['active', 'archived', 'deleted'] }).notNull(),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
    archivedAt: text('archived_at'),
    deletedAt: text('deleted_at'),
  },
  (table) => [index('lists_status').on(table.status)],
)

export const templates = sqliteTable('templates', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  paletteId: integer('palette_id').notNull(),
  createdAt: text('created_at').notNull(),
})

const lineColumns = () => ({
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  quantity: integer('quantity_thousandths').notNull(),
  unitId: text('unit_id')
    .notNull()
    .references(() => units.id),
  unitPrice: integer('unit_price_billionths'),
  categoryId: text('category_id').references(() => categories.id),
  aisle: text('aisle'),
  note: text('note'),
  sortIndex: integer('sort_index').notNull(),
})

export const items = sqliteTable(
  'items',
  {
    ...lineColumns(),
    listId: text('list_id')
      .notNull()
      .references(() => lists.id),
    checked: flag('checked'),
    deletedAt: text('deleted_at'),
  },
  (table) => [
    index('items_list').on(table.listId),
    index('items_unit').on(table.unitId),
    index('items_category').on(table.categoryId),
    index('items_binned').on(table.deletedAt).where(isNotNull(table.deletedAt)),
  ],
)

export const templateItems = sqliteTable(
  'template_items',
  {
    ...lineColumns(),
    templateId: text('template_id')
      .notNull()
      .references(() => templates.id),
  },
  (table) => [
    index('template_items_template').on(table.templateId),
    index('template_items_unit').on(table.unitId),
    index('template_items_category').on(table.categoryId),
  ],
)
