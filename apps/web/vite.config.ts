import { fileURLToPath } from 'node:url';
import react from '@vitejs/plugin-react';
import tailwind from 'tailwindcss';
import { defineConfig } from 'vite';

const here = (path: string): string => fileURLToPath(new URL(path, import.meta.url));

export default defineConfig({
  root: here('.'),
  base: '/pages/',
  plugins: [react()],
  resolve: { alias: { '@': here('src') } },
  css: { postcss: { plugins: [tailwind(here('tailwind.config.ts'))] } },
  build: {
    emptyOutDir: true,
    rolldownOptions: { input: ['office.html', 'book.html', 'account.html'].map(here) },
  },
});
