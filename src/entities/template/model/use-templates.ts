import { useMemo } from 'react'

import { compareNaturally, compareText } from '@/shared/lib/text'
import { useData, type Template } from '@/shared/storage'

export function useTemplates(): Template[] {
  const templates = useData((data) => data.templates)
  return useMemo(
    () =>
      [...templates.values()].sort(
        (a, b) => compareNaturally(a.name, b.name) || compareText(b.createdAt, a.createdAt),
      ),
    [templates],
  )
}
