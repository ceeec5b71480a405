html {
  /* A focused field stays clear of the header and the sticky action bar. */
  scroll-padding-block: 5rem 7rem;
}

body {
  background-color: var(--color-background);
  font-size: 0.9375rem;
  overflow-wrap: break-word;
}

.lucide {
  flex-shrink: 0;
}
