import '@expo/metro-runtime'
import './src/web.css'

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb'
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm'

// Skia reads CanvasKit when first imported. Without it the app still opens, with no bar drawn.
void LoadSkiaWeb({ locateFile: () => canvasKitUrl })
  .catch(console.warn)
  .then(() => require('expo-router/entry'))
