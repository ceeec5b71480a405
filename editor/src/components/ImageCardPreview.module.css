.card {
  position: relative;
  overflow: hidden;
  max-width: 26rem;
  border-radius: 1.25rem;
  aspect-ratio: 4 / 3;
}

.image {
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.caption {
  position: absolute;
  inset: auto 0 0;
  padding: 2.5rem 1rem 1rem;
  background: linear-gradient(transparent, rgb(0 0 0 / 70%) 2.75rem);
  color: var(--color-onImage);
}
