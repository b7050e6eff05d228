import which from 'which'

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome']

export function findChromium(): string {
  const found =
    process.env.CHROMIUM_PATH ||
    PROGRAMS.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!found) throw new Error('Install Chromium, or name its program in CHROMIUM_PATH.')
  return found
}
