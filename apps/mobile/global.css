@tailwind base;
@tailwind components;
@tailwind utilities;

/* Japanese lines break between phrases, not inside words. */
html {
  word-break: auto-phrase;
}
