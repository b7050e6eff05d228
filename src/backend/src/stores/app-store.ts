import {
  AutoRenewStatus,
  Environment,
  type JWSRenewalInfoDecodedPayload as RenewalInfo,
  type JWSTransactionDecodedPayload as Transaction,
  SignedDataVerifier,
  VerificationStatus,
} from '@apple/app-store-server-library'
import { APP_ID, isProductId, PRODUCTS } from '@hearleaf/contracts'
import * as z from 'zod'
import { Refusal } from '@/http/refusal'
import type { Payment, Store } from './store'

type Options = { rootCertificates: Buffer[]; appAppleId: number; checksRevocation: boolean }

const notificationSchema = z.object({ signedPayload: z.string() })

/** A phone can hold a receipt back for any time, so every notification outranks it. */
const BEFORE_ANY_NOTIFICATION = new Date(0)

function periodOf(expiresDate: number, info: RenewalInfo): Pick<Payment, 'endsAt' | 'renewal'> {
  const { gracePeriodExpiresDate: graceEnd = 0, autoRenewStatus } = info
  if (graceEnd > expiresDate) return { endsAt: new Date(graceEnd), renewal: 'overdue' }
  const renewal = autoRenewStatus === AutoRenewStatus.OFF ? 'ends' : 'renews'
  return { endsAt: new Date(expiresDate), renewal }
}

function toPayment(transaction: Transaction, info: RenewalInfo, reportedAt: Date): Payment | null {
  const { transactionId: id, productId, purchaseDate, expiresDate = 0, quantity = 1 } = transaction
  if (!id || !purchaseDate || !isProductId(productId)) return null
  const payment = {
    id,
    productId,
    buyerId: transaction.appAccountToken,
    isTest: transaction.environment !== Environment.PRODUCTION,
    units: transaction.revocationDate || transaction.isUpgraded ? 0 : quantity,
    paidAt: new Date(purchaseDate),
    reportedAt,
  }
  if (PRODUCTS[productId].kind === 'pack') return payment
  const subscriptionId = transaction.originalTransactionId
  return { ...payment, subscriptionId, ...periodOf(expiresDate, info) }
}

export function createAppStore({ rootCertificates, appAppleId, checksRevocation }: Options): Store {
  // App Review buys in the sandbox. The library's other environments check no signature.
  const verifiers = [Environment.PRODUCTION, Environment.SANDBOX].map(
    (environment) =>
      new SignedDataVerifier(rootCertificates, checksRevocation, environment, APP_ID, appAppleId)
  )

  function verify<Decoded>(
    decode: (verifier: SignedDataVerifier) => Promise<Decoded>
  ): Promise<Decoded> {
    return Promise.any(verifiers.map(decode)).catch(({ errors }: AggregateError) => {
      const isAppleAway = errors.some(
        ({ status }) => status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE
      )
      throw new Refusal(isAppleAway ? 'unavailable' : 'receipt_invalid')
    })
  }

  const readTransaction = (signed: string): Promise<Transaction> =>
    verify((verifier) => verifier.verifyAndDecodeTransaction(signed))

  return {
    async readReceipt({ proof }) {
      const payment = toPayment(await readTransaction(proof), {}, BEFORE_ANY_NOTIFICATION)
      if (!payment) throw new Refusal('receipt_invalid')
      return payment
    },

    async readNotification({ body }) {
      const { data, signedDate = Date.now() } = await verify(async (verifier) =>
        verifier.verifyAndDecodeNotification(notificationSchema.parse(body).signedPayload)
      )
      const { signedTransactionInfo, signedRenewalInfo } = data ?? {}
      if (!signedTransactionInfo) return null
      const info = signedRenewalInfo
        ? await verify((verifier) => verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo))
        : {}
      return toPayment(await readTransaction(signedTransactionInfo), info, new Date(signedDate))
    },
  }
}
