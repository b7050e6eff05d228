import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Divider, Inline, Stack } from '@/components/Layout'
import { Stepper } from '@/components/Stepper'
import { Switch } from '@/components/Switch'
import { Text } from '@/components/Text'
import { usePreferences } from '@/features/auth/hooks/usePreferences'
import { useFormat } from '@/i18n/useFormat'

const TEXT_SCALES = [1, 1.15, 1.3, 1.5, 1.75, 2]

export function DisplayRows(): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const [{ textScale, highContrast }, change] = usePreferences()
  const smaller = TEXT_SCALES.filter((scale) => scale < textScale).at(-1)
  const larger = TEXT_SCALES.find((scale) => scale > textScale)
  const stepTo = (scale?: number) => (scale ? () => change({ textScale: scale }) : undefined)
  return (
    <Stack gap="xs">
      <Inline wrap justify="space-between">
        <Text>{t('settings.textSize')}</Text>
        <Stepper
          text={format.percent(textScale)}
          less={{ label: t('settings.smallerText'), onPress: stepTo(smaller) }}
          more={{ label: t('settings.largerText'), onPress: stepTo(larger) }}
        />
      </Inline>
      <Divider />
      <Switch
        label={t('settings.highContrast')}
        value={highContrast}
        onChange={(highContrast) => change({ highContrast })}
        divided={false}
      />
    </Stack>
  )
}
