import { create } from 'zustand'

interface UndoOffer {
  /** What was just done, such as "Checked Milk". */
  label: string
  undo: () => void
}

export const useUndo = create<{ offer: UndoOffer | null }>(() => ({ offer: null }))

export function offerUndo(label: string, undo: () => void): void {
  useUndo.setState({ offer: { label, undo } })
}

export function withdrawUndo(): void {
  useUndo.setState({ offer: null })
}
