import type { ReactNode } from 'react'
import { Banner } from './Banner'
import { Button, type ButtonProps } from './Button'
import type { Form } from './useForm'

type Props = ButtonProps & { form: Pick<Form<unknown>, 'busy' | 'failure' | 'submit'> }

/** A form's button, under the reason why its last press failed. */
export function SubmitButton({ form, ...button }: Props): ReactNode {
  return (
    <>
      {form.failure ? <Banner tint="danger" message={form.failure} /> : null}
      <Button {...button} busy={form.busy} onPress={form.submit} />
    </>
  )
}
