import type { ReactElement } from 'react'
import { View } from 'react-native'

import { removeForever, restoreFromBin, type BinEntry } from '@/entities/shopping-list'
import { formatDay } from '@/shared/lib/dates'
import { useLedger } from '@/shared/storage'
import { Button } from '@/shared/ui/button'
import { Card } from '@/shared/ui/card'
import { Text } from '@/shared/ui/text'

import { confirmRemoval } from './confirm-removal'

export function BinCard({ entry }: { entry: BinEntry }): ReactElement {
  const ledger = useLedger()
  const source = entry.kind === 'list' ? 'Whole list' : `From ${entry.listName}`
  const handleDelete = (): void =>
    confirmRemoval(
      ledger,
      `Delete “${entry.name}” forever?`,
      'Delete forever',
      removeForever(entry.id),
    )

  return (
    <Card testID="bin-entry" className="p-4">
      <Text variant="strong">{entry.name}</Text>
      <Text variant="detail">{`${source} · Deleted ${formatDay(entry.deletedAt)}`}</Text>
      <View className="mt-3 flex-row flex-wrap gap-2">
        <Button variant="danger" label="Delete forever" className="grow" onPress={handleDelete} />
        <Button
          variant="soft"
          label="Restore"
          className="grow"
          onPress={() => ledger.perform(restoreFromBin(entry))}
        />
      </View>
    </Card>
  )
}
