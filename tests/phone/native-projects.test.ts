import { existsSync, readdirSync, readFileSync } from 'node:fs'
import { UI_LANGUAGES } from '@hearleaf/contracts'
import { XMLParser, XMLValidator } from 'fast-xml-parser'
import plist from 'plist'
import { expect, test } from 'vitest'
import xcode from 'xcode'

const IOS = 'src/mobile/ios'
const ANDROID = 'src/mobile/android/app/src/main'

const read = (path) => readFileSync(path, 'utf8')
const filesUnder = (folder, pattern) =>
  readdirSync(folder, { recursive: true }).filter((file) => pattern.test(file))
const unquote = (text) => text.replaceAll('"', '')

test('the Xcode project builds exactly the sources and resources on disk', () => {
  const project = xcode.project(`${IOS}/Hearleaf.xcodeproj/project.pbxproj`).parseSync()
  const { PBXBuildFile, PBXFileReference, PBXVariantGroup } = project.hash.project.objects
  const built = [project.pbxSourcesBuildPhaseObj(), project.pbxResourcesBuildPhaseObj()]
    .flatMap((phase) => phase.files)
    .map((file) => PBXBuildFile[file.value].fileRef)
    .flatMap((id) => PBXVariantGroup[id]?.children.map((child) => child.value) ?? id)
    .map((id) => unquote(PBXFileReference[id].path))

  const onDisk = filesUnder(
    `${IOS}/Hearleaf`,
    /\.(swift|mm|strings|storyboard|xcassets|xcprivacy)$/
  )
  expect(built.sort()).toEqual(onDisk.map((file) => `Hearleaf/${file}`).sort())
})

test('iOS declares each interface language, with its own microphone prompt', () => {
  const info = plist.parse(read(`${IOS}/Hearleaf/Info.plist`))
  const prompts = UI_LANGUAGES.map((lang) =>
    read(`${IOS}/Hearleaf/${lang}.lproj/InfoPlist.strings`)
  )

  expect(info.CFBundleLocalizations).toEqual(UI_LANGUAGES)
  expect(new Set(prompts).size).toBe(UI_LANGUAGES.length)
  for (const prompt of prompts)
    expect(prompt).toMatch(/^"NSMicrophoneUsageDescription" = "[^"]+";\n$/)
})

test('an iOS release records in the background, makes no exception for HTTP and tracks nobody', () => {
  const info = plist.parse(read(`${IOS}/Hearleaf/Info.plist`))
  const privacy = plist.parse(read(`${IOS}/Hearleaf/PrivacyInfo.xcprivacy`))

  expect(info.UIBackgroundModes).toEqual(['audio'])
  expect(info).not.toHaveProperty('NSAppTransportSecurity')
  expect(privacy.NSPrivacyTracking).toBe(false)
})

test('Android declares each interface language, with its own strings', () => {
  const parser = new XMLParser({ ignoreAttributes: false })
  const { locale } = parser.parse(read(`${ANDROID}/res/xml/locales_config.xml`))['locale-config']
  const folders = { en: 'values', 'zh-Hans': 'values-b+zh+Hans' }
  const hasStrings = (lang) =>
    existsSync(`${ANDROID}/res/${folders[lang] ?? `values-${lang}`}/strings.xml`)

  expect(locale.map((entry) => entry['@_android:name'])).toEqual(UI_LANGUAGES)
  expect(UI_LANGUAGES.filter(hasStrings)).toEqual(UI_LANGUAGES)
})

test('each Android service has its class, and the permission that its type needs', () => {
  const parser = new XMLParser({ ignoreAttributes: false })
  const { manifest } = parser.parse(read(`${ANDROID}/AndroidManifest.xml`))
  const permissions = manifest['uses-permission'].map((entry) => entry['@_android:name'])
  const source = read(`${ANDROID}/java/app/hearleaf/audio/KeepAliveService.kt`)

  expect(manifest.application.service).toHaveLength(2)
  for (const service of manifest.application.service) {
    const type = service['@_android:foregroundServiceType'].replace(/[A-Z]/g, '_$&').toUpperCase()
    expect(permissions).toContain(`android.permission.FOREGROUND_SERVICE_${type}`)
    expect(source).toContain(service['@_android:name'].replace('.audio.', 'class '))
  }
})

test.each([ANDROID, `${IOS}/Hearleaf`])('the XML under %s is well formed', (folder) => {
  const files = filesUnder(folder, /\.(xml|plist|storyboard|xcprivacy)$/)

  expect(files).not.toHaveLength(0)
  for (const file of files)
    expect(XMLValidator.validate(read(`${folder}/${file}`)), file).toBe(true)
})
