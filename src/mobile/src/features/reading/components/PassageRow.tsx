import type { ReactNode } from 'react'
import { AddLineButton, AddSectionButton } from '@/features/documents/components/AddButtons'
import { CardPiece } from '@/features/documents/components/CardPiece'
import { HeadingRow, RemarkRow, SubheadingRow } from '@/features/documents/components/HeadingRows'
import { LineRow, PointRow } from '@/features/documents/components/LineRow'
import { SuggestionRow } from '@/features/documents/components/SuggestionRow'
import type { DocumentPassage, LinePassage } from '@/features/documents/utils/document-passages'
import type { LineLook } from '@/features/documents/utils/outline'
import { CopyMinutesButton } from '@/features/minutes/components/CopyMinutesButton'
import { ActionRow, DecisionRow, FollowUpRow } from '@/features/minutes/components/MinuteRows'
import { CookButton } from '@/features/recipe/components/CookButton'
import { AddFactButton, FactsRow } from '@/features/recipe/components/Facts'
import {
  IngredientRow,
  QuestionRow,
  StepRow,
  TitleRow,
} from '@/features/recipe/components/RecipeRows'
import { ScaleStepper } from '@/features/recipe/components/ScaleStepper'
import type { PagePassage } from '../utils/page'
import { RowFrame } from './RowFrame'
import { ParagraphRow, SegmentRow } from './SpokenRows'

const LINE_ROWS: Record<LineLook, (props: { passage: LinePassage }) => ReactNode> = {
  title: TitleRow,
  summary: LineRow,
  point: PointRow,
  decision: DecisionRow,
  action: ActionRow,
  followUp: FollowUpRow,
  suggestion: SuggestionRow,
  fact: LineRow,
  ingredient: IngredientRow,
  step: StepRow,
  question: QuestionRow,
}

export function PassageRow({ passage }: { passage: PagePassage }): ReactNode {
  if (passage.kind === 'segment') return <SegmentRow passage={passage} />
  if (passage.kind === 'paragraph') return <ParagraphRow passage={passage} />
  const row = (
    <RowFrame passage={passage}>
      <DocumentRow passage={passage} />
    </RowFrame>
  )
  return passage.card ? <CardPiece {...passage.card}>{row}</CardPiece> : row
}

function DocumentRow({ passage }: { passage: DocumentPassage }): ReactNode {
  const { section } = passage
  switch (passage.kind) {
    case 'line': {
      const Row = LINE_ROWS[section.look]
      return <Row passage={passage} />
    }
    case 'heading':
      return (
        <HeadingRow passage={passage}>
          {section.look === 'ingredient' && <ScaleStepper />}
        </HeadingRow>
      )
    case 'subheading':
      return <SubheadingRow passage={passage} />
    case 'remark':
      return <RemarkRow passage={passage} />
    case 'facts':
      return <FactsRow facts={section.lines} />
    case 'addLine':
      return section.look === 'fact' ? (
        <AddFactButton section={section} />
      ) : (
        <AddLineButton section={section} />
      )
    case 'addSection':
      return <AddSectionButton />
    case 'closing':
      return section.closing === 'cook' ? <CookButton /> : <CopyMinutesButton />
  }
}
