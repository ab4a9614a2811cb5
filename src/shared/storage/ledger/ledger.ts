import { createStore, type StoreApi } from 'zustand/vanilla'

import type { Change } from '../change'
import type { Repository, Scope } from '../repository'
import { Refusal, type Action, type Plan } from './action'
import { NO_DATA, applyChanges, mergeRows, type Data } from './data'

export interface LedgerPorts {
  repository: Repository
  now: () => string
  newId: () => string
  notify: (message: string) => void
}

/** What screens read and write: saved records with the unsaved changes on top. */
export interface Ledger {
  store: StoreApi<Data>
  /** Shows the changes at once. Resolves with the plan when saved, or with null after saying why not. */
  perform(action: Action): Promise<Plan | null>
  load(scope: Scope): Promise<boolean>
  isLoaded(scope: Scope): boolean
  /** Resolves with undefined after saying that the read failed. */
  query<Result>(read: (repository: Repository) => Promise<Result>): Promise<Result | undefined>
}

const SAVE_FAILED = "Couldn't save. Your latest changes were undone."
const READ_FAILED = "Couldn't read your saved lists."

function keyOf(scope: Scope): string {
  return Object.values(scope).sort().join(' ')
}

export function createLedger({ repository, now, newId, notify }: LedgerPorts): Ledger {
  const store = createStore<Data>(() => NO_DATA)
  const loaded = new Set<string>()
  let saved = NO_DATA
  let unsaved: { changes: Change[]; after: Data }[] = []
  let queue: Promise<unknown> = Promise.resolve()

  function enqueue<Result>(job: () => Promise<Result>): Promise<Result> {
    const result = queue.then(job)
    queue = result.catch(() => undefined)
    return result
  }

  function showFromSaved(): void {
    let shown = saved
    for (const write of unsaved) write.after = shown = applyChanges(shown, write.changes)
    store.setState(shown, true)
  }

  function save(plan: Plan): Promise<Plan | null> {
    const write = { changes: plan.changes, after: applyChanges(store.getState(), plan.changes) }
    unsaved.push(write)
    const outcome = enqueue(async () => {
      if (unsaved[0] !== write) return null
      try {
        await repository.commit(write.changes)
      } catch {
        // Later writes were planned on top of this one, so they go with it.
        unsaved = []
        showFromSaved()
        notify(SAVE_FAILED)
        return null
      }
      unsaved.shift()
      saved = write.after
      if (plan.notice) notify(plan.notice)
      return plan
    })
    store.setState(write.after, true)
    return outcome
  }

  const query: Ledger['query'] = (read) =>
    enqueue(() => read(repository)).catch(() => void notify(READ_FAILED))

  const isLoaded: Ledger['isLoaded'] = (scope) => loaded.has(keyOf(scope))

  const load: Ledger['load'] = async (scope) => {
    await query(async () => {
      if (isLoaded(scope)) return
      const rows = await repository.read(scope)
      loaded.add(keyOf(scope))
      if (scope.kind === 'launch') {
        for (const { id } of rows.lists ?? []) loaded.add(keyOf({ kind: 'list', id }))
      }
      saved = mergeRows(saved, rows)
      showFromSaved()
    })
    return isLoaded(scope)
  }

  const perform: Ledger['perform'] = async (action) => {
    if (action.needs && !isLoaded(action.needs) && !(await load(action.needs))) return null
    try {
      const plan = action(store.getState(), { now: now(), newId })
      return plan.changes.length > 0 ? save(plan) : plan
    } catch (error) {
      if (!(error instanceof Refusal)) throw error
      notify(error.message)
      return null
    }
  }

  return { store, perform, load, isLoaded, query }
}
