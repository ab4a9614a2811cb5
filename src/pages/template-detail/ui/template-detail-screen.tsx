import { useLocalSearchParams } from 'expo-router'
import { useMemo, useState, type ReactElement } from 'react'

import { useMoneyStyle } from '@/entities/preference'
import { ListSheet } from '@/features/edit-list'
import {
  useData,
  useLedger,
  useScope,
  type GroupBy,
  type Owner,
  type Template,
} from '@/shared/storage'
import { Button, IconButton } from '@/shared/ui/button'
import {
  EmptyState,
  MissingScreen,
  ScopeGate,
  Screen,
  TopBar,
  useLastPresent,
} from '@/shared/ui/screen'
import { showSheet } from '@/shared/ui/sheet'
import { paletteOf } from '@/shared/ui/theme'
import { GroupedItems } from '@/widgets/grouped-items'
import { QuickAdd } from '@/widgets/quick-add'

import { showTemplateMenu } from './template-menu'

function TemplateEditor({ template }: { template: Template }): ReactElement {
  const ledger = useLedger()
  const style = useMoneyStyle()
  const [groupBy, setGroupBy] = useState<GroupBy>('category')
  const owner = useMemo<Owner>(() => ({ kind: 'template', id: template.id }), [template.id])
  return (
    <Screen>
      <TopBar title={template.name}>
        <IconButton
          icon="ellipsis-horizontal"
          label="Template menu"
          testID="template-menu"
          onPress={() => showTemplateMenu(ledger, template)}
        />
      </TopBar>
      <Button
        label="Create list"
        testID="create-list"
        className="mx-3"
        onPress={() => showSheet(<ListSheet template={template} />)}
      />
      <GroupedItems
        owner={owner}
        groupBy={groupBy}
        style={style}
        palette={paletteOf(template.paletteId)}
        whenEmpty={
          <EmptyState icon="albums-outline" title="No items yet" hint="Add the first one below." />
        }
        onGroupBy={setGroupBy}
      />
      <QuickAdd owner={owner} style={style} />
    </Screen>
  )
}

export function TemplateDetailScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>()
  const status = useScope('templates')
  const template = useLastPresent(useData((data) => data.templates.get(id)))
  return (
    <ScopeGate status={status}>
      {template ? <TemplateEditor template={template} /> : <MissingScreen />}
    </ScopeGate>
  )
}
