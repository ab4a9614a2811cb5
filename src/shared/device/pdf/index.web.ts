const FRAME_ID = 'print-frame'

// In a browser expo-print ignores its HTML and prints the app, so a frame prints it.
export async function sharePdf(html: string, fileName: string): Promise<void> {
  document.getElementById(FRAME_ID)?.remove()
  const frame = Object.assign(document.createElement('iframe'), {
    id: FRAME_ID,
    title: fileName,
    hidden: true,
    srcdoc: html,
  })
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve)
    document.body.append(frame)
  })
  frame.contentWindow?.print()
}
