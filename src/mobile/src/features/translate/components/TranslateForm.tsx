import { countCodePoints, LIMITS } from '@hearleaf/contracts'
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Field } from '@/components/Field'
import { IconButton } from '@/components/IconButton'
import { Inline, Stack } from '@/components/Layout'
import { LanguageField } from '@/features/languages/components/LanguageField'
import { useFormat } from '@/i18n/useFormat'
import { makeStyles } from '@/theme/make-styles'
import type { Translator } from '../hooks/useTranslator'

export function TranslateForm({ translator }: { translator: Translator }): ReactNode {
  const { t } = useTranslation()
  const format = useFormat()
  const styles = useStyles()
  const { draft, result, inputError, change } = translator
  const { input, sourceLang, targetLang } = draft
  const counter = t('translate.counter', {
    used: countCodePoints(input),
    limit: LIMITS.textCodePoints,
  })
  const swap = (): void =>
    change({ sourceLang: targetLang, targetLang: sourceLang, input: result?.output ?? input })

  return (
    <>
      <Inline wrap align="flex-end" gap="xs">
        <Stack style={styles.language}>
          <LanguageField
            label={t('languages.from')}
            value={sourceLang}
            to={targetLang}
            onChange={(lang) => change({ sourceLang: lang })}
          />
        </Stack>
        <IconButton icon={ArrowLeftRight} kind="plain" label={t('languages.swap')} onPress={swap} />
        <Stack style={styles.language}>
          <LanguageField
            label={t('languages.to')}
            value={targetLang}
            from={sourceLang}
            onChange={(lang) => change({ targetLang: lang })}
          />
        </Stack>
      </Inline>
      <Field
        compact
        multiline
        label={t('translate.input')}
        lang={sourceLang}
        value={input}
        hint={counter}
        error={inputError && format.facts(counter, inputError)}
        onChangeText={(text) => change({ input: text })}
        style={styles.input}
        trailing={
          input !== '' && (
            <IconButton
              icon={X}
              size={18}
              tone="muted"
              label={t('translate.clearInput')}
              onPress={() => change({ input: '' })}
              style={styles.clear}
            />
          )
        }
      />
    </>
  )
}

const useStyles = makeStyles(({ scale }) => ({
  language: { flexGrow: 1, flexShrink: 1, flexBasis: 130 * scale },
  input: { minHeight: 132 },
  clear: { alignSelf: 'flex-start' },
}))
