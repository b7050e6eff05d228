import { androidpublisher, type androidpublisher_v3, auth } from '@googleapis/androidpublisher'
import { APP_ID, PRODUCTS } from '@hearleaf/contracts'
import * as z from 'zod'
import { Failure } from '@/config/failure'
import { ignoreRefusal, Refusal } from '@/http/refusal'
import { packPayment, planPayment } from './google-payments'
import type { Payment, Store } from './store'

type Options = {
  api: Pick<androidpublisher_v3.Options, 'auth' | 'rootUrl'>
  /** Pub/Sub signs each push as this service account, for this audience. */
  push: { account: string; audience: string; verifier: InstanceType<typeof auth.OAuth2> }
}

const TIMEOUT_MS = 15_000
const UNKNOWN_TOKEN = [400, 404]
const LONG_EXPIRED = 410

const pushSchema = z.object({ message: z.object({ data: z.string() }) })
const namingToken = z.object({ purchaseToken: z.string() })
const notificationSchema = z.object({
  subscriptionNotification: namingToken.optional(),
  oneTimeProductNotification: namingToken.optional(),
  voidedPurchaseNotification: namingToken.extend({ productType: z.number() }).optional(),
})
const VOIDED_SUBSCRIPTION = 1

type Subject = { kind: 'plan' | 'pack'; token: string }

function subjectOf(body: unknown): Subject | null {
  const json = Buffer.from(pushSchema.parse(body).message.data, 'base64').toString()
  const {
    subscriptionNotification: plan,
    oneTimeProductNotification: pack,
    voidedPurchaseNotification: voided,
  } = notificationSchema.parse(JSON.parse(json))
  const token = (plan ?? pack ?? voided)?.purchaseToken
  const isPlan = plan || voided?.productType === VOIDED_SUBSCRIPTION
  return token ? { kind: isPlan ? 'plan' : 'pack', token } : null
}

/** The library's errors quote the address, which holds the purchase token. */
function explain({ status, code }: { status?: number; code?: string }): never {
  if (status && UNKNOWN_TOKEN.includes(status)) throw new Refusal('receipt_invalid')
  if (status === LONG_EXPIRED) throw new Refusal('receipt_expired')
  throw new Failure(`Google Play could not be asked (${status ?? code})`)
}

export function createGooglePlay({ api, push }: Options): Store {
  const { purchases } = androidpublisher({ version: 'v3', timeout: TIMEOUT_MS, ...api })

  async function lookUp({ kind, token }: Subject): Promise<Payment> {
    const query = { packageName: APP_ID, token }
    const askedAt = new Date()
    if (kind === 'plan') {
      const { data } = await purchases.subscriptionsv2.get(query).catch(explain)
      return planPayment(data, token, askedAt)
    }
    const { data } = await purchases.productsv2.getproductpurchasev2(query).catch(explain)
    return packPayment(data, token, askedAt)
  }

  async function requireSender(idToken = ''): Promise<void> {
    const { account, audience, verifier } = push
    const ticket = await verifier.verifyIdToken({ idToken, audience }).catch(() => null)
    const sender = ticket?.getPayload()
    if (!sender?.email_verified || sender.email !== account) throw new Refusal('receipt_invalid')
  }

  return {
    readReceipt: ({ productId, proof }) => lookUp({ kind: PRODUCTS[productId].kind, token: proof }),

    /** A notification only names a purchase, so its state is fetched afresh. */
    async readNotification({ body, bearerToken }) {
      await requireSender(bearerToken)
      const subject = subjectOf(body)
      // Pub/Sub sends a refused push again for days.
      return subject && lookUp(subject).catch(ignoreRefusal)
    },
  }
}

export function connectGooglePlay(keyFile: string, push: Omit<Options['push'], 'verifier'>): Store {
  const scopes = 'https://www.googleapis.com/auth/androidpublisher'
  return createGooglePlay({
    api: { auth: new auth.GoogleAuth({ keyFile, scopes }) },
    push: { ...push, verifier: new auth.OAuth2() },
  })
}
