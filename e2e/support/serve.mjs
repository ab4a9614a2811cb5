import { createServer } from 'node:http'

import sirv from 'sirv'

/** Serves a single-page build on a free loopback port. `show` swaps the build, keeping the origin. */
export async function serve(folder) {
  let handler
  const show = (next) => (handler = sirv(next, { single: true, dev: true }))
  show(folder)
  const server = createServer((request, response) => handler(request, response))
  await new Promise((resolve) => server.listen(0, '127.0.0.1', resolve))
  const close = () => server.close().closeAllConnections()
  return { url: `http://127.0.0.1:${server.address().port}`, show, close }
}
