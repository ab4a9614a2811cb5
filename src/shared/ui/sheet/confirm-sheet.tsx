import { Button } from '../button'
import { Text } from '../text'
import { choose } from './menu-sheet'
import { Sheet } from './sheet'
import { closeSheet, showSheet } from './sheet-store'

interface Question {
  title: string
  message: string
  verb: string
  run: () => unknown
}

export function askToConfirm({ title, message, verb, run }: Question): void {
  const footer = (
    <>
      <Button variant="soft" label="Cancel" className="grow" onPress={closeSheet} />
      <Button
        variant="danger"
        label={verb}
        testID="confirm"
        className="grow"
        onPress={() => choose(run)}
      />
    </>
  )
  showSheet(
    <Sheet title={title} footer={footer}>
      <Text className="text-muted">{message}</Text>
    </Sheet>,
  )
}
