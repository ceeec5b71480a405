.table th {
  color: var(--color-textMuted);
  font-size: var(--mantine-font-size-xs);
  font-weight: 600;
  white-space: nowrap;
}

.table tbody tr {
  position: relative;
}

.table td:not(:first-child) {
  color: var(--color-textMuted);
}

.table td[data-action] {
  /* Above the link that covers the row. */
  position: relative;
  width: 1%;
  text-align: end;
}

.sortButton {
  display: flex;
  align-items: center;
  gap: 0.25rem;
  min-height: 1.5rem;
  font: inherit;
}

@media (max-width: 62em) {
  .table thead,
  .table td[data-secondary],
  .table td:empty {
    display: none;
  }

  .table tbody tr {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    align-content: center;
    gap: 0.125rem 0.75rem;
    min-height: 4.25rem;
    /* The start padding aligns the details with the name, past its thumbnail. */
    padding: 0.75rem 1rem 0.75rem 4.5rem;
    font-size: var(--mantine-font-size-xs);
  }

  .table td {
    padding: 0;
  }

  .table td:first-child {
    width: 100%;
  }

  .table td:first-child :global(.mantine-Avatar-root) {
    position: absolute;
    inset-block-start: 0.75rem;
    inset-inline-start: 1rem;
  }

  .table td:has(+ [data-action]) {
    flex: 1;
  }

  .table td[data-action] {
    width: auto;
    margin-inline-start: auto;
  }
}
