export { binEntries, emptyBin, purgeBin, removeForever, type BinEntry } from './model/bin'
export { createList, duplicateList, editList, type ListFields } from './model/list-actions'
export { activeLists, archivedLists } from './model/list-order'
export {
  archiveList,
  deleteList,
  restoreFromBin,
  setPinned,
  unarchiveList,
} from './model/list-status'
export { GROUPINGS } from './model/groupings'
export { fitsBudget, standingOf, standingText, type Standing } from './model/standing'
export { BudgetBar } from './ui/budget-bar'
export { LEVEL_LOOKS } from './ui/level-looks'
