import { createLineParser, hasBox, writeLine } from '@/entities/item'

import type { Summary } from './summary'

// A heading that starts with a box would paste back as an item.
function heading(text: string): string {
  return hasBox(text) ? `# ${text}` : text
}

export function summaryText({ list, units, style, groups, totals, remarks }: Summary): string {
  const parse = createLineParser(units, style)
  const sections = groups.map(({ title, lines }) => [
    heading(title),
    ...lines.map((line) => `${line.checked ? '☑' : '☐'} ${writeLine(line, units, parse)}`),
  ])
  const ending = [...totals.map(([label, value]) => `${label}: ${value}`), ...remarks.map(heading)]
  return [[heading(list.name)], ...sections, ending].map((lines) => lines.join('\n')).join('\n\n')
}
