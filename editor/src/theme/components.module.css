.alertMessage {
  color: var(--color-text);
  overflow-wrap: anywhere;
}

.badge {
  flex-shrink: 0;
  font-weight: 600;
  letter-spacing: 0;
  text-transform: none;
}

.button {
  --button-height-md: 2.75rem;
  flex-shrink: 0;
  font-family: var(--mantine-font-family-headings);
  font-size: 0.9375rem;
}

.card {
  overflow: visible;
}

@media (max-width: 48em) {
  .card {
    padding: var(--mantine-spacing-md);
  }
}

.chip,
.chip[data-checked] {
  height: 2.75rem;
  padding-inline: 0.875rem;
  font-size: 0.9375rem;
  font-weight: 600;
}

.chip[data-checked] {
  --chip-hover: var(--color-accentTint);
  background-color: var(--color-accentTint);
  color: var(--color-accent);
}

.chip[data-disabled] {
  border: 1px dashed var(--color-border);
  background-color: transparent;
  opacity: 0.6;
}

.chipIcon {
  display: none;
}

.inputWrapper {
  --input-height-md: 2.75rem;
}

/* A field in the card's own color is hard to find in the dark theme. */
[data-mantine-color-scheme='dark'] .inputWrapper {
  --input-bg: var(--color-background);
}

.inputLabel {
  margin-bottom: 0.375rem;
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.inputDescription {
  margin-top: 0.375rem;
  font-size: var(--mantine-font-size-xs);
  line-height: 1.4;
}

.modalTitle {
  font-family: var(--mantine-font-family-headings);
  font-size: var(--mantine-font-size-lg);
  line-height: 1.3;
  overflow-wrap: anywhere;
}

@media (max-width: 48em) {
  /* Leaves the menu button free. */
  .notifications[data-position='top-center'] {
    top: 0.25rem;
    left: 0.5rem;
    width: calc(100% - 4.5rem);
    transform: none;
  }
}

.pill {
  --pill-height-md: 1.875rem;
  background-color: var(--color-accentTint);
  box-shadow: inset 0 0 0 1px var(--color-accent);
  color: var(--color-accent);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.segments {
  background-color: var(--color-surfaceMuted);
}

.segmentIndicator {
  background-color: var(--color-surface);
}

.segmentLabel {
  padding-block: 0.5rem;
  font-size: 0.9375rem;
}

.segmentLabel[data-active] {
  color: var(--color-accent);
}
