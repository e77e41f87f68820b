import { queryOptions, useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { TileFiles } from '@device/map';
import { useViews } from '@hooks/useServices';
import {
  decodeManifest,
  decodeVectorTile,
  type TilePack,
  type VectorFeature,
} from '@models/basemap';
import { getVectorTilePath, MANIFEST_PATH } from '@models/tilePack';

/** The pack is part of the app, so a file is read once and never invalidated. */
function buildFileQuery<Json, Data>(files: TileFiles, path: string, decode: (json: Json) => Data) {
  return queryOptions({
    queryKey: ['tilePack', path],
    queryFn: async () => decode(JSON.parse(await files.readText(path))),
    staleTime: Infinity,
    structuralSharing: false,
  });
}

/** Undefined while the pack loads, and if it cannot be read: the map then shows only its grid. */
export function useTilePack(): TilePack | undefined {
  return useQuery(buildFileQuery(useViews().map.tileFiles, MANIFEST_PATH, decodeManifest)).data;
}

function selectLoadedTiles(results: UseQueryResult<VectorFeature[]>[]): VectorFeature[][] {
  return results.map((result) => result.data ?? []);
}

/** Returns the features of each tile that has loaded. */
export function useVectorTiles(tileKeys: string[]): VectorFeature[][] {
  const { tileFiles } = useViews().map;
  return useQueries({
    queries: tileKeys.map((key) =>
      buildFileQuery(tileFiles, getVectorTilePath(key), decodeVectorTile),
    ),
    combine: selectLoadedTiles,
  });
}
