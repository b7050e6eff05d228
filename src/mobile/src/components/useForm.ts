import { type FormikErrors, type FormikValues, useFormik } from 'formik'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { TextInput } from 'react-native'
import type * as z from 'zod'
import { ApiError, type FailureCode } from '@/api/api-error'
import { errorMessage, issueMessage } from '@/i18n/messages'
import type { FieldProps } from './Field'
import { useAnnounce } from './useAnnounce'

type Name<Values> = keyof Values & string

type Options<Values, Parsed> = {
  schema: z.ZodType<Parsed>
  /** In the order of the fields on the screen, which the return key follows. */
  initialValues: Values
  /** Refusals that belong beside a field. Any other failure becomes `failure`. */
  fieldOfError?: Partial<Record<FailureCode, Name<Values>>>
  onSubmit(parsed: Parsed): Promise<unknown> | void
}

export type Form<Values> = {
  values: Values
  dirty: boolean
  busy: boolean
  /** Why the last submission failed, as a sentence. */
  failure?: string
  /** The props that tie a `Field` to one of the values. */
  field(name: Name<Values>): Partial<FieldProps>
  set<Key extends Name<Values>>(name: Key, value: Values[Key]): void
  /** Starts afresh, without errors. */
  reset(values?: Values): void
  submit(): void
}

/** Formik, checked by the schema that the server uses, with its issues and refusals translated. */
export function useForm<Values extends FormikValues, Parsed>({
  schema,
  initialValues,
  fieldOfError,
  onSubmit,
}: Options<Values, Parsed>): Form<Values> {
  const { t } = useTranslation()
  const announce = useAnnounce()
  const [inputs] = useState(() => new Map<string, TextInput | null>())
  const names = Object.keys(initialValues)

  function findErrors(values: Values): Record<string, string> {
    const errors: Record<string, string> = {}
    for (const issue of schema.safeParse(values).error?.issues ?? []) {
      errors[String(issue.path[0])] ??= issueMessage(t, issue)
    }
    return errors
  }

  function pointOut(message: string, name?: string): void {
    if (name) inputs.get(name)?.focus()
    announce(message, 'warning')
  }

  const formik = useFormik<Values>({
    initialValues,
    validateOnBlur: false,
    validate: (values) => findErrors(values) as FormikErrors<Values>,
    onSubmit: async (values, { setFieldError, setStatus }) => {
      try {
        await onSubmit(schema.parse(values))
      } catch (error) {
        const message = errorMessage(t, error)
        const name = error instanceof ApiError ? fieldOfError?.[error.code] : undefined
        if (name) setFieldError(name, message)
        else setStatus(message)
        pointOut(message, name)
      }
    },
  })

  function submit(): void {
    if (formik.isSubmitting) return
    const errors = findErrors(formik.values)
    const firstWrong = names.find((name) => errors[name])
    if (firstWrong) pointOut(errors[firstWrong] ?? '', firstWrong)
    formik.setStatus(undefined)
    void formik.submitForm()
  }

  function moveOn(from: string): void {
    const later = names.slice(names.indexOf(from) + 1)
    const next = later.map((name) => inputs.get(name)).find(Boolean)
    if (next) next.focus()
    else submit()
  }

  return {
    values: formik.values,
    dirty: formik.dirty,
    busy: formik.isSubmitting,
    failure: formik.status,
    field: (name) => ({
      ref: (input) => void inputs.set(name, input),
      value: formik.values[name],
      error: formik.submitCount > 0 ? formik.getFieldMeta(name).error : undefined,
      enterKeyHint: name === names.at(-1) ? 'done' : 'next',
      onChangeText: (text) => void formik.setFieldValue(name, text),
      onSubmitEditing: () => moveOn(name),
    }),
    set: (name, value) => void formik.setFieldValue(name, value),
    reset: (values) => formik.resetForm({ values }),
    submit,
  }
}
