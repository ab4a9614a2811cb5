export { EASE_OUT, MOTION_MS } from './motion'
export { PALETTES, paletteOf, type Palette } from './palettes'
export { useColor } from './use-color'
