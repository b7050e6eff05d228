import { EntitlementsService } from '@hearleaf/backend/src/features/entitlements/entitlements.service'
import { UsersService } from '@hearleaf/backend/src/features/users/users.service'
import { Refusal } from '@hearleaf/backend/src/http/refusal'
import { planSchema } from '@hearleaf/contracts'
import type { INestApplication } from '@nestjs/common'
import { addMonths } from 'date-fns/addMonths'
import logins from '../logins.json'

function ignoreRefusal(error: unknown): null {
  if (error instanceof Refusal) return null
  throw error
}

/** Makes the test logins, and renews a plan that has run out since the last start. */
export async function seedLogins(app: INestApplication): Promise<void> {
  const users = app.get(UsersService)
  const entitlements = app.get(EntitlementsService)
  for (const { email, password, plan } of logins) {
    const user =
      (await users.getByCredentials({ email, password }).catch(ignoreRefusal)) ??
      (await users
        .create({ email, password, username: plan, nativeLang: 'en', uiLang: 'en' })
        .catch(ignoreRefusal))
    if (user && plan !== 'free' && (await entitlements.get(user.id)).plan === 'free') {
      await entitlements.startPeriod(user.id, planSchema.parse(plan), addMonths(new Date(), 1))
    }
  }
}
