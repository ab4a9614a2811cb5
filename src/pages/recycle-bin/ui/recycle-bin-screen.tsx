import { useMemo, type ReactElement } from 'react'

import { binEntries, emptyBin } from '@/entities/shopping-list'
import { useData, useLedger, useScope } from '@/shared/storage'
import { Button } from '@/shared/ui/button'
import { CardList, EmptyState, ScopeGate, Screen, TopBar } from '@/shared/ui/screen'
import { Text } from '@/shared/ui/text'

import { BinCard } from './bin-card'
import { confirmRemoval } from './confirm-removal'

const RETENTION = 'Deleted items and lists are kept for 30 days.'

export function RecycleBinScreen(): ReactElement {
  const ledger = useLedger()
  const status = useScope('bin')
  const lists = useData((data) => data.lists)
  const items = useData((data) => data.items)
  const entries = useMemo(() => binEntries({ lists, items }), [lists, items])
  const hasEntries = status.state === 'ready' && entries.length > 0

  return (
    <Screen>
      <TopBar title="Recycle Bin">
        {hasEntries && (
          <Button
            variant="plain"
            label="Empty bin"
            className="px-4"
            onPress={() => confirmRemoval(ledger, 'Empty the Recycle Bin?', 'Empty bin', emptyBin)}
          />
        )}
      </TopBar>
      <ScopeGate status={status}>
        <CardList
          data={entries}
          renderItem={({ item }) => <BinCard entry={item} />}
          ListHeaderComponent={
            hasEntries ? (
              <Text variant="detail" className="px-1">
                {RETENTION}
              </Text>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState icon="trash-outline" title="The bin is empty" hint={RETENTION} />
          }
        />
      </ScopeGate>
    </Screen>
  )
}
