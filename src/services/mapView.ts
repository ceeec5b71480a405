export interface MapViewProps {
  layer: 'satellite' | 'street' | 'topo';
}
