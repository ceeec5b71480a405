.layout {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  align-items: start;
  gap: var(--mantine-spacing-lg);
}

.actionBar {
  position: sticky;
  bottom: 0;
  z-index: 5;
  padding-block: var(--mantine-spacing-sm);
  border-top: 1px solid var(--color-border);
  background-color: var(--color-surface);
}

.actionBar[data-floating] {
  bottom: var(--mantine-spacing-xs);
  padding-inline: var(--mantine-spacing-md);
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-lg);
  box-shadow: var(--mantine-shadow-md);
}

@media (min-width: 75em) {
  .layout {
    grid-template-columns: minmax(0, 2fr) minmax(0, 1fr);
  }

  .aside {
    position: sticky;
    top: var(--mantine-spacing-lg);
  }
}
