import { readFileSync } from 'node:fs'

import { chromium } from '@playwright/test'

import { launchOptions } from '../e2e/support/chromium.mjs'

const ICONS = {
  icon: { box: 'background: #4f46e5', scale: 1.1 },
  // Android crops an adaptive icon to its middle.
  'icon-mark': { box: '', scale: 0.8 },
  splash: { box: 'background: #4f46e5; border-radius: 24%', scale: 1.1 },
}

const mark = readFileSync('assets/mark.svg', 'utf8')
const browser = await chromium.launch(launchOptions)
const page = await browser.newPage({ viewport: { width: 1024, height: 1024 } })
for (const [name, { box, scale }] of Object.entries(ICONS)) {
  await page.setContent(
    `<style>body { margin: 0 } svg { display: block; scale: ${scale} }</style>
     <div style="overflow: hidden; ${box}">${mark}</div>`,
  )
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' })
}
await browser.close()
