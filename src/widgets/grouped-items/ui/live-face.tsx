import { memo, type ReactElement } from 'react'
import type { AccessibilityActionEvent } from 'react-native'

import { lineCost, tallyOf } from '@/entities/item'
import { fitsBudget, standingOf } from '@/entities/shopping-list'
import { ItemSheet, PricePad, removeLine, toggleItem } from '@/features/edit-item'
import { linesOf, useData, useLedger } from '@/shared/storage'
import { showSheet } from '@/shared/ui/sheet'

import { useBoard } from '../model/board'
import { RowFace } from './row-face'

const READER_ACTIONS = [
  { name: 'moveUp', label: 'Move up' },
  { name: 'moveDown', label: 'Move down' },
  { name: 'delete', label: 'Delete' },
]

/** Subscribes to its own line, and to whether that line still fits the budget. */
export const LiveFace = memo(function LiveFace({ id }: { id: string }): ReactElement | null {
  const { owner, groupBy, style, palette, budget, isReadOnly, arrangement, move } = useBoard()
  const ledger = useLedger()
  const units = useData((data) => data.units)
  const line = useData((data) => linesOf(data, owner).get(id))
  const isTooDear = useData((data) => {
    const current = linesOf(data, owner).get(id)
    if (isReadOnly || !current || current.checked || !current.unitPrice) return false
    return !fitsBudget(lineCost(current), standingOf(tallyOf(data, owner), budget))
  })
  if (!line) return null

  const handleReaderAction = ({ nativeEvent: { actionName } }: AccessibilityActionEvent): void => {
    const index = arrangement.store.getState().rows.findIndex((row) => row.id === id)
    if (actionName === 'delete') void removeLine(ledger, owner, id)
    else move(index, actionName === 'moveUp' ? index - 1 : index + 1)
  }

  const editing = !isReadOnly && {
    actions: {
      onToggle: () => toggleItem(ledger, owner, id),
      onOpen: () => showSheet(<ItemSheet owner={owner} style={style} line={line} />),
      onPrice: () => showSheet(<PricePad owner={owner} style={style} line={line} />),
    },
    readerActions: {
      accessibilityActions: READER_ACTIONS,
      onAccessibilityAction: handleReaderAction,
    },
  }

  return (
    <RowFace
      line={line}
      units={units}
      style={style}
      palette={palette}
      showsAisle={groupBy !== 'aisle'}
      isTooDear={isTooDear}
      {...editing}
    />
  )
})
