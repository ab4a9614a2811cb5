import { execFileSync } from 'node:child_process'

/** Prints what the app handed to the printer as a real PDF, and gives each page's text. */
export async function printedPages({ page }, path) {
  const html = await page.locator('#print-frame').getAttribute('srcdoc')
  const paper = await page.context().newPage()
  await paper.setContent(html)
  await paper.pdf({ path, preferCSSPageSize: true })
  await paper.close()
  const text = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' })
  return text.replace(/ +/g, ' ').split('\f').slice(0, -1)
}
