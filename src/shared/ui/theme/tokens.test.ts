import { readFileSync, readdirSync } from 'node:fs'

import { TOKENS } from '@test/tokens'

import { PALETTES } from './palettes'

function luminance(hex) {
  const [r, g, b] = hex.match(/\w\w/g).map((pair) => {
    const value = parseInt(pair, 16) / 255
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * r + 0.7152 * g + 0.0722 * b
}

const tints = PALETTES.map(({ tint }) => tint.replace('bg-', ''))
const solids = PALETTES.map(({ solid }) => solid.replace('bg-', ''))
const grounds = ['page', 'card', ...tints]

// [minimum, colours, the grounds they are used on]
const PAIRS = [
  [4.5, ['ink', 'muted', 'good', 'warn', 'bad'], [...grounds, 'well']],
  [4.5, ['accent', 'muted'], ['page', 'card', 'well', 'accent-soft']],
  [4.5, ['on-accent'], ['accent', 'bad', ...solids]],
  [4.5, ['on-toast'], ['toast']],
  [3, ['outline'], ['page', 'card']],
  [3, [...solids, 'accent'], grounds],
  [3, ['good', 'warn', 'bad', 'ink'], ['track']],
]

test.each(['light', 'dark'])('every colour pair in use has enough contrast: %s', (theme) => {
  const failures = PAIRS.flatMap(([minimum, colours, backs]) =>
    colours.flatMap((colour) =>
      backs.flatMap((back) => {
        const [low, high] = [colour, back]
          .map((name) => luminance(TOKENS[theme][name]))
          .sort((a, b) => a - b)
        const ratio = (high + 0.05) / (low + 0.05)
        return ratio >= minimum ? [] : `${colour} on ${back}: ${ratio.toFixed(2)}`
      }),
    ),
  )
  expect(failures).toEqual([])
})

test('both themes have the same tokens, for 12 palettes', () => {
  expect(Object.keys(TOKENS.dark)).toEqual(Object.keys(TOKENS.light))
  expect(new Set(tints.map((tint) => TOKENS.dark[tint])).size).toBe(12)
})

test('screens take their colours from tokens only', () => {
  const raw = /#[\da-f]{3,8}\b|rgba?\(|\b(?:bg|text|border)-(?:white|black|[a-z]+-\d00)\b/i
  const offenders = readdirSync('src', { recursive: true })
    .filter((path) => /(?<!\.test|print-style)\.tsx?$/.test(path))
    .filter((path) => raw.test(readFileSync(`src/${path}`, 'utf8')))
  expect(offenders).toEqual([])
})
