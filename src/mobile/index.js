import { createElement } from 'react'
import { AppRegistry } from 'react-native'
import { name } from './app.json'
import { App } from './src/App'
import { readBuildSettings } from './src/device/build-settings'
import { createDeviceServices } from './src/device/services'

const services = createDeviceServices(readBuildSettings())

AppRegistry.registerComponent(name, () => () => createElement(App, { services }))
