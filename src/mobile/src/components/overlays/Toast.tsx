import type { ReactNode } from 'react'
import { useStore } from 'zustand'
import { makeStyles } from '@/theme/make-styles'
import { GUTTER, RADIUS, SPACE } from '@/theme/metrics'
import { Text } from '../Text'
import { Entrance } from './Entrance'
import { useOverlays } from './overlays'

/** Shows above the focused screen's floating card, or at the top while an overlay covers it. */
export function Toast({ place }: { place: 'screen' | 'overlay' }): ReactNode {
  const styles = useStyles()
  const { store } = useOverlays()
  const toast = useStore(store, (state) =>
    place === (state.layers.length > 0 ? 'overlay' : 'screen') ? state.toast : null
  )

  if (!toast) return null
  return (
    <Entrance role="status" style={[styles.toast, styles[place]]}>
      <Text variant="caption" weight="medium" tone="inverse">
        {toast}
      </Text>
    </Entrance>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '92%',
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.md,
    backgroundColor: colors.strong,
    pointerEvents: 'none',
  },
  screen: { bottom: SPACE.md },
  overlay: { top: SPACE.md },
}))
