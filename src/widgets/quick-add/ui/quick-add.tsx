import { memo, useEffect, useRef, type ReactElement } from 'react'
import { TextInput, View } from 'react-native'

import { ItemSheet } from '@/features/edit-item'
import { cn } from '@/shared/lib/cn'
import type { MoneyStyle } from '@/shared/lib/money'
import type { Owner } from '@/shared/storage'
import { IconButton } from '@/shared/ui/button'
import { INPUT_CLASSES } from '@/shared/ui/form'
import { showSheet } from '@/shared/ui/sheet'
import { LimitedText, TEXT_SCALE_LIMIT } from '@/shared/ui/text'
import { UndoButton, withdrawUndo } from '@/shared/ui/undo'

import type { Choice } from '../model/prompt'
import { useQuickAdd } from '../model/use-quick-add'
import { PromptPanel } from './prompt-panel'

interface QuickAddProps {
  owner: Owner
  style: MoneyStyle
}

/** The bar under a list. Undo shows in it too, where it covers no row. */
export const QuickAdd = memo(function QuickAdd({ owner, style }: QuickAddProps): ReactElement {
  const { text, prompt, isProblem, type, submit, choose, recall } = useQuickAdd(owner, style)
  const input = useRef<TextInput>(null)

  useEffect(() => withdrawUndo, [])

  const handleChoose = (choice: Choice): void => {
    choose(choice)
    input.current?.focus()
  }

  const handleAdd = (): void => {
    submit()
    input.current?.focus()
  }

  return (
    <LimitedText className="border-t border-line bg-card px-3 py-2">
      {prompt && <PromptPanel prompt={prompt} isProblem={isProblem} onChoose={handleChoose} />}
      <View className="flex-row items-center gap-2">
        <IconButton
          variant="soft"
          icon="add"
          label="Add item"
          testID="add-item"
          onPress={() => showSheet(<ItemSheet owner={owner} style={style} />)}
        />
        <TextInput
          ref={input}
          testID="quick-add"
          aria-label="Quick add"
          placeholder="Quick add"
          placeholderTextColorClassName="accent-muted"
          className={cn(INPUT_CLASSES, 'h-12 flex-1 rounded-3xl px-4')}
          maxFontSizeMultiplier={TEXT_SCALE_LIMIT}
          autoComplete="off"
          returnKeyType="next"
          // Both keep the keyboard up: phones read the first and browsers the second.
          submitBehavior="submit"
          blurOnSubmit={false}
          value={text}
          onChangeText={type}
          onFocus={recall}
          onSubmitEditing={submit}
        />
        {text === '' ? (
          <UndoButton />
        ) : (
          <IconButton variant="primary" icon="arrow-up" label="Add to list" onPress={handleAdd} />
        )}
      </View>
    </LimitedText>
  )
})
