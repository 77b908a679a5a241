import type { InstalledApp } from '../../src/platform/device';

/** @param glyphPath SVG path data on a 24×24 grid. */
function createApp(
  label: string,
  color: string,
  glyphPath: string,
): InstalledApp {
  const svg =
    '<svg xmlns="http://www.w3.org/2000/svg" width="96" height="96" viewBox="-9 -9 42 42">' +
    `<circle cx="12" cy="12" r="21" fill="${color}"/>` +
    `<path d="${glyphPath}" fill="none" stroke="#fff" stroke-width="2" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return {
    packageName: `com.example.${label.toLowerCase()}`,
    label,
    iconUri: `data:image/svg+xml,${encodeURIComponent(svg)}`,
  };
}

/** Invented apps. Each package is `com.example.` plus the label in lower case. */
export const SAMPLE_APPS: InstalledApp[] = [
  createApp('Northbank', '#14558F', 'M3 9l9-6 9 6zM6 13v4m6-4v4m6-4v4M3 21h18'),
  createApp('Messages', '#2B7DE9', 'M3 4h18v13H8l-5 4zM8 9h8m-8 4h5'),
  createApp('Chat', '#1F9D55', 'M3 21l1.5-4.5A9 9 0 1 1 8 20z'),
  createApp('Mail', '#D6453D', 'M3 5h18v14H3zM3 7l9 6 9-6'),
  createApp('Calendar', '#5B5BD6', 'M4 5h16v16H4zM4 10h16M8 3v4m8-4v4'),
  createApp(
    'Camera',
    '#3F4650',
    'M3 7h4l2-3h6l2 3h4v13H3zM12 10a3 3 0 1 0 .1 0',
  ),
  createApp(
    'Maps',
    '#0E8F7E',
    'M3 6l6-3 6 3 6-3v15l-6 3-6-3-6 3zM9 3v15m6-12v15',
  ),
  createApp(
    'Music',
    '#D9367A',
    'M9 18V5l11-2v13M9 18a3 3 0 1 0 0 .1M20 16a3 3 0 1 0 0 .1',
  ),
  createApp('Notes', '#C98A0B', 'M5 3h14v18H5zM9 8h6m-6 4h6m-6 4h3'),
  createApp(
    'Parcels',
    '#9A6234',
    'M3 7l9-4 9 4v10l-9 4-9-4zM3 7l9 4 9-4m-9 4v10',
  ),
  createApp('Wallet', '#7A3FC4', 'M3 6h18v13H3zM3 10h18M7 15h3'),
  createApp(
    'Weather',
    '#1A9BD0',
    'M7 19a5 5 0 0 1-.5-10 6 6 0 0 1 11.5 2 4 4 0 0 1 0 8z',
  ),
];
