import { asArray, changeRows, type AnyRow, type Change, type RowChange } from '../change'
import type { ById, Records, TableName } from '../records'
import type { Rows } from '../repository'

// Items are filed under their owner, so changing one never copies another list's rows.
const OWNER_COLUMNS = { items: 'listId', templateItems: 'templateId' } as const
type OwnedTable = keyof typeof OWNER_COLUMNS

/** The part of the database that has been read so far. */
export type Data = {
  [Table in TableName]: Table extends OwnedTable ? ById<ById<Records[Table]>> : ById<Records[Table]>
}

export const NO_ROWS: ById<never> = new Map<string, never>()

export const NO_DATA: Data = {
  categories: NO_ROWS,
  units: NO_ROWS,
  lists: NO_ROWS,
  items: NO_ROWS,
  templates: NO_ROWS,
  templateItems: NO_ROWS,
}

function isOwned(table: TableName): table is OwnedTable {
  return table in OWNER_COLUMNS
}

function splitByOwner(
  owners: Iterable<string>,
  column: string,
  change: RowChange<AnyRow>,
): [string, RowChange<AnyRow>][] {
  if (change.op !== 'insert') {
    const { [column]: named, ...where } = change.where
    const ids = named ? asArray(named).map(String) : [...owners]
    return ids.map((id) => [id, { ...change, where }])
  }
  const inserts = new Map<string, { op: 'insert'; rows: AnyRow[] }>()
  for (const row of change.rows) {
    const owner = String(row[column])
    if (!inserts.has(owner)) inserts.set(owner, { op: 'insert', rows: [] })
    inserts.get(owner)?.rows.push(row)
  }
  return [...inserts]
}

function applyChange(data: Data, table: TableName, change: RowChange<AnyRow>): Data {
  if (!isOwned(table)) return { ...data, [table]: changeRows(data[table], change) }
  const owners = new Map<string, ById<AnyRow>>(data[table])
  for (const [id, part] of splitByOwner(owners.keys(), OWNER_COLUMNS[table], change)) {
    const rows = changeRows(owners.get(id) ?? NO_ROWS, part)
    if (rows.size > 0) owners.set(id, rows)
    else owners.delete(id)
  }
  return { ...data, [table]: owners }
}

export function applyChanges(data: Data, changes: Change[]): Data {
  return changes.reduce((draft, change) => applyChange(draft, change.table, change), data)
}

/** Adds the rows that are not held yet. Those held are already current. */
export function mergeRows(data: Data, read: Rows): Data {
  return (Object.entries(read) as [TableName, AnyRow[]][]).reduce((draft, [table, rows]) => {
    const held = (row: AnyRow): ById<unknown> | undefined =>
      isOwned(table) ? draft[table].get(String(row[OWNER_COLUMNS[table]])) : draft[table]
    const missing = rows.filter((row) => !held(row)?.has(row.id))
    return applyChange(draft, table, { op: 'insert', rows: missing })
  }, data)
}
