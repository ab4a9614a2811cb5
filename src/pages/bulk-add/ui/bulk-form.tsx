import { useCallback, useDeferredValue, useEffect, useMemo, type ReactElement } from 'react'
import { TextInput, View } from 'react-native'

import { addLines, createLineParser, usePastItems } from '@/entities/item'
import { useMoneyStyle } from '@/entities/preference'
import { readClipboard } from '@/shared/device/clipboard'
import { cn } from '@/shared/lib/cn'
import { countOf } from '@/shared/lib/text'
import { useData, useLedger } from '@/shared/storage'
import { Button } from '@/shared/ui/button'
import { FieldError, INPUT_CLASSES, useSingleRun } from '@/shared/ui/form'
import { Screen, TopBar, goBack } from '@/shared/ui/screen'
import { LimitedText } from '@/shared/ui/text'
import { showToast } from '@/shared/ui/toast'

import { MAX_LINES, leftoverText, readPaste, replaceLine } from '../model/read-paste'
import { useDraft } from '../model/use-draft'
import { Preview } from './preview'

const OVER_LIMIT = `Only first ${MAX_LINES} added`

export function BulkForm({ id, currency }: { id: string; currency: string }): ReactElement {
  const ledger = useLedger()
  const singleRun = useSingleRun()
  const style = useMoneyStyle(currency)
  const units = useData((data) => data.units)
  const { text, problem, edit } = useDraft(id)
  const { names, read } = usePastItems(currency)
  useEffect(() => void read(), [read])

  const parse = useMemo(() => createLineParser(units, style), [units, style])
  const paste = useMemo(() => readPaste(text, parse), [text, parse])
  const previewed = useDeferredValue(paste.lines)
  const valid = paste.lines.flatMap((line) => (line.kind === 'valid' ? line.fields : []))
  const isOverLimit = paste.overflow.length > 0

  const handleFix = useCallback(
    (position: number, line: string) => edit((current) => replaceLine(current, position, line)),
    [edit],
  )

  const handlePaste = async (): Promise<void> => {
    const copied = await readClipboard()
    if (copied === '') return showToast('Nothing to paste. Copy a list first, and allow pasting.')
    edit((current) => (current.trim() === '' ? copied : `${current.trimEnd()}\n${copied}`))
  }

  const handleSubmit = async (): Promise<void> => {
    const index = await read()
    const drafts = valid.map((fields) => ({ ...fields, categoryId: index.categoryOf(fields.name) }))
    if (!(await ledger.perform(addLines({ kind: 'list', id }, drafts)))) return
    const needsMore = isOverLimit || paste.lines.some((line) => line.kind === 'invalid')
    edit(() => leftoverText(paste))
    if (!needsMore) return goBack()
    showToast(isOverLimit ? OVER_LIMIT : `Added ${drafts.length}. The other lines are still here.`)
  }

  return (
    <Screen>
      <TopBar title="Bulk add">
        <Button
          variant="plain"
          icon="clipboard-outline"
          label="Paste"
          className="px-4"
          onPress={handlePaste}
        />
      </TopBar>
      <View className="max-h-[40%] gap-1 px-4 pb-1">
        <TextInput
          multiline
          testID="bulk-text"
          aria-label="Items, one a line"
          placeholder={'2 kg Apples @ 1.80\n500 g tomatoes @ 2.99/kg\nMilk'}
          placeholderTextColorClassName="accent-muted"
          textAlignVertical="top"
          className={cn(INPUT_CLASSES, 'h-40 shrink py-3')}
          value={text}
          onChangeText={(next) => edit(() => next)}
        />
        <FieldError
          message={problem ?? (isOverLimit ? `${OVER_LIMIT}. The rest stay here.` : undefined)}
        />
      </View>
      <Preview lines={previewed} names={names} style={style} onFix={handleFix} />
      <LimitedText className="px-4 py-2">
        <Button
          label={valid.length > 0 ? `Add ${countOf(valid.length, 'item')}` : 'Add items'}
          testID="bulk-submit"
          disabled={valid.length === 0}
          onPress={() => singleRun(handleSubmit)}
        />
      </LimitedText>
    </Screen>
  )
}
