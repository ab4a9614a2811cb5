import type { Change } from '../change'
import type { Scope } from '../repository'
import type { Data } from './data'

export interface ActionEnv {
  now: string
  newId: () => string
}

export interface Plan {
  changes: Change[]
  createdId?: string
  /** Shown once the changes are saved. */
  notice?: string
}

/** A pure rule: it plans changes, or throws a `Refusal`. */
export interface Action {
  (data: Data, env: ActionEnv): Plan
  needs?: Scope
}

/** The message is shown to the shopper. */
export class Refusal extends Error {}

export function needing(needs: Scope, action: Action): Action {
  return Object.assign((data: Data, env: ActionEnv) => action(data, env), { needs })
}

export function required<Row>(row: Row | undefined, noun: string): Row {
  if (!row) throw new Refusal(`This ${noun} no longer exists`)
  return row
}
