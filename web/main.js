import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { AppRegistry } from 'react-native';
import { createHttpSources } from '@/api/httpSources';
import { createLocalTipStore } from '@/api/local/localTipStore';
import { PROVIDER_ORIGINS } from '@/config/providers';

// CanvasKit must be there before the app is imported.
await LoadSkiaWeb({ locateFile: () => wasmUrl });
const { default: App } = await import('../App');

const tipOutcome =
  new URLSearchParams(window.location.search).get('tip') ?? undefined;
const parts = {
  // op-sqlite's web build keeps every file in one folder.
  location: '.',
  sources: createHttpSources({
    ...PROVIDER_ORIGINS,
    ...import.meta.env.PROVIDER_ORIGINS,
  }),
  tipStore: createLocalTipStore(tipOutcome),
};

AppRegistry.registerComponent('App', () => App);
AppRegistry.runApplication('App', {
  rootTag: document.getElementById('root'),
  initialProps: { hasMapsKey: true, parts },
});
