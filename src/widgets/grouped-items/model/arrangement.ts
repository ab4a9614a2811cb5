import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Grouping } from '@/entities/item'
import { linesOf, type ById, type Data, type Line, type Owner } from '@/shared/storage'

import { layOutRows, type Row } from './rows'

const SINK_DELAY_MS = 600

type Hold = 'touch' | 'scroll' | 'swipe' | 'drag'

/** The order of the rows on screen. It lags behind ticks, so that no row moves under a thumb. */
export interface Arrangement {
  store: StoreApi<{ rows: Row[]; addedId?: string }>
  /** Follows the data until the returned function is called. */
  follow: () => () => void
  hold: (reason: Hold, isHeld: boolean) => void
}

export function createArrangement(
  data: StoreApi<Data>,
  owner: Owner,
  grouping: Grouping,
): Arrangement {
  const holds = new Set<Hold>()
  let lines = linesOf(data.getState(), owner)
  // What each line ticked since the last sinking was before it.
  const unsunk = new Map<string, boolean>()
  let timer: ReturnType<typeof setTimeout> | undefined

  const layOut = (): Row[] =>
    layOutRows(lines, grouping, (line) => unsunk.get(line.id) ?? line.checked === true)
  const store = createStore<{ rows: Row[]; addedId?: string }>(() => ({ rows: layOut() }))

  function sinkLater(): void {
    clearTimeout(timer)
    if (unsunk.size === 0 || holds.size > 0) return
    timer = setTimeout(() => {
      unsunk.clear()
      store.setState({ rows: layOut() })
    }, SINK_DELAY_MS)
  }

  function hasMoved(before: Line, after: Line): boolean {
    return (
      before.sortIndex !== after.sortIndex ||
      before.deletedAt !== after.deletedAt ||
      grouping.titleOf(before) !== grouping.titleOf(after)
    )
  }

  function update(next: ById<Line>): void {
    if (next === lines) return
    const added: string[] = []
    let isReshaped = next.size !== lines.size
    next.forEach((line, id) => {
      const before = lines.get(id)
      if (before === line) return
      if (!before) added.push(id)
      else if (before.checked !== line.checked && !unsunk.has(id)) unsunk.set(id, !line.checked)
      isReshaped ||= !before || hasMoved(before, line)
    })
    lines = next
    if (isReshaped)
      store.setState({ rows: layOut(), addedId: added.length === 1 ? added[0] : undefined })
    sinkLater()
  }

  return {
    store,
    follow: () => {
      update(linesOf(data.getState(), owner))
      const stop = data.subscribe((state) => update(linesOf(state, owner)))
      return () => {
        stop()
        clearTimeout(timer)
      }
    },
    hold: (reason, isHeld) => {
      if (isHeld) holds.add(reason)
      else holds.delete(reason)
      sinkLater()
    },
  }
}
