import { zodResolver } from '@hookform/resolvers/zod'
import type { ReactElement } from 'react'
import { useForm } from 'react-hook-form'

import {
  BasisField,
  PriceInput,
  QuantityInput,
  priceDefaults,
  pricingSchema,
  toPricing,
} from '@/entities/item'
import type { MoneyStyle } from '@/shared/lib/money'
import { useLedger, type Line, type Owner } from '@/shared/storage'
import { Button } from '@/shared/ui/button'
import { FieldRow, useSubmit } from '@/shared/ui/form'
import { FormSheet } from '@/shared/ui/sheet'

import { saveLine } from '../model/save-line'
import { offerUndoCheck } from '../model/tick'
import { CostPreview } from './cost-preview'

interface PricePadProps {
  owner: Owner
  style: MoneyStyle
  line: Line
  onSaved?: () => void
}

export function PricePad({ owner, style, line, onSaved }: PricePadProps): ReactElement {
  const ledger = useLedger()
  const form = useForm({
    resolver: zodResolver(pricingSchema(style)),
    defaultValues: priceDefaults(line, style),
  })
  const submit = useSubmit(form)
  const canCheck = line.checked === false

  const save = (extra?: { checked: true }): Promise<void> =>
    submit(async (values) => {
      const pricing = toPricing(values, style)
      if (!pricing || !(await saveLine(ledger, owner, line.id, { ...pricing, ...extra })))
        return false
      if (extra) offerUndoCheck(ledger, owner, line, true)
      onSaved?.()
      return true
    })

  const footer = (
    <>
      <Button
        variant={canCheck ? 'soft' : 'primary'}
        label="Save"
        testID="pad-save"
        className="grow"
        onPress={() => save()}
      />
      {canCheck && (
        <Button
          label="Save and check"
          testID="pad-save-check"
          className="grow-3"
          onPress={() => save({ checked: true })}
        />
      )}
    </>
  )

  return (
    <FormSheet form={form} title={line.name} footer={footer}>
      <FieldRow>
        <PriceInput style={style} testID="pad-price" autoFocus />
        <QuantityInput testID="pad-quantity" />
      </FieldRow>
      <BasisField style={style} />
      <CostPreview owner={owner} id={line.id} style={style} />
    </FormSheet>
  )
}
