import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig, type Plugin } from 'vite';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

const PREACT_TWINS: Record<string, string> = {
  react: 'preact/compat',
  'react/jsx-runtime': 'preact/compat/jsx-runtime',
  'react-dom/client': 'preact/compat/client',
};

/** Diners open the booking page on mobile data, and React's renderer alone would be half of what it may weigh. */
const bookingOnPreact: Plugin = {
  name: 'booking-on-preact',
  enforce: 'pre',
  applyToEnvironment: ({ name }) => name === 'booking',
  resolveId(source) {
    const twin = PREACT_TWINS[source];
    return twin ? this.resolve(twin, here('book.html')) : null;
  },
};

/** In development, does what the server does for a build: every path under /office is office.html. */
const pagesByPath: Plugin = {
  name: 'pages-by-path',
  configureServer: ({ middlewares }) =>
    void middlewares.use((request, _response, next) => {
      request.url = request.url?.replace(/^\/(office|book|account)(?:[/?].*)?$/, '/pages/$1.html');
      next();
    }),
};

/** Each HTML entry names only its script. This is the document around it. */
const sharedDocument: Plugin = {
  name: 'shared-document',
  transformIndexHtml: {
    order: 'pre',
    handler: (script) => `<!doctype html>
<html lang="ja">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="robots" content="noindex" />
    <link rel="icon" href="data:," />
  </head>
  <body>
    <div id="root"></div>
    ${script}
  </body>
</html>`,
  },
};

export default defineConfig({
  root: here('.'),
  base: '/pages/',
  plugins: [bookingOnPreact, pagesByPath, sharedDocument, react()],
  server: { proxy: { '/api': `http://127.0.0.1:${process.env.PORT ?? 3000}` } },
  resolve: { alias: { '@': here('src') } },
  css: { postcss: { plugins: [tailwind(here('tailwind.config.ts'))] } },
  builder: {},
  environments: {
    client: {
      build: { emptyOutDir: true, rolldownOptions: { input: [here('office.html'), here('account.html')] } },
    },
    booking: {
      consumer: 'client',
      build: { emptyOutDir: false, rolldownOptions: { input: here('book.html') } },
    },
  },
});
