import { type Lang, ownNameOf } from '@hearleaf/contracts'
import { type ReactNode, useState } from 'react'
import { Select } from '@/components/Select'
import { type LanguageOptions, LanguageSheet } from './LanguageSheet'

type Props = LanguageOptions & {
  label: string
  hint?: string
  value: Lang
  onChange(lang: Lang): void
}

export function LanguageField({ label, hint, value, onChange, ...options }: Props): ReactNode {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Select label={label} hint={hint} text={ownNameOf(value)} onPress={() => setOpen(true)} />
      {open && (
        <LanguageSheet
          {...options}
          title={label}
          value={value}
          onChoose={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}
