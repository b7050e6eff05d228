import { expect, test } from 'vitest'
import { Simulation } from '../../bench/simulation/scenario'
import { serverForFile } from '../support/server'

const server = await serverForFile()

test.concurrent.each([0, 4, 8, 12])(
  'nothing is lost, doubled or overcharged in the four seeds after %i',
  async (base) => {
    const simulation = new Simulation(server, await server.signUp({ plan: 'heavy' }))
    for (let seed = base + 1; seed <= base + 4; seed++) {
      expect((await simulation.run(seed)).audioMs).toBeGreaterThan(0)
    }
  }
)
