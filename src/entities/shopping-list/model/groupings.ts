import type { GroupBy } from '@/shared/storage'

export const GROUPINGS: { value: GroupBy; label: string }[] = [
  { value: 'category', label: 'Category' },
  { value: 'aisle', label: 'Aisle' },
]
