import { useQuery } from '@tanstack/react-query';
import wasm from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';
import type { ChartEngine } from './series-props';

/** Lets the screen paint and take its first taps before 8 MB of WebAssembly is set up. */
const LOAD_AFTER_MS = 1500;

async function loadEngine() {
  await new Promise((resume) => setTimeout(resume, LOAD_AFTER_MS));
  if (!document.createElement('canvas').getContext('webgl2')) return null;
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: () => Asset.fromModule(wasm).uri });
  return { Series: (await import('./victory-series')).VictorySeries };
}

/** Null until the engine has loaded, and for good without WebGL or a way to fetch it. */
export function useChartEngine(): ChartEngine | null {
  const engine = useQuery({
    queryKey: ['chart engine'],
    queryFn: loadEngine,
    staleTime: Infinity,
    gcTime: Infinity,
  });
  return engine.data ?? null;
}
