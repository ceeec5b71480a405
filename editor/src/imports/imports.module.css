.steps,
.tiles,
.rows {
  margin: 0;
  padding: 0;
  list-style: none;
}

.steps {
  display: flex;
  gap: var(--mantine-spacing-xs);
  max-width: 30rem;
}

.steps li {
  display: flex;
  align-items: center;
  gap: var(--mantine-spacing-xs);
  color: var(--color-textMuted);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
}

.steps li:not(:last-child) {
  flex: auto;
}

.steps li:not(:last-child)::after {
  content: '';
  flex: 1;
  border-top: 2px solid var(--color-border);
}

.steps li[aria-current] {
  color: var(--color-text);
}

.stepNumber {
  display: grid;
  place-items: center;
  width: 1.75rem;
  height: 1.75rem;
  border-radius: 50%;
  background: var(--color-surfaceMuted);
}

[aria-current] > .stepNumber {
  background: var(--color-accent);
  color: var(--color-onAccent);
}

[data-done] > .stepNumber {
  background: var(--color-accentTint);
  color: var(--color-accent);
}

.uploadColumns,
.reviewColumns {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: var(--mantine-spacing-md);
  align-items: start;
  overflow-wrap: anywhere;
}

.kinds {
  display: flex;
  flex-wrap: wrap;
  gap: var(--mantine-spacing-xs);
  margin: var(--mantine-spacing-xs) 0;
}

.kinds .kind {
  display: flex;
  flex: 1 1 6rem;
  flex-direction: column;
  align-items: center;
  gap: 0.375rem;
  padding: var(--mantine-spacing-sm) 0.25rem;
  border-color: var(--color-border);
  font-size: var(--mantine-font-size-sm);
  font-weight: 600;
  white-space: nowrap;
}

.kinds .kind:hover {
  background: var(--color-background);
}

.kinds .kind[data-checked] {
  border-color: var(--color-accent);
  background: var(--color-accentTint);
  color: var(--color-accent);
}

.uploadColumns .dropzone {
  padding: var(--mantine-spacing-xl) var(--mantine-spacing-md);
  border: 2px dashed var(--color-border);
  border-radius: var(--mantine-radius-lg);
  background: var(--color-background);
}

.uploadColumns .dropzone:is(:hover, [data-accept]) {
  border-color: var(--color-accent);
}

.dropzoneIcon {
  color: var(--color-accent);
}

.preview {
  transition: opacity 150ms;
}

.preview[aria-busy='true'] {
  opacity: 0.6;
}

.tiles {
  display: grid;
  grid-template-columns: repeat(2, 1fr);
  gap: var(--mantine-spacing-xs);
}

.tiles li {
  padding: var(--mantine-spacing-xs) var(--mantine-spacing-sm);
  border-radius: var(--mantine-radius-md);
  background: var(--color-background);
}

.rows li {
  padding: var(--mantine-spacing-xs) 0;
}

.rows li + li {
  border-top: 1px solid var(--color-border);
}

.record {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: center;
  gap: var(--mantine-spacing-sm);
}

.rejections {
  max-height: 22rem;
  overflow-y: auto;
}

/* The label on the left; the input, with its messages below it, on the right. */
.mappingRow {
  display: grid;
  grid-template-columns: minmax(0, 1fr) minmax(0, 2fr);
  align-items: center;
  column-gap: var(--mantine-spacing-sm);
}

.mappingRow > label {
  margin: 0;
}

.mappingRow > :not(label) {
  grid-column: 2;
}

.valueRow {
  display: grid;
  grid-template:
    'label input'
    'count input' / minmax(0, 2fr) minmax(0, 3fr);
  column-gap: var(--mantine-spacing-sm);
}

.valueRow .valueLabel {
  grid-area: label;
  align-self: end;
  margin: 0;
}

.valueRow .valueCount {
  grid-area: count;
  margin: 0;
}

.valueRow .valueInput {
  grid-area: input;
  align-self: center;
  margin: 0;
}

.examples {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.valueGroup .valueList {
  padding-inline: 0;
}

.valueGroup:last-child {
  border-bottom: 0;
}

.applyBar.applyBar {
  position: sticky;
  bottom: var(--mantine-spacing-xs);
  z-index: 2;
  border-color: var(--color-accent);
  box-shadow: var(--mantine-shadow-lg);
}

.applyButton {
  flex-grow: 1;
}

.checkboxBody {
  align-items: center;
}

.checkboxBody input:not(:checked) {
  border-color: var(--color-textMuted);
}

.checkboxLabel {
  padding-block: 0.625rem;
}

@media (min-width: 48em) {
  .tiles {
    grid-template-columns: repeat(4, 1fr);
  }

  .applyButton {
    flex-grow: 0;
  }
}

@media (min-width: 75em) {
  .uploadColumns {
    grid-template-columns: minmax(0, 1fr) 23rem;
  }

  .reviewColumns {
    grid-template-columns: minmax(0, 1fr) 27rem;
  }
}
