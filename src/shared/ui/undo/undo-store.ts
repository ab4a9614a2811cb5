import { create } from 'zustand'

interface UndoOffer {
  verb: 'check' | 'uncheck' | 'delete'
  subject: string
  undo: () => void
}

export const useUndo = create<{ offer: UndoOffer | null }>(() => ({ offer: null }))

export function offerUndo(verb: UndoOffer['verb'], subject: string, undo: () => void): void {
  useUndo.setState({ offer: { verb, subject, undo } })
}

export function withdrawUndo(): void {
  useUndo.setState({ offer: null })
}
