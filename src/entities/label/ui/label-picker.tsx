import { useState, type ReactElement } from 'react'

import { useLedger } from '@/shared/storage'
import { Button, IconButton } from '@/shared/ui/button'
import { InputField, PickerField, useSingleRun } from '@/shared/ui/form'

import { addLabel } from '../model/label-actions'
import { LABEL_KINDS, labelProblem, useLabels, type LabelKind } from '../model/labels'

interface LabelPickerProps {
  kind: LabelKind
  value: string
  onChange: (id: string) => void
}

/** A new label is typed in place: a second sheet would replace the form being filled in. */
export function LabelPicker({ kind, value, onChange }: LabelPickerProps): ReactElement {
  const ledger = useLedger()
  const options = useLabels(kind)
  const singleRun = useSingleRun()
  const [draft, setDraft] = useState<{ text: string; error?: string } | null>(null)
  const { title, addText } = LABEL_KINDS[kind]

  if (!draft) {
    return (
      <PickerField
        label={title}
        testID={`field-${kind}`}
        options={options}
        value={value}
        after={<Button variant="plain" label={addText} onPress={() => setDraft({ text: '' })} />}
        onChange={onChange}
      />
    )
  }

  const handleAdd = (): Promise<void> =>
    singleRun(async () => {
      const error = labelProblem(ledger.store.getState(), kind, draft.text)
      if (error) return setDraft({ ...draft, error })
      const plan = await ledger.perform(addLabel(kind, draft.text))
      if (!plan?.createdId) return
      onChange(plan.createdId)
      setDraft(null)
    })

  return (
    <InputField
      label={`New ${kind}`}
      testID={`new-${kind}`}
      autoFocus
      autoCapitalize={kind === 'unit' ? 'none' : 'sentences'}
      value={draft.text}
      error={draft.error}
      onChangeText={(text) => setDraft({ text })}
      onSubmitEditing={handleAdd}
      after={
        <>
          <IconButton variant="soft" icon="checkmark" label={`Save ${kind}`} onPress={handleAdd} />
          <IconButton variant="quiet" icon="close" label="Cancel" onPress={() => setDraft(null)} />
        </>
      }
    />
  )
}
