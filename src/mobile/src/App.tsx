import { QueryClientProvider } from '@tanstack/react-query'
import { type ReactNode, useState } from 'react'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { useStore } from 'zustand'
import { Overlays, OverlaysContext } from '@/components/overlays/overlays'
import { CoreContext } from '@/core/context'
import { runtimeFor } from '@/core/runtime'
import { AccountProvider } from '@/features/account/components/AccountProvider'
import { LocaleProvider } from '@/i18n/LocaleProvider'
import { Navigation } from '@/navigation/Navigation'
import { ServicesContext } from '@/services/context'
import type { Services } from '@/services/types'
import { ThemeProvider } from '@/theme/ThemeProvider'

export function App({ services }: { services: Services }): ReactNode {
  const [{ core, accounts }] = useState(() => runtimeFor(services))
  const [overlays] = useState(() => new Overlays())
  const preferences = useStore(core.preferences.store)
  return (
    <ServicesContext value={services}>
      <CoreContext value={core}>
        <QueryClientProvider client={core.queryClient}>
          <LocaleProvider i18n={core.i18n} lang={preferences.uiLang}>
            <ThemeProvider preferences={preferences}>
              <SafeAreaProvider initialMetrics={initialWindowMetrics}>
                <OverlaysContext value={overlays}>
                  <AccountProvider accounts={accounts}>
                    <Navigation />
                  </AccountProvider>
                </OverlaysContext>
              </SafeAreaProvider>
            </ThemeProvider>
          </LocaleProvider>
        </QueryClientProvider>
      </CoreContext>
    </ServicesContext>
  )
}
