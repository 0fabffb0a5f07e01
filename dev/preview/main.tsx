import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createRoot } from 'react-dom/client';
import { enableMouseScrolling } from './mouseScrolling';

// Skia reads the CanvasKit global when its modules are evaluated, so the app is imported after it.
async function startPreview(): Promise<void> {
  await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
  const { Preview } = await import('./Preview');
  await fetch('/api-ready');
  createRoot(document.getElementById('root')!).render(<Preview />);
}

enableMouseScrolling();
void startPreview();
