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
    gap: 0.375rem 0.75rem;
    padding: var(--mantine-spacing-sm) var(--mantine-spacing-md);
  }

  .table td {
    padding: 0;
  }

  .table td:first-child {
    width: 100%;
  }

  .table td[data-action] {
    width: auto;
    margin-inline-start: auto;
  }
}
