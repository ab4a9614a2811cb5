import { useMemo } from 'react'

import { TEXT_LIMITS, compareNaturally, foldCase, textProblem, tidyText } from '@/shared/lib/text'
import {
  CATEGORY_IDS,
  UNIT_IDS,
  useData,
  type ById,
  type Category,
  type Data,
  type Unit,
} from '@/shared/storage'

export const LABEL_KINDS = {
  category: {
    table: 'categories',
    column: 'categoryId',
    fallbackId: CATEGORY_IDS.Other,
    title: 'Category',
    addText: 'New category',
  },
  unit: {
    table: 'units',
    column: 'unitId',
    fallbackId: UNIT_IDS.pcs,
    title: 'Unit',
    addText: 'Add unit',
  },
} as const

export type LabelKind = keyof typeof LABEL_KINDS

/** A category or a unit. */
export interface Label {
  id: string
  name: string
  builtIn: boolean
}

const UNIT_ORDER: string[] = Object.values(UNIT_IDS)

function rankOf(row: Category | Unit): number {
  if ('sortIndex' in row) return row.sortIndex
  return row.builtIn ? UNIT_ORDER.indexOf(row.id) : UNIT_ORDER.length
}

function toLabels(rows: ById<Category | Unit>): Label[] {
  return [...rows.values()]
    .map((row) => ({ ...row, name: 'name' in row ? row.name : row.label, rank: rankOf(row) }))
    .sort((a, b) => a.rank - b.rank || compareNaturally(a.name, b.name))
}

export function useLabels(kind: LabelKind): Label[] {
  const rows = useData((data) => data[LABEL_KINDS[kind].table])
  return useMemo(() => toLabels(rows), [rows])
}

export function labelProblem(
  data: Data,
  kind: LabelKind,
  text: string,
  ownId?: string,
): string | undefined {
  const problem = textProblem(text, TEXT_LIMITS[kind])
  if (problem) return problem
  const wanted = foldCase(tidyText(text))
  const twin = toLabels(data[LABEL_KINDS[kind].table]).find(
    ({ id, name }) => id !== ownId && foldCase(name) === wanted,
  )
  return twin && `“${twin.name}” already exists`
}
