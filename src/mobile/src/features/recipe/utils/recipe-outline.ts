import {
  type Ingredient,
  type OpenQuestion,
  openQuestions,
  type RecipeBody,
} from '@hearleaf/contracts'
import type { Outline, OutlineLine } from '@/features/documents/utils/outline'
import type { Wording } from '@/features/reading/utils/passage'

/** An edit can put a line in any group, so the groups are gathered here. Ungrouped lines lead. */
function ingredientLines(ingredients: Ingredient[]): OutlineLine[] {
  const groups = new Set([undefined, ...ingredients.map(({ group }) => group)])
  return [...groups]
    .flatMap((group) => ingredients.filter((line) => line.group === group))
    .map((line) => ({
      ...line,
      lead: line.qty && `${line.qty} `,
      words: line.item,
      text: [line.qty, line.item].filter(Boolean).join(' '),
    }))
}

function questionText(question: OpenQuestion, { t }: Wording): string {
  switch (question.kind) {
    case 'amounts': {
      const items = question.items.join(t('recipe.ask.separator'))
      return t(question.items.length > 1 ? 'recipe.ask.amounts' : 'recipe.ask.amount', { items })
    }
    case 'misheard_amount':
      return t('recipe.ask.misheard_amount', { qty: question.qty, item: question.item })
    case 'servings':
      return t('recipe.ask.servings')
    default:
      return t(`recipe.ask.${question.kind}`, { step: question.step })
  }
}

export function recipeOutline(body: RecipeBody, wording: Wording): Outline {
  const { t } = wording
  const named = (list: 'title' | 'facts' | 'ingredients' | 'steps' | 'tips' | 'questions') => ({
    list,
    heading: t(`recipe.lists.${list}`),
  })
  const title = body.title ? [{ id: 'title', text: body.title, sources: [] }] : []
  const facts = body.facts.map((fact) => ({
    ...fact,
    fact: fact.kind,
    text: t(`recipe.facts.${fact.kind}.line`, { value: fact.text }),
  }))
  const questions = openQuestions(body).map((question) => ({
    id: question.ids[0]!,
    ids: question.ids,
    sources: question.sources,
    text: questionText(question, wording),
  }))

  return {
    sections: [
      // A copy has the title at its head already.
      { ...named('title'), look: 'title', lines: title, isAside: true },
      { ...named('facts'), look: 'fact', lines: facts },
      { ...named('ingredients'), look: 'ingredient', lines: ingredientLines(body.ingredients) },
      { ...named('steps'), look: 'step', lines: body.steps, closing: 'cook' },
      { ...named('tips'), look: 'point', lines: body.tips },
      { ...named('questions'), look: 'question', lines: questions },
      {
        list: 'suggestions',
        look: 'suggestion',
        heading: t('documents.alsoHeard.heading'),
        lines: body.suggestions,
      },
    ],
  }
}
