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
  padding-inline: var(--mantine-spacing-md);
  border: 1px solid var(--color-border);
  border-bottom: 0;
  border-radius: var(--mantine-radius-lg) var(--mantine-radius-lg) 0 0;
  box-shadow: 0 -4px 16px rgb(0 0 0 / 8%);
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
