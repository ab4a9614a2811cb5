import type { ReactElement } from 'react'
import { useController } from 'react-hook-form'
import { View } from 'react-native'

import { GROUPINGS } from '@/entities/shopping-list'
import { cn } from '@/shared/lib/cn'
import { Touchable } from '@/shared/ui/button'
import { Field, FieldRow, FormInput } from '@/shared/ui/form'
import { Icon } from '@/shared/ui/icon'
import { Segmented } from '@/shared/ui/segmented'
import { PALETTES } from '@/shared/ui/theme'

import type { ListValues } from '../model/list-schema'

function Swatches(): ReactElement {
  const { field } = useController<ListValues, 'paletteId'>({ name: 'paletteId' })
  return (
    <View role="radiogroup" aria-label="Color" className="-mx-1.5 flex-row flex-wrap">
      {PALETTES.map(({ name, solid }, paletteId) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={paletteId === field.value}
          className="w-[16.6%] items-center justify-center"
          onPress={() => field.onChange(paletteId)}
        >
          <View className={cn('size-9 items-center justify-center rounded-full', solid)}>
            {paletteId === field.value && <Icon name="checkmark" className="text-on-accent" />}
          </View>
        </Touchable>
      ))}
    </View>
  )
}

export function ListFields({ isNew }: { isNew: boolean }): ReactElement {
  const groupBy = useController<ListValues, 'groupBy'>({ name: 'groupBy' }).field
  return (
    <>
      <FormInput name="name" label="Name" testID="list-name" autoFocus={isNew} />
      <FieldRow>
        <FormInput
          name="budget"
          label="Budget (optional)"
          testID="list-budget"
          inputMode="decimal"
          className="shrink grow-3 basis-[9rem]"
        />
        <FormInput
          name="currency"
          label="Currency"
          testID="list-currency"
          autoCapitalize="none"
          autoCorrect={false}
          selectTextOnFocus
          className="shrink grow basis-[5rem]"
        />
      </FieldRow>
      <Field label="Color">
        <Swatches />
      </Field>
      <Field label="Group by">
        <Segmented
          label="Group by"
          options={GROUPINGS}
          value={groupBy.value}
          onChange={groupBy.onChange}
        />
      </Field>
    </>
  )
}
