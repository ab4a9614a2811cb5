import type * as schema from './sqlite/schema'

/** `budget` is in billionths. */
export type ShoppingList = typeof schema.lists.$inferSelect
/** `quantity` is in thousandths and `unitPrice` in billionths. */
export type Item = typeof schema.items.$inferSelect
export type Template = typeof schema.templates.$inferSelect
export type TemplateItem = typeof schema.templateItems.$inferSelect
export type Category = typeof schema.categories.$inferSelect
export type Unit = typeof schema.units.$inferSelect
export type GroupBy = ShoppingList['groupBy']

/** What a shopper writes about an item, on a list or on a template. */
export type LineFields = Omit<TemplateItem, 'id' | 'templateId' | 'sortIndex'>
export type Line = Omit<TemplateItem, 'templateId'> & Partial<Pick<Item, 'checked' | 'deletedAt'>>

export interface Records {
  categories: Category
  units: Unit
  lists: ShoppingList
  items: Item
  templates: Template
  templateItems: TemplateItem
}
export type TableName = keyof Records
export type ById<Row> = ReadonlyMap<string, Row>
