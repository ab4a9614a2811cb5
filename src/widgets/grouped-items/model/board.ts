import { createContext, use, useEffect, useMemo } from 'react'

import { createGrouping, createTallier, moveLine, type Tally } from '@/entities/item'
import { feel } from '@/entities/preference'
import type { MoneyStyle } from '@/shared/lib/money'
import { linesOf, useData, useLedger, type Data, type GroupBy, type Owner } from '@/shared/storage'
import type { Palette } from '@/shared/ui/theme'

import { createArrangement, type Arrangement } from './arrangement'
import { clampMove } from './rows'

export interface BoardOptions {
  owner: Owner
  groupBy: GroupBy
  style: MoneyStyle
  palette: Palette
  budget?: number | null
  isReadOnly?: boolean
}

/** What the rows of one list share. It keeps its identity through a tick. */
export interface Board extends Required<BoardOptions> {
  arrangement: Arrangement
  groupTally: (data: Data, groupKey: string) => Tally | undefined
  /** Takes positions among all rows, headings included. */
  move: (from: number, to: number) => void
}

export const BoardContext = createContext<Board | null>(null)

export function useBoard(): Board {
  const board = use(BoardContext)
  if (!board) throw new Error('useBoard needs a BoardContext above it')
  return board
}

export function useCreateBoard(options: BoardOptions): Board {
  const { owner, groupBy, style, palette, budget = null, isReadOnly = false } = options
  const ledger = useLedger()
  const categories = useData((data) => data.categories)

  const order = useMemo<Pick<Board, 'arrangement' | 'groupTally' | 'move'>>(() => {
    const grouping = createGrouping(groupBy, categories)
    const arrangement = createArrangement(ledger.store, owner, grouping)
    const tallier = createTallier(grouping.keyOf)
    return {
      arrangement,
      groupTally: (data, groupKey) => tallier(linesOf(data, owner)).get(groupKey),
      move: (from, to) => {
        const move = clampMove(arrangement.store.getState().rows, from, to)
        if (!move) return
        feel('drop')
        void ledger.perform(moveLine(owner, move.peerIds, move.from, move.to))
      },
    }
  }, [ledger, owner, groupBy, categories])
  useEffect(() => order.arrangement.follow(), [order])

  return useMemo(
    () => ({ ...order, owner, groupBy, style, palette, budget, isReadOnly }),
    [order, owner, groupBy, style, palette, budget, isReadOnly],
  )
}
