import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'

import { addLines } from '@/entities/item'
import type { MoneyStyle } from '@/shared/lib/money'
import { useLedger, type Line, type Owner } from '@/shared/storage'
import { Button } from '@/shared/ui/button'
import { useSubmit } from '@/shared/ui/form'
import { FormSheet, useCloseOwnSheet } from '@/shared/ui/sheet'

import { itemDefaults, itemSchema, toLineFields } from '../model/item-schema'
import { removeLine } from '../model/remove-line'
import { saveLine } from '../model/save-line'
import { ItemFields } from './item-fields'

interface ItemSheetProps {
  owner: Owner
  style: MoneyStyle
  /** Left out for a new item. */
  line?: Line
}

export function ItemSheet({ owner, style, line }: ItemSheetProps): ReactElement {
  const ledger = useLedger()
  const close = useCloseOwnSheet()
  const form = useForm({
    resolver: zodResolver(itemSchema(style)),
    defaultValues: itemDefaults(style, line),
  })
  const submit = useSubmit(form)

  const handleSave = (): Promise<void> =>
    submit(async (values) => {
      const fields = toLineFields(values, style)
      if (!fields) return null
      return line
        ? saveLine(ledger, owner, line.id, fields)
        : ledger.perform(addLines(owner, [fields]))
    })

  const footer = (
    <>
      {line && (
        <Button
          variant="danger"
          label="Delete"
          testID="item-delete"
          onPress={async () => (await removeLine(ledger, owner, line.id)) && close()}
        />
      )}
      <Button label="Save" testID="item-save" className="grow" onPress={handleSave} />
    </>
  )

  return (
    <FormSheet form={form} title={line ? 'Edit item' : 'Add item'} footer={footer}>
      <ItemFields owner={owner} id={line?.id} style={style} />
    </FormSheet>
  )
}
