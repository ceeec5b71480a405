.navbar {
  overflow-y: auto;
}

@media (max-width: 47.99em) {
  /* Mantine only moves a collapsed menu off screen, where it would still take focus. */
  .navbar:not([data-open]) {
    visibility: hidden;
  }
}

.link {
  min-height: 2.75rem;
  border-radius: var(--mantine-radius-md);
  --mantine-font-size-sm: 0.9375rem;
}

.link[aria-current] {
  font-weight: 600;
}
