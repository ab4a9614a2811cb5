export { addLabel, deleteLabel, renameLabel, seedLabels } from './model/label-actions'
export { LABEL_KINDS, labelProblem, useLabels, type Label, type LabelKind } from './model/labels'
export { LabelPicker } from './ui/label-picker'
