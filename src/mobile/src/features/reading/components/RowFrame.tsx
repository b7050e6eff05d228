import { directionOf } from '@hearleaf/contracts'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS, SPACE } from '@/theme/metrics'
import { languageProps } from '@/theme/typography'
import { useReading } from '../hooks/useReading'
import { languageOf } from '../utils/page'
import type { Passage } from '../utils/passage'

/** A row's highlight reaches this far beyond its text, into the screen's margin. */
export const ROW_INSET = SPACE.sm

type Props = { passage: Passage; isTinted?: boolean; children: ReactNode }

/** Runs a row in its text's direction, tints it while it sounds, and rings it when it is found. */
export function RowFrame({ passage, isTinted = true, children }: Props): ReactNode {
  const styles = useStyles()
  const { source, soundingKey, find } = useReading()
  const lang = passage.isUntranslated ? passage.lang : languageOf(source)
  const isSounding = isTinted && soundingKey === passage.key
  return (
    <View
      {...languageProps(lang)}
      testID={isSounding ? 'sounding' : undefined}
      style={[
        styles.row,
        { direction: directionOf(lang) },
        isSounding && styles.sounding,
        find.hit === passage.key && styles.found,
      ]}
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
