import { memo, type ReactElement } from 'react'
import { ScrollView } from 'react-native'

import { amountText, costText, rateText, type NameIndex } from '@/entities/item'
import type { MoneyStyle } from '@/shared/lib/money'
import { tidyText } from '@/shared/lib/text'
import { useData } from '@/shared/storage'
import { Text } from '@/shared/ui/text'

import type { PastedLine } from '../model/read-paste'
import { PreviewRow } from './preview-row'

const LONGEST_ECHO = 200

interface PreviewProps {
  lines: PastedLine[]
  names: NameIndex
  style: MoneyStyle
  onFix: (position: number, line: string) => void
}

export const Preview = memo(function Preview({
  lines,
  names,
  style,
  onFix,
}: PreviewProps): ReactElement {
  const units = useData((data) => data.units)
  const categories = useData((data) => data.categories)

  function describe(line: PastedLine): { title: string; detail: string; cost?: string } {
    if (line.kind !== 'valid') {
      const detail = line.kind === 'invalid' ? line.problem : 'Skipped. Tap to include.'
      return { title: tidyText(line.text.slice(0, LONGEST_ECHO)), detail }
    }
    const { fields } = line
    const category = categories.get(names.categoryOf(fields.name) ?? '')?.name
    const details = [amountText(fields, units), rateText(fields, units, style), category]
    return {
      title: fields.name,
      detail: details.filter(Boolean).join(' · '),
      cost: costText(fields, style),
    }
  }

  return (
    <ScrollView
      tabIndex={0}
      className="flex-1"
      contentContainerClassName="px-5"
      keyboardShouldPersistTaps="handled"
    >
      {lines.length === 0 && (
        <Text variant="detail" className="pt-2">
          One item a line. The quantity, the unit and “@ price” are optional.
        </Text>
      )}
      {lines.map((line) => (
        <PreviewRow key={line.position} line={line} onFix={onFix} {...describe(line)} />
      ))}
    </ScrollView>
  )
})
