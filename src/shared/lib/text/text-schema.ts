import * as z from 'zod/mini'

import { textProblem, type TextLimit } from './text-limits'

/** A string field whose rule is a function that names what is wrong. */
export function problemSchema(
  problemOf: (text: string) => string | undefined,
): z.ZodMiniString<string> {
  return z.string().check(({ value, issues }) => {
    const message = problemOf(value)
    if (message) issues.push({ code: 'custom', message, input: value, continue: true })
  })
}

export function textSchema(limit: TextLimit): z.ZodMiniString<string> {
  return problemSchema((text) => textProblem(text, limit))
}
