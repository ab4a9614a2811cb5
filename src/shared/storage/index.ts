export { CATEGORY_IDS, UNIT_IDS } from './built-ins'
export type { Change } from './change'
export { Refusal, needing, required, type Action, type ActionEnv, type Plan } from './ledger/action'
export type { Data } from './ledger/data'
export { createLedger, type Ledger } from './ledger/ledger'
export {
  editableList,
  linesOf,
  newItems,
  newTemplateItems,
  orderedLines,
  type Owner,
} from './ledger/lines'
export { useDataInView } from './ledger/use-data-in-view'
export { LedgerContext, useData, useLedger, useScope, type ScopeStatus } from './ledger/use-ledger'
export type {
  ById,
  Category,
  GroupBy,
  Item,
  Line,
  LineFields,
  ShoppingList,
  Template,
  Unit,
} from './records'
export type { PastItem } from './repository'
export { NewerDatabaseError } from './sqlite/open-database'
export { openSqliteRepository } from './sqlite/sqlite-repository'
