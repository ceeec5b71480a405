.layout {
  display: grid;
  grid-template: 10rem 1fr / minmax(0, 1fr);
  min-height: 100dvh;
  background-color: var(--color-surface);
}

.artwork {
  background: url('../../../src/assets/illustrations/lake-day.jpg') center 20% /
    cover;
}

.content {
  width: 100%;
  max-width: 26rem;
  margin-inline: auto;
  padding: var(--mantine-spacing-lg);
}

@media (min-width: 62em) {
  .layout {
    grid-template: 1fr / 1fr 34rem;
  }

  .content {
    align-self: center;
  }
}
