import type { Choice } from '../ChoiceList'
import { useDialogs } from './useDialogs'
import { useToast } from './useToast'

export type MenuItem = Omit<Choice<unknown>, 'value'> & { run(): unknown }

type ShowMenu = (title: string, items: readonly (MenuItem | false)[]) => void

/** A sheet of actions. The chosen one runs once the sheet has left, and says so if it fails. */
export function useMenu(): ShowMenu {
  const dialogs = useDialogs()
  const toast = useToast()
  return (title, items) => {
    const choices = items
      .filter((item) => !!item)
      .map(({ run, ...look }) => ({ ...look, value: run }))
    dialogs
      .choose({ title, choices })
      .then((run) => run?.())
      .catch(toast.error)
  }
}
