import { once } from 'node:events'
import http, { type IncomingMessage, type ServerResponse } from 'node:http'
import net, { type AddressInfo } from 'node:net'
import type { Duplex } from 'node:stream'
import { buffer } from 'node:stream/consumers'

export const FAULTS = ['cut-body', 'lost-reply', 'login-page', 'sent-twice'] as const
/** A retry gets past all but `too-large`, which is a proxy's refusal. */
export type Fault = (typeof FAULTS)[number] | 'too-large'

/** The network between one phone and its server: a proxy that can fail as bad Wi-Fi does. */
export class FaultyLink {
  /** Every request so far, as "PUT /notes/…". */
  readonly requests: string[] = []
  /** Says what goes wrong with a request. A promise holds the request up until it settles. */
  faultOf: (request: string) => Fault | void | Promise<Fault | void> = () => {}
  blocksSockets = false
  isDown = false
  private readonly connections = new Set<Duplex>()
  private readonly proxy = http.createServer({ keepAliveTimeout: 0 }, (request, response) => {
    this.relay(request, response).catch(() => response.destroy())
  })

  private constructor(private readonly target: URL) {
    this.proxy.on('connection', (connection) => this.track(connection))
    this.proxy.on('upgrade', (request, connection) => this.tunnel(request, connection))
  }

  static async to(serverUrl: string): Promise<FaultyLink> {
    const link = new FaultyLink(new URL(serverUrl))
    await once(link.proxy.listen(0, '127.0.0.1'), 'listening')
    return link
  }

  get url(): string {
    return `http://127.0.0.1:${(this.proxy.address() as AddressInfo).port}`
  }

  setDown(isDown: boolean): void {
    this.isDown = isDown
    if (isDown) this.cutConnections()
  }

  cutConnections(): void {
    for (const connection of this.connections) connection.destroy()
  }

  close(): void {
    this.setDown(true)
    this.proxy.close()
  }

  private track(connection: Duplex): void {
    if (this.isDown) return void connection.destroy()
    this.connections.add(connection)
    connection.on('error', () => {})
    connection.on('close', () => this.connections.delete(connection))
  }

  private async relay(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const name = `${request.method} ${request.url}`
    this.requests.push(name)
    const body = await buffer(request)
    const fault = await this.faultOf(name)
    if (fault === 'login-page') return void response.end('<html>Sign in to the campus Wi-Fi</html>')
    if (fault === 'too-large') return void response.writeHead(413).end()
    if (fault === 'sent-twice') await buffer(await this.forward(request, body))
    const answer = await this.forward(request, body, fault === 'cut-body')
    const answerBody = await buffer(answer)
    if (fault === 'lost-reply') response.destroy()
    else response.writeHead(answer.statusCode!, answer.headers).end(answerBody)
  }

  private async forward(
    { method, url: path, headers }: IncomingMessage,
    body: Buffer,
    isCut = false
  ): Promise<IncomingMessage> {
    const onward = http.request(this.target, { method, path, headers })
    if (isCut) onward.write(body.subarray(0, body.length / 2), () => onward.destroy())
    else onward.end(body)
    const [answer] = await once(onward, 'response')
    onward.on('error', () => {})
    return answer
  }

  private tunnel({ url, headers }: IncomingMessage, connection: Duplex): void {
    if (this.blocksSockets) return void connection.destroy()
    const onward = net.connect(Number(this.target.port), this.target.hostname).setNoDelay()
    const lines = Object.entries(headers).map(([name, value]) => `${name}: ${value}`)
    onward.write([`GET ${url} HTTP/1.1`, ...lines, '', ''].join('\r\n'))
    onward.on('error', () => connection.destroy())
    connection.on('close', () => onward.destroy())
    connection.pipe(onward).pipe(connection)
  }
}
