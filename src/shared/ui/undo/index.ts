export { UndoButton } from './undo-button'
export { offerUndo, withdrawUndo } from './undo-store'
