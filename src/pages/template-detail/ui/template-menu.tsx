import { feel } from '@/entities/preference'
import { deleteTemplate, renameTemplate } from '@/entities/template'
import { TEXT_LIMITS, textProblem } from '@/shared/lib/text'
import type { Ledger, Template } from '@/shared/storage'
import { NameSheet } from '@/shared/ui/form'
import { goBack } from '@/shared/ui/screen'
import { askToConfirm, showMenu, showSheet } from '@/shared/ui/sheet'

export function showTemplateMenu(ledger: Ledger, { id, name }: Template): void {
  const handleRename = (): void =>
    showSheet(
      <NameSheet
        title="Rename template"
        initial={name}
        problemOf={(text) => textProblem(text, TEXT_LIMITS.listName)}
        onSave={(text) => ledger.perform(renameTemplate(id, text))}
      />,
    )

  const handleDelete = (): void =>
    askToConfirm({
      title: `Delete “${name}”?`,
      message: 'This cannot be undone. Lists made from it stay as they are.',
      verb: 'Delete',
      run: async () => {
        feel('delete')
        if (await ledger.perform(deleteTemplate(id))) goBack()
      },
    })

  showMenu(name, [
    { label: 'Rename', icon: 'create-outline', run: handleRename },
    { label: 'Delete', icon: 'trash-outline', isDanger: true, run: handleDelete },
  ])
}
