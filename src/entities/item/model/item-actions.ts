import {
  Refusal,
  editableList,
  linesOf,
  newItems,
  newTemplateItems,
  orderedLines,
  required,
  type Action,
  type ActionEnv,
  type Change,
  type Data,
  type Item,
  type Line,
  type LineFields,
  type Owner,
} from '@/shared/storage'

const MAX_ITEMS = 2000

/** Refuses unless the owner can be edited, and stamps a list as updated. */
function editing(owner: Owner, plan: (data: Data, env: ActionEnv) => Change[]): Action {
  return (data, env) => {
    if (owner.kind === 'template') {
      required(data.templates.get(owner.id), 'template')
      return { changes: plan(data, env) }
    }
    const { id } = editableList(data, owner.id)
    const changes = plan(data, env)
    if (changes.length === 0) return { changes }
    const stamp: Change = {
      op: 'update',
      table: 'lists',
      where: { id },
      set: { updatedAt: env.now },
    }
    return { changes: [...changes, stamp] }
  }
}

function update(owner: Owner, id: string | string[], set: Partial<Item>): Change {
  return owner.kind === 'list'
    ? { op: 'update', table: 'items', where: { listId: owner.id, id }, set }
    : { op: 'update', table: 'templateItems', where: { templateId: owner.id, id }, set }
}

export function addLines(owner: Owner, drafts: LineFields[]): Action {
  return editing(owner, (data, env) => {
    const lines = orderedLines(linesOf(data, owner))
    if (lines.length + drafts.length > MAX_ITEMS) {
      throw new Refusal(`A ${owner.kind} holds up to 2,000 items`)
    }
    const from = (lines.at(-1)?.sortIndex ?? -1) + 1
    return [
      owner.kind === 'list'
        ? { op: 'insert', table: 'items', rows: newItems(owner.id, drafts, env, from) }
        : {
            op: 'insert',
            table: 'templateItems',
            rows: newTemplateItems(owner.id, drafts, env, from),
          },
    ]
  })
}

export function editLine(
  owner: Owner,
  id: string,
  fields: Partial<LineFields & Pick<Item, 'checked'>>,
): Action {
  return editing(owner, (data) => {
    required(linesOf(data, owner).get(id), 'item')
    return [update(owner, id, fields)]
  })
}

export function setChecked(listId: string, ids: string[], checked: boolean): Action {
  const owner: Owner = { kind: 'list', id: listId }
  return editing(owner, () => [update(owner, ids, { checked })])
}

/** A list's item goes to the Recycle Bin. A template's item has no bin, only Undo. */
export function deleteLine(owner: Owner, id: string): Action {
  return editing(owner, (_data, { now }) => [
    owner.kind === 'list'
      ? update(owner, id, { deletedAt: now })
      : { op: 'delete', table: 'templateItems', where: { templateId: owner.id, id } },
  ])
}

export function putBackLine(owner: Owner, line: Line): Action {
  return editing(owner, (data) => {
    if (owner.kind === 'list') return [update(owner, line.id, { deletedAt: null })]
    if (linesOf(data, owner).has(line.id)) return []
    return [{ op: 'insert', table: 'templateItems', rows: [{ ...line, templateId: owner.id }] }]
  })
}

/** Moves a line among its peers by dealing out their own sort indexes again. */
export function moveLine(owner: Owner, peerIds: string[], from: number, to: number): Action {
  return editing(owner, (data) => {
    const lines = linesOf(data, owner)
    const peers = peerIds.flatMap((id) => lines.get(id) ?? [])
    const slots = peers.map((line) => line.sortIndex)
    peers.splice(to, 0, ...peers.splice(from, 1))

    // A restored item can share its index with a newer one.
    let previous = -1
    return peers.flatMap((line, position) => {
      const sortIndex = Math.max(slots[position] ?? 0, previous + 1)
      previous = sortIndex
      return sortIndex === line.sortIndex ? [] : update(owner, line.id, { sortIndex })
    })
  })
}
