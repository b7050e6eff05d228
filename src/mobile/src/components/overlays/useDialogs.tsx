import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { type Choice, ChoiceList } from '../ChoiceList'
import { type Confirmation, ConfirmDialog, discardQuestion } from './ConfirmDialog'
import { Dialog } from './Dialog'
import { useOverlays } from './overlays'
import { type Prompt, PromptDialog } from './PromptDialog'
import { Sheet } from './Sheet'

type Menu<Value> = { title: string; choices: readonly Choice<Value>[]; value?: Value | null }

/** Cancelling gives false or null. */
export type Dialogs = {
  alert(words: { title: string; message?: string }): Promise<void>
  confirm(confirmation: Confirmation): Promise<boolean>
  confirmDiscard(): Promise<boolean>
  prompt(prompt: Prompt): Promise<string | null>
  choose<Value>(menu: Menu<Value>): Promise<Value | null>
}

export function useDialogs(): Dialogs {
  const { t } = useTranslation()
  const overlays = useOverlays()
  return useMemo(() => {
    const confirm: Dialogs['confirm'] = (confirmation) =>
      overlays.ask<boolean>(false, (answer) => (
        <ConfirmDialog {...confirmation} onAnswer={answer} />
      ))
    return {
      confirm,
      confirmDiscard: () => confirm(discardQuestion(t)),
      alert: (words) =>
        overlays.ask<void>(undefined, (close) => (
          <Dialog
            {...words}
            onClose={close}
            actions={[{ label: t('common.ok'), onPress: () => close() }]}
          />
        )),
      prompt: (prompt) =>
        overlays.ask<string | null>(null, (answer) => (
          <PromptDialog {...prompt} onAnswer={answer} />
        )),
      choose: <Value,>({ title, ...list }: Menu<Value>) =>
        overlays.ask<Value | null>(null, (answer) => (
          <Sheet title={title} onClose={() => answer(null)}>
            <ChoiceList {...list} label={title} onChoose={answer} />
          </Sheet>
        )),
    }
  }, [overlays, t])
}
