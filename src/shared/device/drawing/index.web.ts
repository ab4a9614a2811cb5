import { useIsFocused } from 'expo-router'

let hasWebGl: boolean | undefined

function probeWebGl(): boolean {
  if (hasWebGl === undefined) {
    const context = document.createElement('canvas').getContext('webgl2')
    context?.getExtension('WEBGL_lose_context')?.loseContext()
    hasWebGl = context !== null
  }
  return hasWebGl
}

// Skia throws without WebGL, and on the zero-sized canvas of a covered screen.
export function useCanDraw(): boolean {
  return useIsFocused() && 'CanvasKit' in globalThis && probeWebGl()
}
