import type { ById, Records, TableName } from './records'

/** Every named column equals the value, or one of the values. */
export type Match<Row> = { [Column in keyof Row]?: Row[Column] | Row[Column][] }

export type RowChange<Row> =
  | { op: 'insert'; rows: Row[] }
  | { op: 'update'; where: Match<Row>; set: Partial<Row> }
  | { op: 'delete'; where: Match<Row> }

export type Change = {
  [Table in TableName]: { table: Table } & RowChange<Records[Table]>
}[TableName]

export type AnyRow = { id: string } & Record<string, unknown>

export function asArray<Value>(value: Value | Value[]): Value[] {
  return Array.isArray(value) ? value : [value]
}

export function matching<Row extends AnyRow>(rows: ById<Row>, where: Match<AnyRow>): Row[] {
  const tests = Object.entries(where).map(([column, value]) => ({
    column,
    allowed: new Set(asArray(value)),
  }))
  const candidates = where.id
    ? asArray(where.id).flatMap((id) => rows.get(id) ?? [])
    : [...rows.values()]
  return candidates.filter((row) => tests.every(({ column, allowed }) => allowed.has(row[column])))
}

/** Rows that the change does not touch keep their identity, which is what spares their renders. */
export function changeRows(rows: ById<AnyRow>, change: RowChange<AnyRow>): ById<AnyRow> {
  const touched = change.op === 'insert' ? change.rows : matching(rows, change.where)
  if (touched.length === 0) return rows
  const next = new Map(rows)
  for (const row of touched) {
    if (change.op === 'delete') next.delete(row.id)
    else next.set(row.id, change.op === 'update' ? { ...row, ...change.set } : row)
  }
  return next
}
