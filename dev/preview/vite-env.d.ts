// Vite's own client types declare images as URLs, which conflicts with the app's.
declare module '*.css';

interface ImportMeta {
  readonly env: Record<`VITE_${string}`, string | undefined>;
}
