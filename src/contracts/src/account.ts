import * as z from 'zod'
import { idSchema, timestampSchema } from './fields'
import { langSchema } from './languages'

export const PASSWORD_LENGTH = { min: 8, max: 200 } as const
export const USERNAME_LENGTH = { min: 2, max: 40 } as const

export const emailSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .max(254, 'email_invalid')
  .regex(/^[^\s@\p{C}]+@[^\s@\p{C}]+\.[^\s@.\p{C}]+$/u, 'email_invalid')

export const usernameSchema = z
  .string()
  .normalize('NFKC')
  .trim()
  .toLowerCase()
  .overwrite((name) => name.replace(/^@/, ''))
  .min(USERNAME_LENGTH.min, 'username_length')
  .max(USERNAME_LENGTH.max, 'username_length')
  .regex(/^[\p{L}\p{M}\p{N}._-]*$/u, 'username_invalid')

/** A password as typed to prove who someone is. Keyboards differ in how they compose accents. */
export const passwordSchema = z
  .string()
  .normalize('NFKC')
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

export const ACCOUNT_ERRORS = {
  wrong_credentials: [401, 'The email or the password is wrong.'],
  email_taken: [409, 'An account with this email exists already.'],
  username_taken: [409, 'This username is taken.'],
} as const
