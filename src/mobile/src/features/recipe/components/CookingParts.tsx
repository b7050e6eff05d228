import { directionOf } from '@hearleaf/contracts'
import { useNavigation } from '@react-navigation/native'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import Volume2 from 'lucide-react-native/icons/volume-2'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useStore } from 'zustand'
import { Button } from '@/components/Button'
import { Card } from '@/components/Card'
import { Chip } from '@/components/Chip'
import { IconButton } from '@/components/IconButton'
import { Inline, Stack } from '@/components/Layout'
import { Scroll } from '@/components/Scroll'
import { Text } from '@/components/Text'
import { UsageBar } from '@/components/UsageBar'
import { usePlayLine } from '@/features/documents/hooks/usePlayLine'
import { TranslationNote } from '@/features/reading/components/RowParts'
import { useReading } from '@/features/reading/hooks/useReading'
import { SPACE } from '@/theme/metrics'
import { languageProps } from '@/theme/typography'
import type { Cooking } from '../hooks/useCooking'
import { IngredientRow } from './RecipeRows'

type Props = { cooking: Cooking }

export function CookingActions({ cooking: { isVoiced, setVoiced } }: Props): ReactNode {
  const { t } = useTranslation()
  return (
    <IconButton
      role="switch"
      aria-checked={isVoiced}
      kind={isVoiced ? 'soft' : 'quiet'}
      icon={Volume2}
      label={t('recipe.cooking.voiced')}
      onPress={() => setVoiced(!isVoiced)}
    />
  )
}

export function CookingStep({ cooking: { step, ingredients, place, count } }: Props): ReactNode {
  const { t } = useTranslation()
  const { player } = useReading()
  const playLine = usePlayLine()
  const isPlaying = useStore(player.store, (state) => state.isPlaying)
  if (!step) return null

  return (
    <>
      <Stack gutter gap="sm" style={styles.progress}>
        <UsageBar fraction={(place + 1) / count} />
        <Text weight="bold" tone="accent" aria-live="polite">
          {t('recipe.cooking.place', { number: place + 1, total: count })}
        </Text>
      </Stack>
      <Scroll key={step.key}>
        <Stack style={styles.step}>
          <Text variant="display" weight="medium" lang={step.lang}>
            {step.text}
          </Text>
          <TranslationNote passage={step} />
          <Inline>
            {step.startMs !== undefined && (
              <Chip
                icon={isPlaying ? Pause : Play}
                label={t(isPlaying ? 'detail.player.pause' : 'recipe.cooking.hear')}
                onPress={() => (isPlaying ? player.pause() : playLine(step.line))}
              />
            )}
          </Inline>
        </Stack>
        {ingredients.length > 0 && (
          <Card
            {...languageProps(step.lang)}
            style={[styles.ingredients, { direction: directionOf(step.lang) }]}
          >
            <Inline>
              <Text variant="heading">{t('recipe.lists.ingredients')}</Text>
            </Inline>
            {ingredients.map((passage) => (
              <IngredientRow key={passage.key} passage={passage} />
            ))}
          </Card>
        )}
      </Scroll>
    </>
  )
}

/** Taller than other buttons, for a knuckle or a floury finger. */
export function CookingControls({ cooking: { place, count, goTo } }: Props): ReactNode {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isLast = place === count - 1
  return (
    <Inline wrap>
      <Button
        grow
        kind="neutral"
        label={t('recipe.cooking.previous')}
        disabled={place <= 0}
        onPress={() => goTo(place - 1)}
        style={styles.large}
      />
      <Button
        grow
        label={t(isLast ? 'common.done' : 'recipe.cooking.next')}
        onPress={() => (isLast ? navigation.goBack() : goTo(place + 1))}
        style={styles.large}
      />
    </Inline>
  )
}

const styles = StyleSheet.create({
  progress: { paddingTop: SPACE.sm },
  // Tall enough for most steps, so that the ingredients stay in their place.
  step: { minHeight: 280, paddingTop: SPACE.md },
  ingredients: { gap: 0, paddingBottom: SPACE.xs },
  large: { minHeight: 64 },
})
