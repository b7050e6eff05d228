import type { CookQuestion, RecipeBody } from './body'

/** One line of "Ask the cook". `ids` are the stored questions that dismissing it removes. */
export type OpenQuestion = { ids: string[]; sources: number[] } & (
  | { kind: 'amounts'; items: string[] }
  | { kind: 'misheard_amount'; qty: string; item: string }
  | { kind: 'oven_heat' | 'misheard_heat' | 'time'; step: number }
  | { kind: 'servings' }
)

const nameOf = (item: string): string => item.split(',')[0] ?? item

function stillOpen({ id, kind, lineId, sources }: CookQuestion, body: RecipeBody): OpenQuestion[] {
  const asked = { ids: [id], sources }
  switch (kind) {
    case 'amount':
      return []
    case 'servings': {
      const isKnown = body.facts.some((fact) => fact.kind === 'serves' || fact.kind === 'makes')
      return isKnown ? [] : [{ ...asked, kind }]
    }
    case 'misheard_amount': {
      const line = body.ingredients.find((ingredient) => ingredient.id === lineId)
      if (!line?.qty || line.edited) return []
      return [{ ...asked, kind, qty: line.qty, item: nameOf(line.item) }]
    }
    default: {
      const index = body.steps.findIndex((step) => step.id === lineId && !step.edited)
      return index < 0 ? [] : [{ ...asked, kind, step: index + 1 }]
    }
  }
}

function missingAmounts(body: RecipeBody): OpenQuestion[] {
  const missing = body.questions.flatMap(({ id, kind, lineId }) => {
    const line = body.ingredients.find((ingredient) => ingredient.id === lineId)
    return kind === 'amount' && line && !line.qty ? [{ id, item: nameOf(line.item) }] : []
  })
  if (missing.length === 0) return []
  const items = [...new Set(missing.map(({ item }) => item))]
  return [{ kind: 'amounts', ids: missing.map(({ id }) => id), sources: [], items }]
}

/** The questions that the user's edits have not answered, with all missing amounts as one. */
export function openQuestions(body: RecipeBody): OpenQuestion[] {
  return [
    ...body.questions.flatMap((question) => stillOpen(question, body)),
    ...missingAmounts(body),
  ]
}
