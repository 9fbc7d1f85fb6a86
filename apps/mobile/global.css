@tailwind base;
@tailwind components;
@tailwind utilities;

/* Japanese lines break between phrases, not inside words. */
html {
  word-break: auto-phrase;
}

/* The bundler turns Tailwind's faint placeholder colour into a rule for the whole empty field. */
input:placeholder-shown {
  color: theme('colors.quiet');
  text-overflow: ellipsis;
}

/* Text takes its room as on a phone: never wider than its parent, and giving way only when told to. */
:where([dir='auto']) {
  min-width: 0;
  max-width: 100%;
  flex-shrink: 0;
}
