import { useIsFocused } from 'expo-router'

let hasWebGl: boolean | undefined

function probeWebGl(): boolean {
  const context = document.createElement('canvas').getContext('webgl2')
  context?.getExtension('WEBGL_lose_context')?.loseContext()
  return context !== null
}

// Skia throws without WebGL, and on the zero-sized canvas of a covered screen.
export function useCanDraw(): boolean {
  hasWebGl ??= 'CanvasKit' in globalThis && probeWebGl()
  return useIsFocused() && hasWebGl
}
