import type { ReactElement } from 'react'
import { View } from 'react-native'

import { hasMoney, tallyOf } from '@/entities/item'
import { standingOf, standingText } from '@/entities/shopping-list'
import { priceUnpriced } from '@/features/edit-item'
import { cn } from '@/shared/lib/cn'
import { formatMoney, type MoneyStyle } from '@/shared/lib/money'
import { useDataInView, useLedger, type Owner } from '@/shared/storage'
import { FitText, LimitedText } from '@/shared/ui/text'
import type { Palette } from '@/shared/ui/theme'

import { BudgetGauge } from './budget-gauge'
import { Figure } from './figures'
import { UnpricedButton } from './unpriced-button'

const LONG_AMOUNT = 11
const LONG_HEADLINE = 15

interface SpendHeaderProps {
  owner: Owner
  budget: number | null
  style: MoneyStyle
  palette: Palette
  isReadOnly: boolean
}

/** No tick changes its height, so the rows below stay under the thumb. */
export function SpendHeader(props: SpendHeaderProps): ReactElement | null {
  const { owner, budget, style, palette, isReadOnly } = props
  const ledger = useLedger()
  const tally = useDataInView((data) => tallyOf(data, owner))
  const standing = standingOf(tally, budget)
  // On a small phone it gives way to the keyboard, so that quick add stays above it.
  const box = cn('mx-3 mb-1 shrink overflow-hidden gap-1 rounded-3xl px-4 pt-2 pb-3', palette.tint)

  if (!hasMoney(tally, budget)) {
    if (tally.count === 0) return null
    return (
      <LimitedText className={cn(box, 'flex-row pt-3')}>
        <FitText text={`${tally.checked} of ${tally.count} done`} size={24} testID="done-count" />
      </LimitedText>
    )
  }

  const spent = formatMoney(tally.spent, style)
  const planned = formatMoney(tally.planned, style)
  const limit = standing ? formatMoney(standing.budget, style) : ''
  const isStacked = Math.max(planned.length, limit.length) > LONG_AMOUNT
  const headline = standing ? standingText(standing, style) : `${spent} in cart`
  const handlePrice = isReadOnly ? undefined : () => priceUnpriced(ledger, owner, style)

  return (
    <LimitedText testID="spend-header" className={box}>
      <View className="h-12 flex-row items-center gap-2">
        <FitText
          text={headline}
          size={34}
          testID={standing ? 'budget-status' : undefined}
          className={standing?.level === 'over' ? 'text-bad' : undefined}
        />
        {tally.unpriced > 0 && (
          <UnpricedButton
            count={tally.unpriced}
            isCompact={headline.length > LONG_HEADLINE}
            onPress={handlePrice}
          />
        )}
      </View>
      {standing && <BudgetGauge standing={standing} />}
      <View className="mt-1 flex-row flex-wrap gap-x-2">
        <Figure label="Checked" text={spent} testID="checked-subtotal" isStacked={isStacked} />
        <Figure label="Estimated" text={planned} testID="estimated-total" isStacked={isStacked} />
        {standing && (
          <Figure label="Budget" text={limit} testID="budget-total" isStacked={isStacked} />
        )}
      </View>
    </LimitedText>
  )
}
