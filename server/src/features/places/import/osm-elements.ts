import { pipeline } from 'node:stream';
import { OSMTransform } from 'osm-pbf-parser-node';
import type { SourceFile } from '../../../import-files/source-files';

const TAG_NAMES = [
  'name',
  'highway',
  'place',
  'addr:housenumber',
  'addr:street',
  'addr:city',
  'addr:state',
  'addr:postcode',
] as const;

export type OsmTags = Partial<Record<(typeof TAG_NAMES)[number], string>>;

export type OsmElement = { id: number; tags?: OsmTags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
  // The file's header.
  | { type: undefined }
);

/** Streams the blocks of an .osm.pbf file, in which nodes precede ways and ways precede relations. */
export async function* readOsmBlocks(file: SourceFile): AsyncGenerator<OsmElement[]> {
  const tagNames = [...TAG_NAMES];
  const parser = new OSMTransform(
    { withTags: { node: tagNames, way: tagNames, relation: tagNames } },
    { readableHighWaterMark: 1 },
  );
  // The parser throws from `write`, which `pipeline` catches only when its source is an iterator.
  pipeline((await file.openStream()).iterator(), parser, () => undefined);
  try {
    yield* parser;
  } catch (error) {
    throw new Error('not an OpenStreetMap PBF file, or a truncated one', { cause: error });
  }
}
