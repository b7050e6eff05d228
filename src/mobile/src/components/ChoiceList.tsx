import type { Lang } from '@hearleaf/contracts'
import type { LucideIcon } from 'lucide-react-native'
import Check from 'lucide-react-native/icons/check'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { Icon } from './Icon'
import { Row, type RowProps } from './Row'

type Look = Pick<RowProps, 'detail' | 'detailTone' | 'disabled'> & {
  label: string
  lang?: Lang
  icon?: LucideIcon
  badge?: ReactNode
  destructive?: boolean
}

export type Choice<Value> = Look & { value: Value }

type Props<Value> = {
  label: string
  choices: readonly Choice<Value>[]
  /** With a value (null for none yet) the rows are radio buttons. Without, they are actions. */
  value?: Value | null
  onChoose(value: Value): void
}

export function ChoiceList<Value>({ label, choices, value, onChoose }: Props<Value>): ReactNode {
  const isMenu = value === undefined
  return (
    <View role={isMenu ? 'group' : 'radiogroup'} aria-label={label}>
      {choices.map(({ value: own, ...look }, index) => (
        <ChoiceRow
          key={index}
          {...look}
          chosen={isMenu ? undefined : own === value}
          divided={index < choices.length - 1}
          onPress={() => onChoose(own)}
        />
      ))}
    </View>
  )
}

type ChoiceRowProps = Look & { chosen?: boolean; divided?: boolean; onPress(): void }

export function ChoiceRow({
  label,
  lang,
  icon,
  badge,
  destructive,
  chosen,
  ...row
}: ChoiceRowProps): ReactNode {
  const ordinaryTone = chosen ? 'accent' : 'body'
  const tone = destructive ? 'danger' : ordinaryTone
  return (
    <Row
      {...row}
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      title={label}
      titleLang={lang}
      tone={tone}
      bold={chosen}
      leading={icon && <Icon icon={icon} tone={tone} />}
      trailing={
        <>
          {badge}
          {chosen && <Icon icon={Check} tone="accent" />}
        </>
      }
    />
  )
}
