import 'reflect-metadata'
import { randomUUID } from 'node:crypto'
import { createAppStore } from '@hearleaf/backend/src/stores/app-store'
import { APP_ID } from '@hearleaf/contracts'
import { BasicConstraintsExtension, Extension, X509CertificateGenerator } from '@peculiar/x509'
import { SignJWT } from 'jose'

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' }
const APP_APPLE_ID = 1234

/** Apple's library looks for these marks on the intermediate and the signing certificate. */
const mark = (oid) => new Extension(`1.2.840.113635.100.6.${oid}`, false, new Uint8Array([5, 0]))

export const inDays = (days) => Date.now() + days * 24 * 60 * 60 * 1000

async function certify(name, extensions, issuer) {
  const keys = await crypto.subtle.generateKey(ALGORITHM, false, ['sign', 'verify'])
  const certificate = await X509CertificateGenerator.create({
    subject: `CN=${name}`,
    issuer: issuer?.certificate.subject ?? `CN=${name}`,
    notBefore: new Date(inDays(-100)),
    notAfter: new Date(inDays(100)),
    signingAlgorithm: ALGORITHM,
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    extensions,
  })
  return { keys, certificate }
}

/** Signs as the App Store does, with a chain of its own. `store` is the real adapter, trusting it. */
export async function ownAppStore() {
  const authority = new BasicConstraintsExtension(true)
  const root = await certify('Root', [authority])
  const intermediate = await certify('Intermediate', [authority, mark('2.1')], root)
  const signer = await certify('Signer', [mark('11.1')], intermediate)
  const x5c = [signer, intermediate, root].map(({ certificate }) => certificate.toString('base64'))
  const rootCertificate = Buffer.from(root.certificate.rawData)
  const app = { bundleId: APP_ID, environment: 'Production' }
  let signedDate = Date.now()

  const sign = (payload) =>
    new SignJWT({ ...app, signedDate: (signedDate += 1), ...payload })
      .setProtectedHeader({ alg: 'ES256', x5c })
      .sign(signer.keys.privateKey)

  return {
    rootCertificate,
    store: createAppStore({
      rootCertificates: [rootCertificate],
      appAppleId: APP_APPLE_ID,
      checksRevocation: false,
    }),
    receipt: async (transaction) => ({
      store: 'apple',
      productId: transaction.productId,
      proof: await sign(transaction),
    }),
    async notification(notificationType, transaction, renewalInfo) {
      const data = {
        ...app,
        appAppleId: APP_APPLE_ID,
        signedTransactionInfo: transaction && (await sign(transaction)),
        signedRenewalInfo: renewalInfo && (await sign(renewalInfo)),
      }
      return { signedPayload: await sign({ notificationType, data }) }
    },
  }
}

export function transactionOf({ user }, productId, fields = {}) {
  const transactionId = randomUUID()
  return {
    transactionId,
    originalTransactionId: transactionId,
    productId,
    appAccountToken: user.id,
    purchaseDate: inDays(-1),
    expiresDate: productId.startsWith('plan.') ? inDays(29) : undefined,
    ...fields,
  }
}
