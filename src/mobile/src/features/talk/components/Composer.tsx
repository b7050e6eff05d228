import type { Lang } from '@hearleaf/contracts'
import SendHorizontal from 'lucide-react-native/icons/send-horizontal'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Field, type FieldProps } from '@/components/Field'
import { IconButton } from '@/components/IconButton'
import { Inline, Stack } from '@/components/Layout'
import { useTheme } from '@/theme/theme'
import { useWords } from '../hooks/useWords'

/** About what fits a line of the box. */
const LINE_LENGTH = 30
const MOST_LINES = 4

type Props = Pick<FieldProps, 'label' | 'readOnly' | 'onFocus'> & {
  lang: Lang
  value: string
  isListening?: boolean
  onChangeText(text: string): void
  onSend(words: string): void
  /** Takes the place of Send while the box is empty. */
  talkButton?: ReactNode
}

export function Composer({ onSend, talkButton, isListening, ...field }: Props): ReactNode {
  const { t } = useTranslation()
  const { value, onChangeText } = field
  const { words, error } = useWords(value)
  const invitation = useTheme().isCramped ? t('messages.composer') : field.label
  const isLong = value.length > LINE_LENGTH || value.includes('\n')

  function send(): void {
    if (!words) return
    onChangeText('')
    onSend(words)
  }

  return (
    <Inline align="flex-start">
      <Stack fill>
        <Field
          {...field}
          compact
          multiline
          placeholder={isListening ? t('talk.listening') : invitation}
          numberOfLines={isLong ? MOST_LINES : 1}
          error={error}
        />
      </Stack>
      {talkButton && !value ? (
        talkButton
      ) : (
        <IconButton
          kind="primary"
          icon={SendHorizontal}
          directional
          label={t('talk.send')}
          disabled={!words}
          onPress={send}
        />
      )}
    </Inline>
  )
}
