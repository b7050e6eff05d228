import type { Subscribe } from './subscribe'

export type Attention = { foreground: boolean; keyboard: boolean }

export type System = {
  /** The user's languages as BCP 47 tags, preferred first. */
  languages(): string[]
  timeZone(): string
  randomBytes(length: number): Uint8Array
  vibrate(kind: 'tap' | 'success' | 'warning'): void
  hideSplash(): void
  keepScreenOn(isOn: boolean): void
  attention(): Attention
  onAttentionChange: Subscribe<Attention>
}

export type PickedFile = {
  name: string
  /** Null where the file's provider does not say. */
  bytes: number | null
  /** Copies it into the app's own folder. */
  copyTo(path: string): Promise<void>
}

/** The ways in and out of the app. Cancelling a system sheet is not an error. */
export type Exchange = {
  copyText(text: string): Promise<void>
  shareText(text: string, title: string): Promise<void>
  shareFile(file: { path: string; name: string; mimeType: string }): Promise<void>
  pickRecording(): Promise<PickedFile | null>
  /** Shows a sign-in page, and gives the link that it returned to the app with. */
  openSignInPage(url: string): Promise<string | null>
}

export type CrashReporter = {
  report(error: unknown): void
}
