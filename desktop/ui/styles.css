@tailwind base;
@tailwind components;
@tailwind utilities;

@layer base {
  body {
    @apply bg-background text-body text-text antialiased;
    font-family: -apple-system, 'Segoe UI', Inter, system-ui, sans-serif;
  }

  * {
    @apply border-border;
    scrollbar-color: var(--color-outline) transparent;
    scrollbar-width: thin;
  }

  :focus-visible {
    @apply outline outline-2 outline-offset-2 outline-accent;
  }

  /* These take focus only so that a screen reader announces a new view. */
  [tabindex='-1']:focus-visible {
    @apply outline-none;
  }
}

@layer components {
  .card {
    @apply rounded-card border bg-surface;
  }

  .text-field {
    @apply rounded-icon border border-outline bg-surface text-text placeholder:text-muted;
  }
}
