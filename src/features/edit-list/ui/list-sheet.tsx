import { zodResolver } from '@hookform/resolvers/zod'
import { router } from 'expo-router'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'

import { usePreferences } from '@/entities/preference'
import { activeLists, createList, editList } from '@/entities/shopping-list'
import { useLedger, type ShoppingList, type Template } from '@/shared/storage'
import { Button } from '@/shared/ui/button'
import { useSubmit } from '@/shared/ui/form'
import { FormSheet } from '@/shared/ui/sheet'
import { PALETTES } from '@/shared/ui/theme'

import { listDefaults, listSchema, toListFields } from '../model/list-schema'
import { ListFields } from './list-fields'

interface ListSheetProps {
  /** The list to edit. Left out for a new one. */
  list?: ShoppingList
  template?: Template
}

export function ListSheet({ list, template }: ListSheetProps): ReactElement {
  const ledger = useLedger()
  const nextPalette = activeLists(ledger.store.getState().lists).length % PALETTES.length
  const form = useForm({
    resolver: zodResolver(listSchema),
    defaultValues: listDefaults(
      list ?? {
        name: template?.name ?? '',
        budget: null,
        currency: usePreferences.getState().currency,
        paletteId: template?.paletteId ?? nextPalette,
        groupBy: 'category',
      },
    ),
  })
  const submit = useSubmit(form)

  const handleSave = (): Promise<void> =>
    submit(async (values) => {
      const fields = toListFields(values)
      if (list) return ledger.perform(editList(list.id, fields))
      const source = template && ({ kind: 'template', id: template.id } as const)
      const plan = await ledger.perform(createList(fields, source))
      if (!plan) return null
      // Going back from the new list should not land in the template's editor.
      const open = router.canDismiss() ? router.replace : router.push
      open(`/list/${plan.createdId}`)
      return plan
    })

  return (
    <FormSheet
      form={form}
      title={list ? 'Edit list' : 'New list'}
      footer={<Button label="Save" testID="list-save" className="grow" onPress={handleSave} />}
    >
      <ListFields isNew={!list} />
    </FormSheet>
  )
}
