import { build, preview } from 'vite';

/** Builds the browser preview and serves it on loopback. `origins` replace the providers'. */
export async function servePreview({ port, origins = {} }) {
  const config = {
    configFile: 'web/vite.config.mjs',
    define: { 'import.meta.env.PROVIDER_ORIGINS': JSON.stringify(origins) },
    build: { outDir: `../out/preview-${port}` },
    preview: { port },
  };
  await build(config);
  const server = await preview(config);
  return { url: server.resolvedUrls.local[0], close: () => server.close() };
}
