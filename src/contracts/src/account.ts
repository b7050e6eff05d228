import * as z from 'zod'
import { idSchema, normalizing, timestampSchema } from './fields'
import { langSchema } from './languages'
import { typedCodeSchema } from './notes/code'

export const PASSWORD_LENGTH = { min: 8, max: 200 } as const
export const USERNAME_LENGTH = { min: 2, max: 40 } as const

export const emailSchema = z
  .string()
  .overwrite(normalizing('NFKC'))
  .trim()
  .toLowerCase()
  .max(254, 'email_invalid')
  .regex(/^[^\s@\p{C}]+@[^\s@\p{C}]+\.[^\s@.\p{C}]+$/u, 'email_invalid')

export const usernameSchema = z
  .string()
  .overwrite(normalizing('NFKC'))
  .trim()
  .toLowerCase()
  .overwrite((name) => name.replace(/^@/, ''))
  .min(USERNAME_LENGTH.min, 'username_length')
  .max(USERNAME_LENGTH.max, 'username_length')
  .regex(/^[\p{L}\p{M}\p{N}._-]*$/u, 'username_invalid')

/** A password as typed to prove who someone is. Keyboards differ in how they compose accents. */
export const passwordSchema = z
  .string()
  .overwrite(normalizing('NFKC'))
  .min(1, 'required')
  .max(PASSWORD_LENGTH.max, 'password_length')

export const newPasswordSchema = passwordSchema.min(PASSWORD_LENGTH.min, 'password_length')

export const preferencesSchema = z.object({
  nativeLang: langSchema,
  uiLang: langSchema,
  voicePref: z.enum(['standard', 'premium', 'myvoice']),
  textScale: z.number().min(1).max(2),
  highContrast: z.boolean(),
  autoRead: z.boolean(),
})
export type Preferences = z.infer<typeof preferencesSchema>

export const preferenceChangesSchema = preferencesSchema.partial()

export const userSchema = preferencesSchema.extend({
  id: idSchema,
  email: z.string(),
  username: z.string(),
  /** False for an account that only ever signed in through a provider. */
  hasPassword: z.boolean(),
  createdAt: timestampSchema,
})
export type User = z.infer<typeof userSchema>

export const signInSchema = z.object({ email: emailSchema, password: passwordSchema })
export type SignIn = z.infer<typeof signInSchema>

export const signUpSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  username: usernameSchema,
  nativeLang: langSchema,
  uiLang: langSchema,
})
export type SignUp = z.infer<typeof signUpSchema>

export const signedInSchema = z.object({ token: z.string(), user: userSchema })
export type SignedIn = z.infer<typeof signedInSchema>

/** `GET /auth/options`: the ways in that this server has, besides a password. */
export const signInOptionsSchema = z.object({
  passwordReset: z.boolean(),
  providers: z.array(z.string()),
})
export type SignInOptions = z.infer<typeof signInOptionsSchema>

export const passwordChangeSchema = z.object({
  password: passwordSchema,
  newPassword: newPasswordSchema,
})
export type PasswordChange = z.infer<typeof passwordChangeSchema>

export const RESET_CODE = { length: 8, minutes: 30 } as const

export const resetRequestSchema = z.object({ email: emailSchema })

export const passwordResetSchema = z.object({
  email: emailSchema,
  code: typedCodeSchema.min(1, 'required'),
  newPassword: newPasswordSchema,
})
export type PasswordReset = z.infer<typeof passwordResetSchema>

/** `challenge` is PKCE's S256. With `isProof`, the provider must ask who the user is afresh. */
export const providerStartSchema = z.object({
  provider: z.string().max(100),
  challenge: z.base64url().length(43),
  isProof: z.boolean().default(false),
})
export type ProviderStart = z.infer<typeof providerStartSchema>

export const providerPageSchema = z.object({ url: z.string() })
export type ProviderPage = z.infer<typeof providerPageSchema>

/** The one-time code that the server's link brought back, and the secret behind the challenge. */
const providerGrantSchema = z.object({
  code: z.base64url().max(100),
  verifier: z.string().min(43).max(128),
})
export type ProviderGrant = z.infer<typeof providerGrantSchema>

/** The languages are for an account that this sign-in creates. */
export const providerSignInSchema = providerGrantSchema.extend({
  nativeLang: langSchema,
  uiLang: langSchema,
})
export type ProviderSignIn = z.infer<typeof providerSignInSchema>

export const providerSignedInSchema = signedInSchema.extend({ isNew: z.boolean() })
export type ProviderSignedIn = z.infer<typeof providerSignedInSchema>

/** `DELETE /me` asks again who the user is. */
export const identityProofSchema = z.union(
  [z.object({ password: passwordSchema }), providerGrantSchema],
  'give the password, or the code and verifier of a fresh sign-in at the provider'
)
export type IdentityProof = z.infer<typeof identityProofSchema>

/** `GET /deleted-accounts/:id`. An account that the server merely does not know is not deleted. */
export const deletionStatusSchema = z.object({ isDeleted: z.boolean() })
export type DeletionStatus = z.infer<typeof deletionStatusSchema>

export const ACCOUNT_ERRORS = {
  wrong_credentials: [401, 'The email or the password is wrong.'],
  email_taken: [409, 'An account with this email exists already.'],
  username_taken: [409, 'This username is taken.'],
  // Not 401, which makes a client drop its token.
  wrong_password: [403, 'The password is wrong.'],
  reset_code_wrong: [403, 'The code is wrong, or has expired.'],
  provider_failed: [403, 'The sign-in at the provider did not succeed.'],
  provider_email_unverified: [403, 'The provider gave no verified email address.'],
  provider_other_account: [403, 'That sign-in belongs to another account.'],
} as const
