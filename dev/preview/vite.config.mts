import { transformAsync } from '@babel/core';
import react from '@vitejs/plugin-react';
import { defineConfig, type Plugin } from 'vite';

/** Libraries ship their own browser builds as `.web.js`. The app has none. */
const EXTENSIONS = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

const WORKLET_SOURCES =
  /node_modules\/(react-native-(reanimated|worklets|gesture-handler)|@gorhom\/bottom-sheet)\/.*\.js$|\/src\/.*\.tsx$/;

/** Does for the browser what babel.config.js does for the phone. */
function compileWorklets(): Plugin {
  return {
    name: 'compile-worklets',
    transform: {
      filter: {
        id: WORKLET_SOURCES,
        code: /worklet|useAnimated|useDerivedValue/,
      },
      async handler(code, filename) {
        const result = await transformAsync(code, {
          filename,
          babelrc: false,
          configFile: false,
          parserOpts: { plugins: ['jsx'] },
          plugins: ['react-native-worklets/plugin'],
        });
        return result?.code;
      },
    },
  };
}

// The barcode libraries publish JSX in .js files.
const moduleTypes = { '.js': 'jsx' } as const;

export default defineConfig(({ mode }) => ({
  root: import.meta.dirname,
  plugins: [react(), compileWorklets()],
  define: {
    __DEV__: JSON.stringify(mode === 'development'),
    global: 'globalThis',
    'process.env': '{}',
  },
  resolve: {
    alias: { 'react-native': 'react-native-web' },
    extensions: EXTENSIONS,
  },
  optimizeDeps: {
    rolldownOptions: {
      moduleTypes,
      plugins: [compileWorklets()],
      resolve: { extensions: EXTENSIONS },
    },
  },
  server: { port: 5173, strictPort: true },
  build: {
    chunkSizeWarningLimit: 4000,
    rolldownOptions: { moduleTypes, input: ['index.html', 'phone.html'] },
  },
}));
