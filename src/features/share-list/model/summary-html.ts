import { amountText, costText, rateText } from '@/entities/item'
import { formatDay } from '@/shared/lib/dates'
import { formatMoney } from '@/shared/lib/money'
import type { Line } from '@/shared/storage'

import { html, type Html } from './html'
import { PRINT_STYLE } from './print-style'
import type { Summary } from './summary'

function lineRow(line: Line, { units, style, showsMoney }: Summary): Html {
  const money = html`<td>${rateText(line, units, style)}</td>
    <td>${costText(line, style)}</td>`
  return html`<tr>
    <td class="box">${line.checked ? '☑' : '☐'}</td>
    <td class="name"><bdi>${line.name}</bdi>${line.note && html`<small>${line.note}</small>`}</td>
    <td>${amountText(line, units)}</td>
    ${showsMoney && money}
  </tr>`
}

function itemTable(summary: Summary): Html {
  const groups = summary.groups.map(
    ({ title, lines }) => html`
      <tr class="group">
        <th class="name" colspan="3">${title}</th>
      </tr>
      ${lines.map((line) => lineRow(line, summary))}
    `,
  )
  return html`<table>
    <thead>
      <tr>
        <th class="name" colspan="2">Item</th>
        <th>Quantity</th>
        ${
          summary.showsMoney &&
          html`<th>Price</th>
            <th>Cost</th>`
        }
      </tr>
    </thead>
    <tbody>
      ${groups}
    </tbody>
  </table>`
}

/** An archived list is dated by its trip, an active one by `now`. */
export function summaryHtml(summary: Summary, now: string): string {
  const { list, standing, style, totals, remarks } = summary
  const budget = standing ? ` · Budget ${formatMoney(standing.budget, style)}` : ''
  const totalRows = totals.map(
    ([label, value]) =>
      html`<tr>
        <td class="name">${label}</td>
        <td>${value}</td>
      </tr>`,
  )
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${list.name}</title>
        ${PRINT_STYLE}
      </head>
      <body>
        <h1>${list.name}</h1>
        <p>${formatDay(list.archivedAt ?? now) + budget}</p>
        ${itemTable(summary)}
        <footer class="${standing?.level ?? ''}">
          <table>
            ${totalRows}
          </table>
          ${remarks.map((remark) => html`<p>${remark}</p>`)}
        </footer>
      </body>
    </html>`.markup
}
