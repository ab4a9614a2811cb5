import type { ReactElement } from 'react'

import { savePreferences, usePreferences } from '@/entities/preference'
import { TEXT_LIMITS, textProblem } from '@/shared/lib/text'
import { Card } from '@/shared/ui/card'
import { NameSheet } from '@/shared/ui/form'
import { Segmented } from '@/shared/ui/segmented'
import { showSheet } from '@/shared/ui/sheet'

import { LinkRow, SettingRow, SwitchRow } from './setting-rows'

const THEMES = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
] as const

const DECIMALS = [
  { value: 0, label: '0' },
  { value: 2, label: '2' },
] as const

export function GeneralSettings(): ReactElement {
  const preferences = usePreferences()

  const handleCurrency = (): void =>
    showSheet(
      <NameSheet
        title="Default currency"
        label="Symbol for new lists"
        initial={preferences.currency}
        problemOf={(text) => textProblem(text, TEXT_LIMITS.currency)}
        onSave={(currency) => savePreferences({ currency })}
      />,
    )

  return (
    <Card className="py-3">
      <SettingRow label="Theme">
        <Segmented
          label="Theme"
          options={THEMES}
          value={preferences.theme}
          onChange={(theme) => savePreferences({ theme })}
        />
      </SettingRow>
      <SwitchRow
        label="Haptics"
        isOn={preferences.haptics}
        onChange={(haptics) => savePreferences({ haptics })}
      />
      <LinkRow label="Default currency" value={preferences.currency} onPress={handleCurrency} />
      <SettingRow label="Decimal places">
        <Segmented
          label="Decimal places"
          options={DECIMALS}
          value={preferences.decimals}
          onChange={(decimals) => savePreferences({ decimals })}
        />
      </SettingRow>
    </Card>
  )
}
