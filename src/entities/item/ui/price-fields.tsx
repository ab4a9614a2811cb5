import type { ReactElement } from 'react'
import { useFormContext } from 'react-hook-form'
import { View } from 'react-native'

import { ONE, writeNumber, type MoneyStyle } from '@/shared/lib/money'
import { UNIT_IDS, useData } from '@/shared/storage'
import { Button, IconButton } from '@/shared/ui/button'
import { FormInput } from '@/shared/ui/form'
import { Segmented } from '@/shared/ui/segmented'

import { basesFor, basisLabel, usualBasis, type Basis } from '../model/price-basis'
import {
  quantityFieldOf,
  readQuantity,
  readUnitPrice,
  shownPrice,
  type PriceValues,
} from '../model/price-form'
import { usePriceValues } from './use-priced-line'

const EDIT = { shouldDirty: true }
const STEPS: Record<string, number> = {
  [UNIT_IDS.g]: 50 * ONE,
  [UNIT_IDS.kg]: ONE / 10,
  [UNIT_IDS.lbs]: ONE / 4,
}

interface PriceInputProps {
  style: MoneyStyle
  testID: string
  autoFocus?: boolean
}

/** From the first edit on, the text and the basis on screen decide the price. */
function useEditPrice(style: MoneyStyle): (edit: { price?: string; basis?: Basis }) => void {
  const { getValues, setValue, clearErrors } = useFormContext<PriceValues>()
  return ({ price = shownPrice(getValues(), style), basis = getValues('basis') }) => {
    setValue('price', price, EDIT)
    setValue('basis', basis, EDIT)
    setValue('keptPrice', null, EDIT)
    clearErrors('price')
  }
}

/** Changing between g and kg keeps "2.99 per kg" as it reads. */
export function useChangeUnit(style: MoneyStyle): (unitId: string) => void {
  const { getValues, setValue } = useFormContext<PriceValues>()
  const editPrice = useEditPrice(style)
  return (unitId) => {
    const before = getValues()
    if (unitId === before.unitId) return
    const basis = before.basis === 'all' ? 'all' : usualBasis(unitId)
    if (basis !== before.basis) editPrice({ basis })
    setValue('unitId', unitId, EDIT)
  }
}

export function PriceInput({ style, testID, autoFocus }: PriceInputProps): ReactElement {
  const values = usePriceValues()
  const editPrice = useEditPrice(style)
  const reading = readUnitPrice(values, style)
  return (
    <View className="shrink grow basis-[5rem] gap-1">
      <FormInput
        name="price"
        label={`Price (${style.currency})`}
        testID={testID}
        inputMode="decimal"
        autoFocus={autoFocus}
        selectTextOnFocus
        value={shownPrice(values, style)}
        problem={reading?.choices && reading.problem}
        onChangeText={(price) => editPrice({ price })}
      />
      {reading?.choices?.map(({ label, text }) => (
        <Button
          key={text}
          variant="soft"
          label={label}
          onPress={() => editPrice({ price: text })}
        />
      ))}
    </View>
  )
}

export function QuantityInput({ testID }: { testID: string }): ReactElement {
  const { setValue } = useFormContext<PriceValues>()
  const values = usePriceValues()
  const unit = useData((data) => data.units.get(values.unitId))

  const stepper = (direction: 1 | -1): ReactElement => {
    const field = quantityFieldOf(values.unitId)
    const next = (readQuantity(values).value ?? 0) + direction * (STEPS[values.unitId] ?? ONE)
    return (
      <IconButton
        variant="soft"
        icon={direction > 0 ? 'add' : 'remove'}
        label={direction > 0 ? 'More' : 'Less'}
        disabled={next < field.min || next > field.max}
        onPress={() =>
          setValue('quantity', writeNumber(next, field), { ...EDIT, shouldValidate: true })
        }
      />
    )
  }

  return (
    <FormInput
      name="quantity"
      label={`Quantity (${unit?.label})`}
      testID={testID}
      inputMode="decimal"
      selectTextOnFocus
      className="shrink grow basis-[11rem]"
      inputClassName="px-1 text-center"
      before={stepper(-1)}
      after={stepper(1)}
    />
  )
}

export function BasisField({ style }: { style: MoneyStyle }): ReactElement {
  const { unitId, basis } = usePriceValues()
  const unit = useData((data) => data.units.get(unitId))
  const editPrice = useEditPrice(style)
  return (
    <Segmented
      label="The price is"
      options={basesFor(unitId).map((value) => ({ value, label: basisLabel(value, unit) }))}
      value={basis}
      onChange={(next) => next !== basis && editPrice({ basis: next })}
    />
  )
}
