import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { Button } from '../button'
import { EmptyState } from './empty-state'
import { Screen } from './screen'

export function MissingScreen(): ReactElement {
  return (
    <Screen>
      <EmptyState icon="search-outline" title="Nothing here" hint="It may have been deleted.">
        <Button label="Go to Lists" onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  )
}
