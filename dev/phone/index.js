import { createElement } from 'react'
import { AppRegistry, NativeModules } from 'react-native'
import { App } from '@/App'
import { readBuildSettings } from '@/device/build-settings'
import { createDeviceServices } from '@/device/services'
import { name } from '../../src/mobile/app.json'

const API_PORT = 3000

/** The dev server runs on the computer that this bundle came from. */
function findDevServer() {
  const { hostname } = new URL(NativeModules.SourceCode.getConstants().scriptURL)
  return `http://${hostname}:${API_PORT}`
}

const serverUrl = readBuildSettings().serverUrl || findDevServer()
const services = createDeviceServices({ serverUrl, sentryDsn: '' })

AppRegistry.registerComponent(name, () => () => createElement(App, { services }))
