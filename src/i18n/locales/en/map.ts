export const map = {
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  reset: 'Recentre the map',
  cluster: '{{count}} providers here',
  stops: 'stops',
  providerMap: 'Map around {{name}}',
} as const;
