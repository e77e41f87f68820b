/** Renders the offline map pack; see docs/maps.md. With --if-missing, keeps an existing one. */
import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { MANIFEST_PATH } from '@models/tilePack';
import { loadDefaultContent, loadStreetContent } from './tiles/packContent';
import { writePack } from './tiles/writePack';

const OUTPUT_DIRECTORY = 'build/assets/tiles';
const MAX_BYTES_PER_THEME = 12_000_000;

async function buildTiles(): Promise<void> {
  const dataDirectory = process.env.MAP_DATA_DIRECTORY;
  const content = dataDirectory ? loadStreetContent(dataDirectory) : loadDefaultContent();
  const byteCount = await writePack(content, OUTPUT_DIRECTORY, MAX_BYTES_PER_THEME);
  const summary = `${(byteCount / 1e6).toFixed(1)} MB per theme, ${process.uptime().toFixed(1)} s`;
  console.log(`Wrote ${OUTPUT_DIRECTORY}: ${summary}`);
}

if (!process.argv.includes('--if-missing') || !existsSync(join(OUTPUT_DIRECTORY, MANIFEST_PATH))) {
  buildTiles().catch((error: Error) => {
    console.error(`build:tiles failed: ${error.message}`);
    process.exitCode = 1;
  });
}
