import AsyncStorage from '@react-native-async-storage/async-storage'
import { useMemo } from 'react'
import * as z from 'zod/mini'
import { create } from 'zustand'

import type { MoneyStyle } from '@/shared/lib/money'
import { TEXT_LIMITS, textSchema } from '@/shared/lib/text'
import { showToast } from '@/shared/ui/toast'

const STORAGE_KEY = 'preferences'

// Each field falls back alone, so one damaged value does not cost the others.
const schema = z.object({
  theme: z.catch(z.enum(['system', 'light', 'dark']), 'system'),
  haptics: z.catch(z.boolean(), true),
  currency: z.catch(textSchema(TEXT_LIMITS.currency), '$'),
  decimals: z.catch(z.literal([0, 2]), 2),
})

type Preferences = z.infer<typeof schema>

const DEFAULTS = schema.parse({})
let saved = DEFAULTS

export const usePreferences = create<Preferences>(() => DEFAULTS)

export async function loadPreferences(): Promise<void> {
  try {
    saved = schema.parse(JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? '{}'))
  } catch {
    saved = DEFAULTS
  }
  usePreferences.setState(saved)
}

export async function savePreferences(changes: Partial<Preferences>): Promise<boolean> {
  usePreferences.setState(changes)
  const next = usePreferences.getState()
  try {
    await AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(next))
    saved = next
  } catch {
    showToast("Couldn't save the setting.")
  }
  if (usePreferences.getState() === next) usePreferences.setState(saved)
  return saved === next
}

/** With no currency given, the default one. */
export function useMoneyStyle(listCurrency?: string): MoneyStyle {
  const decimals = usePreferences((preferences) => preferences.decimals)
  const currency = usePreferences((preferences) => listCurrency ?? preferences.currency)
  return useMemo(() => ({ currency, decimals }), [currency, decimals])
}
