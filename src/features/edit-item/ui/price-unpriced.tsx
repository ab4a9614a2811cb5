import type { MoneyStyle } from '@/shared/lib/money'
import { linesOf, orderedLines, type Ledger, type Owner } from '@/shared/storage'
import { showSheet } from '@/shared/ui/sheet'

import { PricePad } from './price-pad'

/** Opens the price pad for each checked item that has no price, one after another. */
export function priceUnpriced(ledger: Ledger, owner: Owner, style: MoneyStyle): void {
  const waiting = orderedLines(linesOf(ledger.store.getState(), owner)).filter(
    (line) => line.checked && line.unitPrice === null,
  )
  const showNext = (): void => {
    const line = waiting.shift()
    if (line) showSheet(<PricePad owner={owner} style={style} line={line} onSaved={showNext} />)
  }
  showNext()
}
