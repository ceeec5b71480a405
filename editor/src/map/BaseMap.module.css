.frame {
  /* Keeps Leaflet's z-indexes below menus and dialogs. */
  isolation: isolate;
  overflow: hidden;
  border: 1px solid var(--color-border);
  border-radius: var(--mantine-radius-md);
}

.frame .map {
  height: 100%;
  background:
    radial-gradient(var(--color-border) 1.5px, transparent 1.5px) 0 0 / 20px
      20px,
    var(--color-background);
  font-family: inherit;
}
