import type { ReactNode } from 'react'
import { View } from 'react-native'
import { ROW_INSET } from '@/features/reading/components/RowFrame'
import { makeStyles } from '@/theme/make-styles'
import { RADIUS, SPACE } from '@/theme/metrics'
import type { CardPart } from '../utils/document-passages'

export function CardPiece({
  isFirst,
  isLast,
  children,
}: CardPart & { children: ReactNode }): ReactNode {
  const styles = useStyles()
  return (
    <View style={[styles.piece, isFirst && styles.first, isLast && styles.last]}>{children}</View>
  )
}

const useStyles = makeStyles(({ colors }) => ({
  piece: {
    marginHorizontal: ROW_INSET,
    paddingHorizontal: SPACE.xs - 1,
    borderStartWidth: 1,
    borderEndWidth: 1,
    borderColor: colors.edge,
    backgroundColor: colors.card,
  },
  first: {
    marginTop: SPACE.xs,
    paddingTop: SPACE.xs,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.md,
    borderTopRightRadius: RADIUS.md,
  },
  last: {
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: RADIUS.md,
    borderBottomRightRadius: RADIUS.md,
  },
}))
