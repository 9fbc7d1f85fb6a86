@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  html {
    font-family: system-ui, 'Hiragino Sans', 'Yu Gothic UI', Meiryo, 'Noto Sans CJK JP', sans-serif;
    overflow-wrap: anywhere;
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
  select,
  input {
    @apply text-ellipsis;
  }
  /* These neither wrap nor scroll, so under large text they would lose their last digits. */
  input[type='date'] {
    font-size: min(1rem, 8vw);
  }
  input[type='datetime-local'] {
    font-size: min(1rem, 5vw);
  }
  dialog[open] {
    @apply motion-safe:[animation:spring-in_180ms_cubic-bezier(0.3,1.4,0.6,1)];
  }
}

/* A table too narrow for its columns shows each row as a card, so that no button is scrolled out of sight. */
@media screen {
  @container table (width < 1em) {
    thead,
    td:empty {
      @apply !hidden;
    }
    table,
    tbody {
      @apply block;
    }
    tbody tr {
      @apply flex !h-auto flex-col gap-1 px-4 py-3 first:border-0;
    }
    td {
      @apply flex !w-auto !min-w-0 flex-wrap items-baseline justify-end gap-x-4 !whitespace-normal !p-0 !text-right;
    }
    td:first-child {
      @apply justify-start !text-left font-medium;
    }
    td[data-heading]::before {
      @apply grow text-left text-xs font-normal text-quiet content-[attr(data-heading)];
    }
    td * {
      @apply !whitespace-pre-line;
    }
  }
}

@keyframes spring-in {
  from {
    opacity: 0;
    transform: scale(0.9);
  }
}
