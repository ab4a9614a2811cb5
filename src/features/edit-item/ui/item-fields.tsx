import type { ReactElement } from 'react'
import { useController, useWatch } from 'react-hook-form'

import { BasisField, PriceInput, QuantityInput, useChangeUnit } from '@/entities/item'
import { LabelPicker } from '@/entities/label'
import type { MoneyStyle } from '@/shared/lib/money'
import { CATEGORY_IDS, type Owner } from '@/shared/storage'
import { FieldRow, FormInput } from '@/shared/ui/form'

import type { ItemValues } from '../model/item-schema'
import { CostPreview } from './cost-preview'

interface ItemFieldsProps {
  owner: Owner
  id?: string
  style: MoneyStyle
}

export function ItemFields({ owner, id, style }: ItemFieldsProps): ReactElement {
  const unitId = useWatch<ItemValues, 'unitId'>({ name: 'unitId' })
  const category = useController<ItemValues, 'categoryId'>({ name: 'categoryId' }).field
  const handleUnit = useChangeUnit(style)
  return (
    <>
      <FormInput name="name" label="Name" testID="field-name" autoFocus={!id} />
      <LabelPicker kind="unit" draftName="newUnit" value={unitId} onChange={handleUnit} />
      <FieldRow>
        <QuantityInput testID="field-quantity" />
        <PriceInput style={style} testID="field-price" />
      </FieldRow>
      <BasisField style={style} />
      <CostPreview owner={owner} id={id} style={style} />
      <LabelPicker
        kind="category"
        draftName="newCategory"
        value={category.value ?? CATEGORY_IDS.Other}
        onChange={category.onChange}
      />
      <FieldRow>
        <FormInput
          name="aisle"
          label="Aisle"
          testID="field-aisle"
          className="shrink grow basis-[5rem]"
        />
        <FormInput
          name="note"
          label="Note"
          testID="field-note"
          className="shrink grow-2 basis-[9rem]"
        />
      </FieldRow>
    </>
  )
}
