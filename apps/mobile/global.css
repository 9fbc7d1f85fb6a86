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
}
