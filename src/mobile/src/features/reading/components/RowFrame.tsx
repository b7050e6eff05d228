import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS, SPACE } from '@/theme/metrics'
import { useReading } from '../hooks/useReading'
import type { Passage } from '../utils/passage'

/** A row's highlight reaches this far beyond its text, into the screen's margin. */
export const ROW_INSET = SPACE.sm

type Props = { passage: Passage; children: ReactNode }

/** Tints a row while it plays or is read aloud, and rings the one that a search is at. */
export function RowFrame({ passage, children }: Props): ReactNode {
  const styles = useStyles()
  const { playingIndex, spokenKey, find } = useReading()
  const isPlaying = playingIndex !== undefined && passage.sources.includes(playingIndex)
  const isSounding = spokenKey ? spokenKey === passage.key : isPlaying
  return (
    <View
      testID={isSounding ? 'sounding' : undefined}
      style={[styles.row, isSounding && styles.sounding, find.hit === passage.key && styles.found]}
    >
      {children}
    </View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  row: {
    paddingHorizontal: ROW_INSET - 1,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: RADIUS.md,
  },
  sounding: { borderColor: colors.edge, backgroundColor: colors.softAccent },
  found: { borderColor: colors.waiting },
}))
