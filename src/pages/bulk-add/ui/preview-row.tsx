import { memo, type ReactElement } from 'react'
import { View } from 'react-native'

import { cn } from '@/shared/lib/cn'
import { Button, Touchable } from '@/shared/ui/button'
import { Text } from '@/shared/ui/text'

import type { PastedLine } from '../model/read-paste'

const TITLE_CLASSES = { valid: 'text-ink', invalid: 'text-bad', skipped: 'text-muted' }
const ROW_CLASSES = 'min-h-12 border-b border-line py-2'

interface PreviewRowProps {
  line: PastedLine
  title: string
  detail: string
  cost?: string
  onFix: (position: number, line: string) => void
}

function Row({
  line: { kind, fixes, position },
  title,
  detail,
  cost,
  onFix,
}: PreviewRowProps): ReactElement {
  const summary = (
    <View className="flex-row flex-wrap items-center justify-end gap-x-3">
      <View className="grow basis-36">
        <Text numberOfLines={kind === 'valid' ? undefined : 2} className={TITLE_CLASSES[kind]}>
          {title}
        </Text>
        <Text variant="detail" className={cn(kind === 'invalid' && 'text-bad')}>
          {detail}
        </Text>
      </View>
      {cost !== undefined && (
        <Text variant={/\d/.test(cost) ? 'amount' : 'detail'} className="shrink">
          {cost}
        </Text>
      )}
    </View>
  )

  if (kind === 'skipped') {
    return (
      <Touchable
        testID="bulk-skipped"
        className={ROW_CLASSES}
        onPress={() => fixes.forEach((fix) => onFix(position, fix.line))}
      >
        {summary}
      </Touchable>
    )
  }
  return (
    <View testID={`bulk-${kind}`} className={cn(ROW_CLASSES, 'gap-2')}>
      {summary}
      {fixes.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {fixes.map(({ label, line }) => (
            <Button
              key={label}
              variant="soft"
              label={label}
              onPress={() => onFix(position, line)}
            />
          ))}
        </View>
      )}
    </View>
  )
}

// Each keystroke parses every line anew, but only the edited one reads differently.
export const PreviewRow = memo(
  Row,
  (before, after) =>
    before.onFix === after.onFix && JSON.stringify(before) === JSON.stringify(after),
)
