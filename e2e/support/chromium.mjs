import { execFileSync } from 'node:child_process'

export const launchOptions = {
  executablePath:
    process.env.CHROMIUM ?? execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
  // Software WebGL lets Skia draw on a machine with no GPU.
  args: ['--enable-unsafe-swiftshader', '--disable-quic'],
}

export const phone = { viewport: { width: 390, height: 844 }, hasTouch: true, isMobile: true }
