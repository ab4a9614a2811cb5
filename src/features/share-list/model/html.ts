/** Markup that is safe to insert as it is. Only the `html` tag makes one. */
export interface Html {
  markup: string
}

type Part = string | number | Html | Html[] | null | false

function render(part: Part | undefined): string {
  if (part === undefined || part === null || part === false) return ''
  if (Array.isArray(part)) return part.map(render).join('')
  if (typeof part === 'object') return part.markup
  return String(part).replace(/[&<>"']/g, (char) => `&#${char.charCodeAt(0)};`)
}

/** Escapes every inserted string, so none can be forgotten. */
export function html(strings: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: strings.map((text, index) => text + render(parts[index])).join('') }
}
