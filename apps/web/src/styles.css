@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    font-family: system-ui, 'Hiragino Sans', 'Yu Gothic UI', Meiryo, 'Noto Sans CJK JP', sans-serif;
    overflow-wrap: break-word;
  }
  body {
    @apply bg-page text-strong print:bg-surface;
  }
  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-accent-mid;
  }
  [tabindex='-1']:focus-visible {
    @apply outline-none;
  }
  dialog[open] {
    @apply motion-safe:[animation:spring-in_180ms_cubic-bezier(0.3,1.4,0.6,1)];
  }
}

@keyframes spring-in {
  from {
    opacity: 0;
    transform: scale(0.9);
  }
}
