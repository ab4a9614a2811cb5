export function useCanDraw(): boolean {
  return true
}
