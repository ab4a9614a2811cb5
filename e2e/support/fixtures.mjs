import { test as base, expect } from '@playwright/test'

import { serve } from './serve.mjs'
import { Shopper } from './shopper.mjs'

export { expect }

/** Every test starts on a fresh install, and fails on an uncaught error or a request elsewhere. */
export const test = base.extend({
  shopper: async ({ page, context }, use) => {
    const site = await serve('dist')
    const faults = []
    page.on('pageerror', (error) => faults.push(error.stack))
    await context.route(
      (url) => url.origin !== site.url,
      (route) => {
        faults.push(`Request to ${route.request().url()}`)
        return route.abort()
      },
    )
    await context.addInitScript(() => {
      window.vibrations = []
      navigator.vibrate = (pattern) => window.vibrations.push(pattern.join())
    })

    await page.goto(site.url)
    const shopper = await Shopper.of(page)
    await shopper.id('nav-new-list').waitFor()
    await use(shopper)
    site.close()
    expect(faults).toEqual([])
  },
})

export async function expectRows(shopper, names) {
  await expect(shopper.id('item-name')).toHaveText(names)
}

/** The fill's colour and its share of the bar, from a screenshot. */
export async function readBar(bar) {
  const png = (await bar.screenshot()).toString('base64')
  return bar.evaluate(async (_bar, data) => {
    const bytes = Uint8Array.from(atob(data), (char) => char.charCodeAt(0))
    const image = await createImageBitmap(new Blob([bytes]))
    const canvas = new OffscreenCanvas(image.width, image.height).getContext('2d')
    canvas.drawImage(image, 0, 0)
    const row = canvas.getImageData(0, image.height / 2, image.width, 1).data
    const pixel = (x) => row.slice(x * 4, x * 4 + 3)
    const [r, g, b] = pixel(8)
    const isFill = (x) => pixel(x).every((value, index) => Math.abs(value - [r, g, b][index]) < 20)
    const filled = [...Array(image.width).keys()].findLast(isFill) + 1
    const hue = g > r ? 'green' : g - b > 40 ? 'amber' : 'red'
    const isGrey = Math.max(r, g, b) - Math.min(r, g, b) < 70
    return { color: isGrey ? 'none' : hue, percent: Math.round((20 * filled) / image.width) * 5 }
  }, png)
}

export async function expectBar(shopper, color, percent) {
  await expect.poll(() => readBar(shopper.id('budget-bar'))).toEqual({ color, percent })
}
