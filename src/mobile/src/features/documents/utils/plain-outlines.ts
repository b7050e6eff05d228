import type { GeneralBody, LectureBody, MedicalBody } from '@hearleaf/contracts'
import type { Wording } from '@/features/reading/utils/passage'
import type { Outline, OutlineLine, OutlineSection } from './outline'

const MEDICAL_LISTS = ['complaint', 'history', 'plan', 'questions'] as const

type PointList = 'points' | 'terms' | 'hints' | (typeof MEDICAL_LISTS)[number]

export function summarySection(lines: OutlineLine[], { t }: Wording): OutlineSection {
  return { list: 'summary', look: 'summary', heading: t('documents.lists.summary'), lines }
}

function pointSection(list: PointList, lines: OutlineLine[], { t }: Wording): OutlineSection {
  return { list, look: 'point', heading: t(`documents.lists.${list}`), lines }
}

export function lectureOutline(body: LectureBody, wording: Wording): Outline {
  const { t } = wording
  const topics = body.sections.map(
    ({ id, heading, startIndex, points }, place): OutlineSection => ({
      list: id,
      look: 'point',
      heading: t('documents.numbered', { number: place + 1, heading }),
      startIndex,
      lines: points,
    })
  )
  const terms = body.terms.map((line) => ({
    ...line,
    lead: line.term,
    text: t('common.labelled', { label: line.term, value: line.text }),
  }))
  return {
    takesSections: true,
    sections: [
      summarySection(body.summary, wording),
      ...topics,
      pointSection('terms', terms, wording),
      pointSection('hints', body.hints, wording),
    ],
  }
}

export function generalOutline({ summary, points }: GeneralBody, wording: Wording): Outline {
  return { sections: [summarySection(summary, wording), pointSection('points', points, wording)] }
}

export function medicalOutline(body: MedicalBody, wording: Wording): Outline {
  const whenEmpty = wording.t('documents.nothingHeard')
  return {
    sections: MEDICAL_LISTS.map((list) => ({
      ...pointSection(list, body[list], wording),
      whenEmpty,
    })),
  }
}
