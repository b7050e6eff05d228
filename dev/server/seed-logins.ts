import { EntitlementsService } from '@hearleaf/backend/src/features/entitlements/entitlements.service'
import { UsersService } from '@hearleaf/backend/src/features/users/users.service'
import { ignoreRefusal } from '@hearleaf/backend/src/http/refusal'
import { planSchema } from '@hearleaf/contracts'
import type { INestApplication } from '@nestjs/common'
import { addMonths } from 'date-fns/addMonths'
import logins from '../logins.json'
import { seedSamples } from './seed-samples'

/** Makes the test logins with their sample notes, and renews a plan that has run out. */
export async function seedLogins(app: INestApplication): Promise<void> {
  const users = app.get(UsersService)
  const entitlements = app.get(EntitlementsService)
  for (const { email, password, plan } of logins) {
    const refill = (userId: string): Promise<void> =>
      entitlements.startPeriod(userId, planSchema.parse(plan), addMonths(new Date(), 1))

    const created = await users
      .create({ email, password, username: plan, nativeLang: 'en', uiLang: 'en' })
      .catch(ignoreRefusal)
    if (created) {
      await seedSamples(app, created.id)
      await refill(created.id)
    } else if (plan !== 'free') {
      const known = await users.findBy('email', email)
      if (known && (await entitlements.get(known.id)).plan === 'free') await refill(known.id)
    }
  }
}
