.tabs {
  display: flex;
  gap: clamp(0.75rem, 3vw, 1.5rem);
  overflow-x: auto;
  box-shadow: inset 0 -1px var(--color-border);
}

.tab {
  padding-block: 0.625rem;
  border-bottom: 3px solid transparent;
  color: var(--color-textMuted);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  outline-offset: -2px;
  text-decoration: none;
  white-space: nowrap;
}

.tab:hover {
  color: var(--color-text);
}

.tab[aria-current] {
  border-color: var(--color-accent);
  color: var(--color-accent);
}
