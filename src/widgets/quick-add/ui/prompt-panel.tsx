import type { ReactElement } from 'react'
import { View } from 'react-native'

import { Button, Touchable } from '@/shared/ui/button'
import { Icon } from '@/shared/ui/icon'
import { Text, useAnnounce } from '@/shared/ui/text'

import type { Choice, Prompt } from '../model/prompt'

interface PromptPanelProps {
  prompt: Prompt
  isProblem: boolean
  onChoose: (choice: Choice) => void
}

export function PromptPanel({ prompt, isProblem, onChoose }: PromptPanelProps): ReactElement {
  useAnnounce(prompt.message)
  if (prompt.message) {
    return (
      <View className="gap-2 px-1 pb-2">
        <Text variant="label" role="alert" className={isProblem ? 'text-bad' : undefined}>
          {prompt.message}
        </Text>
        <View className="flex-row flex-wrap gap-2">
          {prompt.choices.map((choice) => (
            <Button
              key={choice.label}
              variant="soft"
              label={choice.label}
              className="grow"
              onPress={() => onChoose(choice)}
            />
          ))}
        </View>
      </View>
    )
  }
  return (
    <View>
      {prompt.choices.map((choice) => (
        <Touchable
          key={choice.label}
          testID="suggestion"
          className="flex-row items-center gap-5 px-3.5"
          onPress={() => onChoose(choice)}
        >
          <Icon name="time-outline" size={20} className="text-muted" />
          <View className="flex-1">
            <Text numberOfLines={1}>{choice.label}</Text>
            {choice.detail !== '' && (
              <Text variant="caption" numberOfLines={1}>
                {choice.detail}
              </Text>
            )}
          </View>
        </Touchable>
      ))}
    </View>
  )
}
