import { createRoot } from 'react-dom/client'
import { App } from '@/App'
import { createCore } from '@/core/core'
import { Controls } from './controls/controls'
import { Panel } from './controls/Panel'
import { createBrowserServices } from './services/services'
import { connectDisk } from './storage/disk'

const query = new URLSearchParams(location.search)
const phoneName = String(Number(query.get('phone')) || 1)
const controls = new Controls(phoneName)
Object.assign(window, { controls })

const screen = createRoot(document.getElementById('screen')!)
createRoot(document.getElementById('controls')!).render(<Panel controls={controls} />)

const disk = connectDisk()
const waiting = setTimeout(
  () => screen.render(<p>Starting. If this phone is open in another tab, close that one.</p>),
  3000
)
await disk.mount(phoneName)
clearTimeout(waiting)

const services = createBrowserServices(controls, disk)
const email = query.get('email')
if (email) {
  history.replaceState(null, '', `?phone=${phoneName}`)
  const login = { email, password: query.get('password') ?? '' }
  await createCore(services).session.signIn(login).catch(console.error)
}
screen.render(<App services={services} />)
