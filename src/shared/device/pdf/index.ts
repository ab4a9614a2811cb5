import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'

// A4 in points. iOS takes margins here, and Android takes them from the page's CSS.
const PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } }

export async function sharePdf(html: string, fileName: string): Promise<void> {
  // The last export stays until the next one, as the receiving app may still be reading it.
  const folder = new Directory(Paths.cache, 'exports')
  if (folder.exists) folder.delete()
  folder.create()

  const printed = await printToFileAsync({ html, ...PAGE })
  const named = new File(folder, `${fileName}.pdf`)
  await new File(printed.uri).move(named)
  await shareAsync(named.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
}
