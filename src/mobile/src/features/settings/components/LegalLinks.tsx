import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Linking, StyleSheet } from 'react-native'
import { Inline } from '@/components/Layout'
import { useToast } from '@/components/overlays/useToast'
import { Text } from '@/components/Text'
import { Touchable } from '@/components/Touchable'
import { useCapabilities } from '@/features/languages/api/capabilities'

/** The operator's terms and privacy policy, each where the server names one. */
export function LegalLinks(): ReactNode {
  const { t } = useTranslation()
  const { terms, privacy } = useCapabilities()?.legal ?? {}
  if (!terms && !privacy) return null
  return (
    <Inline wrap="tight" gap="xl" justify="center">
      {terms && <Link url={terms} label={t('settings.terms')} />}
      {privacy && <Link url={privacy} label={t('settings.privacy')} />}
    </Inline>
  )
}

function Link({ url, label }: { url: string; label: string }): ReactNode {
  const toast = useToast()
  return (
    <Touchable
      role="link"
      onPress={() => Linking.openURL(url).catch(toast.error)}
      style={styles.link}
    >
      <Text variant="caption" tone="muted" centered style={styles.words}>
        {label}
      </Text>
    </Touchable>
  )
}

const styles = StyleSheet.create({
  link: { maxWidth: '100%' },
  words: { textDecorationLine: 'underline' },
})
