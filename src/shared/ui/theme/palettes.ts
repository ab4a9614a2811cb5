export interface Palette {
  name: string
  tint: string
  solid: string
  ring: string
}

// A list stores its position in this table, so the order never changes.
export const PALETTES = [
  { name: 'Indigo', tint: 'bg-indigo-tint', solid: 'bg-indigo-solid', ring: 'border-indigo-solid' },
  { name: 'Blue', tint: 'bg-blue-tint', solid: 'bg-blue-solid', ring: 'border-blue-solid' },
  { name: 'Sky', tint: 'bg-sky-tint', solid: 'bg-sky-solid', ring: 'border-sky-solid' },
  { name: 'Teal', tint: 'bg-teal-tint', solid: 'bg-teal-solid', ring: 'border-teal-solid' },
  { name: 'Green', tint: 'bg-green-tint', solid: 'bg-green-solid', ring: 'border-green-solid' },
  { name: 'Lime', tint: 'bg-lime-tint', solid: 'bg-lime-solid', ring: 'border-lime-solid' },
  { name: 'Gold', tint: 'bg-gold-tint', solid: 'bg-gold-solid', ring: 'border-gold-solid' },
  { name: 'Orange', tint: 'bg-orange-tint', solid: 'bg-orange-solid', ring: 'border-orange-solid' },
  { name: 'Red', tint: 'bg-red-tint', solid: 'bg-red-solid', ring: 'border-red-solid' },
  { name: 'Pink', tint: 'bg-pink-tint', solid: 'bg-pink-solid', ring: 'border-pink-solid' },
  { name: 'Violet', tint: 'bg-violet-tint', solid: 'bg-violet-solid', ring: 'border-violet-solid' },
  { name: 'Slate', tint: 'bg-slate-tint', solid: 'bg-slate-solid', ring: 'border-slate-solid' },
] as const satisfies Palette[]

export function paletteOf(paletteId: number): Palette {
  return PALETTES[paletteId] ?? PALETTES[0]
}
