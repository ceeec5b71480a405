.text {
  min-width: 0;
  overflow-wrap: anywhere;
}

.link {
  color: var(--color-text);
  font-size: 0.9375rem;
  font-weight: 600;
  text-decoration: none;
}

.link:hover {
  color: var(--color-accent);
}

.link::after {
  content: '';
  position: absolute;
  inset: 0;
}
