import { describe, expect, test } from 'vitest'
import { PALETTES, TINTS } from './palettes'

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4
  })
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function contrast(a, b) {
  const [darker, lighter] = [luminance(a), luminance(b)].sort((x, y) => x - y)
  return (lighter + 0.05) / (darker + 0.05)
}

const on = (inks, surfaces) => inks.flatMap((ink) => surfaces.map((surface) => [ink, surface]))

const PLAIN_SURFACES = ['page', 'card', 'raised']
const TEXT = [
  ...on(
    ['strong', 'body', 'muted'],
    [...PLAIN_SURFACES, 'neutral', 'softAccent', 'softWaiting', 'softDanger']
  ),
  ...on(['accent', 'danger', 'dangerInk', 'waiting'], PLAIN_SURFACES),
  ...on(['inverse'], ['accent', 'danger', 'strong']),
  ...Object.values(TINTS).map(({ ink, surface }) => [ink, surface]),
]
const SHAPES = [
  ...on(['border'], PLAIN_SURFACES),
  ...on(['accent', 'waiting'], ['track']),
  ['inverse', 'border'],
]

describe.each([
  ['light', 'normal', 4.5],
  ['dark', 'normal', 4.5],
  ['light', 'high', 7],
  ['dark', 'high', 7],
])('%s theme, %s contrast', (scheme, level, least) => {
  const colors = PALETTES[scheme][level]
  const below = (pairs, ratio) => pairs.filter(([a, b]) => contrast(colors[a], colors[b]) < ratio)

  test(`all text reaches ${least}:1`, () => {
    expect(below(TEXT, least)).toEqual([])
  })

  test('the outlines of controls and the fill of bars reach 3:1', () => {
    expect(below(SHAPES, 3)).toEqual([])
  })
})
