import { TabList, TabSlot, TabTrigger, Tabs } from 'expo-router/ui'
import type { ReactElement } from 'react'
import { View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { ListSheet } from '@/features/edit-list'
import { IconButton } from '@/shared/ui/button'
import { showSheet } from '@/shared/ui/sheet'

import { TabButton } from './tab-button'

const TABS = [
  { name: 'lists', href: '/', label: 'Lists', icon: 'basket-outline' },
  { name: 'templates', href: '/templates', label: 'Templates', icon: 'albums-outline' },
  { name: 'archive', href: '/archive', label: 'Archive', icon: 'archive-outline' },
  { name: 'settings', href: '/settings', label: 'Settings', icon: 'settings-outline' },
] as const

const FILL = { flex: 1 }

export function TabsLayout(): ReactElement {
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 10)
  const buttons = TABS.map((tab) => <TabButton key={tab.name} {...tab} />)
  return (
    <Tabs style={FILL}>
      <TabSlot style={FILL} />
      <View className="bg-page px-2.5 pt-1.5" style={{ paddingBottom }}>
        <View
          role="navigation"
          className="flex-row items-center rounded-full bg-card p-1.5 shadow-soft"
        >
          {buttons.slice(0, 2)}
          <IconButton
            variant="primary"
            icon="add"
            label="New list"
            testID="nav-new-list"
            className="mx-1 size-13"
            onPress={() => showSheet(<ListSheet />)}
          />
          {buttons.slice(2)}
        </View>
      </View>
      <TabList style={{ display: 'none' }}>
        {TABS.map(({ name, href }) => (
          <TabTrigger key={name} name={name} href={href} />
        ))}
      </TabList>
    </Tabs>
  )
}
