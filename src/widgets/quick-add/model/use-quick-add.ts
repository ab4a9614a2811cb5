import { useMemo, useRef, useState } from 'react'

import { addLines, createLineParser, usePastItems } from '@/entities/item'
import { saveLine } from '@/features/edit-item'
import type { MoneyStyle } from '@/shared/lib/money'
import { linesOf, orderedLines, useData, useLedger, type Owner, type Plan } from '@/shared/storage'

import { promptFor, type Choice, type Prompt } from './prompt'

interface QuickAddModel {
  text: string
  prompt: Prompt | null
  isProblem: boolean
  type: (text: string) => void
  submit: () => void
  choose: (choice: Choice) => void
  recall: () => void
}

// Going back does not lose what was typed.
const drafts = new Map<string, string>()

export function useQuickAdd(owner: Owner, style: MoneyStyle): QuickAddModel {
  const latest = (): string => drafts.get(owner.id) ?? ''
  const ledger = useLedger()
  const { names, read } = usePastItems(style.currency)
  const [{ text, isSubmitted }, setBox] = useState({ text: latest(), isSubmitted: false })
  // The box clears before a line is saved. A line that fails comes back once the box is free.
  const failed = useRef<string[]>([])

  const units = useData((data) => data.units)
  const categories = useData((data) => data.categories)
  // With an empty box a tick is of no concern here.
  const lines = useData((data) => (text === '' ? null : linesOf(data, owner)))
  const parse = useMemo(() => createLineParser(units, style), [units, style])
  const listed = useMemo(() => (lines ? orderedLines(lines) : []), [lines])
  const around = { lines: listed, names, units, categories, style }

  function type(next: string, submitted = false): void {
    drafts.set(owner.id, next)
    setBox({ text: next, isSubmitted: submitted })
  }

  async function commit(line: string, outcome: Promise<Plan | null>): Promise<void> {
    type(failed.current.shift() ?? '')
    if (await outcome) return
    if (latest() === '') type(line)
    else failed.current.push(line)
  }

  function submit(line: string): void {
    if (line.trim() === '') return
    const parsed = parse(line)
    if (!parsed.fields || promptFor(parsed, around).message) return type(line, true)
    void commit(line, ledger.perform(addLines(owner, [parsed.fields])))
  }

  function choose(choice: Choice): void {
    if (latest() !== text) return
    if (choice.kind === 'reword') return submit(choice.line)
    const outcome =
      choice.kind === 'add'
        ? ledger.perform(addLines(owner, [choice.fields]))
        : saveLine(ledger, owner, choice.id, choice.fields)
    void commit(text, outcome)
  }

  const parsed = text.trim() === '' ? null : parse(text)
  // "2 kg" is a problem only once it is submitted: until then it is half a line.
  const isQuiet = !parsed || (!isSubmitted && (!parsed.fields || parsed.fixes.length > 0))
  return {
    text,
    prompt: isQuiet ? null : promptFor(parsed, around),
    isProblem: parsed?.problem !== undefined,
    type: (next) => type(next),
    submit: () => submit(latest()),
    choose,
    recall: () => void read(),
  }
}
