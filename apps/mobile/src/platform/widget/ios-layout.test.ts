import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createContext, runInContext, runInNewContext } from 'node:vm';
import { transformFileSync } from '@babel/core';
import { build, transform } from 'esbuild';
import { beforeAll, expect, test } from 'vitest';
import state from '../../../test/watch-messages/state.json';

const require = createRequire(import.meta.url);
const runtime = join(dirname(require.resolve('expo-widgets/package.json')), 'bundle');
const widgetProcess = createContext({ process: { env: {} }, __DEV__: false });
const layoutModule = {};

// The library's own widget runtime, with the stubs that its Metro settings give it.
const stubs = {
  expo: 'expo-stub.ts',
  'expo-modules-core': 'expo-modules-core-stub.ts',
  react: 'react-stub.ts',
  'react/jsx-runtime': 'jsx-runtime-stub.ts',
  'react-native': 'react-native-stub.ts',
};
const stubbing = {
  name: 'stubs',
  setup(bundler) {
    bundler.onResolve({ filter: /^(expo|react)/ }, ({ path }) =>
      stubs[path] ? { path: join(runtime, stubs[path]) } : { path, namespace: 'empty' },
    );
    // As CommonJS, which is how Metro forgives the exports that a stub lacks.
    bundler.onLoad({ filter: /-stub\.ts$/ }, async ({ path }) => ({
      contents: (await transform(readFileSync(path), { loader: 'ts', format: 'cjs' })).code,
    }));
    bundler.onLoad({ filter: /./, namespace: 'empty' }, () => ({ contents: '' }));
  },
};

beforeAll(async () => {
  const { outputFiles } = await build({
    entryPoints: [join(runtime, 'index.ts')],
    bundle: true,
    write: false,
    jsx: 'automatic',
    logLevel: 'error',
    plugins: [stubbing],
  });
  runInContext(outputFiles[0].text, widgetProcess);

  // Babel turns the layout into the text that the widget's process is given.
  const { code } = transformFileSync(fileURLToPath(new URL('ios-layout.tsx', import.meta.url)), {
    cwd: fileURLToPath(new URL('../../..', import.meta.url)),
    envName: 'production',
    caller: { name: 'metro', platform: 'ios', isDev: false, supportsReactCompiler: true },
  });
  runInNewContext(code, { exports: layoutModule, require: () => ({}) });
  runInContext(`globalThis.__expoWidgetLayout = ${layoutModule.IosLayout}`, widgetProcess);
});

const render = (props, widgetFamily) => widgetProcess.__expoWidgetRender(props, { widgetFamily });
const textsOf = ({ props }) => props.text ?? [props.children ?? []].flat().flatMap(textsOf);

test.each([
  ['systemSmall', 'Today|Recovery|High|71|Strain|Target 60–85|38|Sleep|Asleep|7h 21m'],
  ['systemMedium', 'Today|Recovery|71|High|Strain|38|Target 60–85|Sleep|7h 21m|Asleep'],
])('%s shows the scores, and "Open app" from the stale entry', (family, texts) => {
  const [fresh, stale] = layoutModule.iosTimeline(state.glances);
  expect(textsOf(render(fresh.props, family)).join('|')).toBe(texts);
  expect(+stale.date - +fresh.date).toBe(12 * 3_600_000);
  expect(textsOf(render(stale.props, family))).toEqual(['Open app']);
});

test('a widget added before any timeline says "Open app" on its own ground', () => {
  const tree = render({}, 'systemSmall');
  expect(textsOf(tree)).toEqual(['Open app']);
  expect(tree.props.modifiers).toMatchObject([{ $type: 'containerBackground' }]);
});
