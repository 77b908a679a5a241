import { transformAsync } from '@babel/core';
import { defineConfig, runnerImport, type Connect, type Plugin } from 'vite';

const EXTENSIONS = [
  '.web.tsx',
  '.web.ts',
  '.web.js',
  '.tsx',
  '.ts',
  '.mjs',
  '.js',
  '.json',
];
// react-native-toast-message publishes JSX in .js files.
const MODULE_TYPES = { '.js': 'jsx' } as const;

const SOURCE_PATH_PATTERN = /\.tsx?$/;
const LIBRARY_PATH_PATTERN =
  /node_modules\/(@gorhom\/bottom-sheet|react-native-(reanimated|worklets|keyboard-controller))\/.*\.js$/;
const WORKLET_CODE_PATTERN =
  /['"]worklet['"]|from ['"]react-native-(reanimated|gesture-handler)['"]|use(Animated\w+|DerivedValue)\(/;

// Reanimated hooks derive their dependencies from the closure that this Babel plugin records.
function createWorkletsPlugin(pathPatterns: RegExp[]): Plugin {
  return {
    name: 'worklets',
    transform: {
      filter: { id: pathPatterns, code: WORKLET_CODE_PATTERN },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          configFile: false,
          retainLines: true,
          parserOpts: { plugins: ['jsx'] },
          plugins: [
            ['react-native-worklets/plugin', { omitNativeOnlyData: true }],
          ],
        });
        return { code: result?.code ?? code, map: null };
      },
    },
  };
}

// A static import would make Vite warn, because the package's .ts files count as CommonJS.
async function mountRelay(server: {
  middlewares: Connect.Server;
}): Promise<void> {
  const { module } = await runnerImport<{
    relayMiddleware: Connect.NextHandleFunction;
  }>(`${import.meta.dirname}/relay/relayMiddleware.ts`);
  server.middlewares.use(module.relayMiddleware);
}

const relayPlugin: Plugin = {
  name: 'relay',
  configureServer: mountRelay,
  configurePreviewServer: mountRelay,
};

const address = {
  host: '127.0.0.1',
  port: Number(process.env.PORT ?? 5173),
  strictPort: true,
};

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [
    createWorkletsPlugin([SOURCE_PATH_PATTERN, LIBRARY_PATH_PATTERN]),
    relayPlugin,
  ],
  server: address,
  preview: address,
  define: { global: 'globalThis', __DEV__: String(mode !== 'production') },
  oxc: { jsx: { runtime: 'automatic' } },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    // Vite skips its scan while its cache is valid, and reloads the page for an unlisted new import.
    include: [
      '@dagrejs/dagre',
      '@hookform/resolvers/zod',
      '@shopify/flash-list',
      'fuse.js',
      'http-parser-js',
      'papaparse',
      'react-hook-form',
      'react-native-svg',
      'react/jsx-dev-runtime',
      'whatwg-url-minimum',
      'zustand/react/shallow',
    ],
    // These have an entry point per function or icon, and work unbundled.
    exclude: ['date-fns', 'lucide-react-native'],
    rolldownOptions: {
      moduleTypes: MODULE_TYPES,
      resolve: { extensions: EXTENSIONS },
      plugins: [createWorkletsPlugin([LIBRARY_PATH_PATTERN])],
    },
  },
  // Only the end-to-end tests and the benchmark use the build.
  build: {
    outDir: '../../out/preview',
    emptyOutDir: true,
    minify: false,
    reportCompressedSize: false,
    chunkSizeWarningLimit: Infinity,
    rolldownOptions: { moduleTypes: MODULE_TYPES },
  },
}));
