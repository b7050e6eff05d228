import type { Lang, Rendering } from '@hearleaf/contracts'
import type { $Type, HasDefault, NotNull } from 'drizzle-orm'
import {
  type PgTextBuilderInitial,
  type PgTimestampBuilderInitial,
  text,
  timestamp,
} from 'drizzle-orm/pg-core'

type TextOf<Value> = $Type<PgTextBuilderInitial<'', [string, ...string[]]>, Value>

export const langColumn = (): NotNull<TextOf<Lang>> => text().$type<Lang>().notNull()

/** To the millisecond, so that it comes back from a client as it is stored. */
export const momentColumn = (): HasDefault<NotNull<PgTimestampBuilderInitial<''>>> =>
  timestamp({ withTimezone: true, precision: 3 }).notNull().defaultNow()

export const renderingColumns = {
  translated: text(),
  quality: text().$type<Rendering['quality']>(),
  problem: text().$type<Rendering['problem']>(),
}
