import type { ShareSession } from '@hearleaf/contracts'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import Copy from 'lucide-react-native/icons/copy'
import Laptop from 'lucide-react-native/icons/laptop-minimal'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { Banner } from '@/components/Banner'
import { Card } from '@/components/Card'
import { EmptyState, ErrorState, LoadingState } from '@/components/EmptyState'
import { IconButton } from '@/components/IconButton'
import { IconTile } from '@/components/IconTile'
import { Inline, Stack } from '@/components/Layout'
import { Row } from '@/components/Row'
import { Text } from '@/components/Text'
import { useCopy } from '@/components/useCopy'
import { useOnline } from '@/core/context'
import type { LocalNote } from '@/features/notes/store/local-note'
import { ReadScreenButton } from '@/features/voice/components/ReadScreenButton'
import { spellOut } from '@/features/voice/utils/spell-out'
import { SPACE } from '@/theme/metrics'
import { useOpenShare, useShare } from '../hooks/useShare'

/** The viewer's front page, as short as someone can type it. */
const frontPageOf = (url: string): string => url.replace(/^https:\/\//, '').replace(/\/?#.*/, '')

export function ReadShareButton({ share: { url, code } }: { share: ShareSession }): ReactNode {
  const { t } = useTranslation()
  const lines = [t('sharing.code.open'), frontPageOf(url), t('sharing.code.title'), spellOut(code)]
  return <ReadScreenButton lines={() => lines} />
}

export function ShareDetails({ note }: { note: LocalNote }): ReactNode {
  const { t } = useTranslation()
  const isOnline = useOnline()
  const share = useShare(note.id)
  const { error, retry } = useOpenShare(note)
  const waiting = { icon: CloudOff, title: t('common.waitingForConnection') }

  if (!share) {
    if (!isOnline) return <EmptyState {...waiting} tint="waiting" message={t('sharing.offline')} />
    return error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />
  }
  const count = share.viewerCount
  return (
    <>
      {!isOnline && <Banner {...waiting} message={t('sharing.catchUp')} />}
      <Stack role="status" aria-live="polite">
        <Row
          bold
          leading={<IconTile icon={Laptop} tint={count > 0 ? 'accent' : 'neutral'} />}
          title={count > 0 ? t('sharing.viewers', { count }) : t('sharing.noViewers')}
          detail={t('sharing.readOnly')}
        />
      </Stack>
      <Ways share={share} />
      <Text variant="caption" tone="muted">
        {t('sharing.expiry')}
      </Text>
    </>
  )
}

function Ways({ share: { url, code } }: { share: ShareSession }): ReactNode {
  const { t } = useTranslation()
  const copy = useCopy()
  return (
    <>
      <Stack gap="sm">
        <Text variant="heading">{t('sharing.code.title')}</Text>
        <Card tint="accent" style={styles.codeCard}>
          <Text variant="caption" centered>
            {t('sharing.code.open')}
          </Text>
          <Text weight="bold" lang="en" centered selectable>
            {frontPageOf(url)}
          </Text>
          <Text variant="timer" tone="accent" lang="en" centered selectable style={styles.code}>
            {`${code.slice(0, 4)} ${code.slice(4)}`}
          </Text>
        </Card>
      </Stack>
      <Stack gap="sm">
        <Text variant="heading">{t('sharing.link.title')}</Text>
        <Card>
          <Inline>
            <Stack fill>
              <Text variant="caption" lang="en" selectable>
                {url}
              </Text>
            </Stack>
            <IconButton
              icon={Copy}
              kind="plain"
              label={t('sharing.link.copy')}
              onPress={() => copy(url)}
            />
          </Inline>
        </Card>
      </Stack>
    </>
  )
}

const styles = StyleSheet.create({
  codeCard: { paddingVertical: SPACE.lg },
  code: { marginTop: SPACE.sm, letterSpacing: 3 },
})
