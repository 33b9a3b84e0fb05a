import react from '@vitejs/plugin-react';
import { build, createServer, preview, type Connect, type InlineConfig, type Plugin } from 'vite';
import { HOST_SETTINGS_PATH, type HostSettings } from './host-settings';

const HOST = '127.0.0.1';
// Libraries such as react-native-svg ship their own web files.
const extensions = ['.web.mjs', '.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

export interface WebServer {
  url: string;
  stop: () => Promise<void>;
}

function createViteConfig(mode: 'development' | 'production', ...plugins: Plugin[]): InlineConfig {
  return {
    configFile: false,
    root: import.meta.dirname,
    mode,
    logLevel: 'error',
    plugins: [react(), ...plugins],
    define: { global: 'globalThis', __DEV__: String(mode === 'development') },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
    optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
  };
}

function serveHostSettings(settings: HostSettings): Plugin {
  function addMiddleware({ middlewares }: { middlewares: Connect.Server }) {
    middlewares.use(HOST_SETTINGS_PATH, (_request, response) =>
      response.end(JSON.stringify(settings)),
    );
  }
  return {
    name: 'host-settings',
    configureServer: addMiddleware,
    configurePreviewServer: addMiddleware,
  };
}

/** Serves the app from source, with hot reloading. */
export async function startWebDevServer(port: number, settings: HostSettings): Promise<WebServer> {
  const server = await createServer({
    ...createViteConfig('development', serveHostSettings(settings)),
    server: { host: HOST, port, strictPort: true },
  });
  await server.listen();
  return { url: `http://${HOST}:${port}`, stop: () => server.close() };
}

export async function buildWebHost(outputDirectory: string): Promise<void> {
  await build({
    ...createViteConfig('production'),
    build: { outDir: outputDirectory, emptyOutDir: true },
  });
}

/** Serves the output of `buildWebHost`. */
export async function serveWebBuild(
  outputDirectory: string,
  port: number,
  settings: HostSettings,
): Promise<WebServer> {
  const server = await preview({
    ...createViteConfig('production', serveHostSettings(settings)),
    build: { outDir: outputDirectory },
    preview: { host: HOST, port, strictPort: true },
  });
  return { url: `http://${HOST}:${port}`, stop: () => server.close() };
}
