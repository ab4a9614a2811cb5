import { useShallow } from 'zustand/react/shallow'

import { useData, type ShoppingList } from '@/shared/storage'
import { useLastPresent } from '@/shared/ui/screen'

export type TripList = Omit<ShoppingList, 'updatedAt'>

/** Every tick stamps `updatedAt`. Leaving it out keeps a tick from rendering the whole screen. */
export function useTripList(id: string): TripList | undefined {
  const list = useData(
    useShallow((data) => {
      const found = data.lists.get(id)
      return found && found.status !== 'deleted' ? { ...found, updatedAt: '' } : undefined
    }),
  )
  return useLastPresent(list)
}
