import { useCallback, useState } from 'react'

import { MAX_CHARACTERS } from './read-paste'

// Going back does not lose what was typed.
const drafts = new Map<string, string>()

interface Draft {
  text: string
  problem?: string
  edit: (change: (text: string) => string) => void
}

export function useDraft(listId: string): Draft {
  const [state, setState] = useState<Omit<Draft, 'edit'>>({ text: drafts.get(listId) ?? '' })
  const edit = useCallback<Draft['edit']>(
    (change) => {
      const before = drafts.get(listId) ?? ''
      const text = change(before)
      if (text.length > MAX_CHARACTERS) {
        return setState({
          text: before,
          problem: 'Too long: the box takes up to 100,000 characters',
        })
      }
      drafts.set(listId, text)
      setState({ text })
    },
    [listId],
  )
  return { ...state, edit }
}
