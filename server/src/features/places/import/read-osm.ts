import type { Point } from '@quadlet/core/geo';
import type { SourceFile } from '../../../import-files/source-files';
import { createNodeIndex, type NodeIndex } from './node-index';
import { readOsmBlocks, type OsmTags } from './osm-elements';
import { createPointRange, parseHouseNumber, type PlaceRecord } from './place-record';

/** A building's center is the mean of at most this many of its corners, which bounds the memory. */
const MAX_CORNER_COUNT = 16;
const AREA_TYPES = new Set(['neighbourhood', 'quarter', 'suburb']);
/** Separates "4802;4816" and "113-115", but not Queens's "35-12". */
const HOUSE_NUMBER_SEPARATOR = /[;,]|-(?=\s*\d{3})/;

const hasAddress = (tags: OsmTags) => Boolean(tags['addr:housenumber'] && tags['addr:street']);
const isNamedStreet = (tags: OsmTags) => Boolean(tags.highway && tags.name);

/** Returns the nodes whose mean is the way's position: a building's corners, or a street's middle. */
function selectNodeIds(nodeIds: number[], tags: OsmTags): number[] {
  if (hasAddress(tags)) {
    const cornerIds = [...new Set(nodeIds)];
    const stride = Math.ceil(cornerIds.length / MAX_CORNER_COUNT);
    return cornerIds.filter((_id, index) => index % stride === 0);
  }
  const middleIndex = Math.floor(nodeIds.length / 2);
  return isNamedStreet(tags) ? nodeIds.slice(middleIndex, middleIndex + 1) : [];
}

/** A building with a courtyard is a relation. Its address is keyed here by its outer way's id. */
async function readRelationAddresses(file: SourceFile): Promise<Map<number, OsmTags>> {
  const tagsByWayId = new Map<number, OsmTags>();
  for await (const block of readOsmBlocks(file)) {
    for (const { members, tags = {} } of block.filter((element) => element.type === 'relation')) {
      const outerWay = members.find(({ type, role }) => type === 'way' && role !== 'inner');
      if (outerWay && hasAddress(tags)) tagsByWayId.set(outerWay.ref, tags);
    }
  }
  return tagsByWayId;
}

async function readRequiredNodeIds(
  file: SourceFile,
  tagsByWayId: Map<number, OsmTags>,
): Promise<number[]> {
  const nodeIds: number[] = [];
  for await (const block of readOsmBlocks(file)) {
    for (const way of block.filter((element) => element.type === 'way')) {
      nodeIds.push(...selectNodeIds(way.refs, { ...tagsByWayId.get(way.id), ...way.tags }));
    }
  }
  return nodeIds;
}

/** Returns undefined when the extract was cut so that none of the nodes is in it. */
function getMeanPoint(nodeIds: number[], nodeIndex: NodeIndex): Point | undefined {
  const points = nodeIds.flatMap((nodeId) => nodeIndex.getPoint(nodeId) ?? []);
  if (points.length === 0) return undefined;
  return {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lon: points.reduce((sum, { lon }) => sum + lon, 0) / points.length,
  };
}

function createAddressRecords(tags: OsmTags, point: Point): PlaceRecord[] {
  const [name] = tags['addr:street']?.split(';') ?? [];
  if (!name) return [];
  return (tags['addr:housenumber']?.split(HOUSE_NUMBER_SEPARATOR) ?? []).map((houseNumber) => ({
    kind: 'street',
    name,
    city: tags['addr:city'],
    state: tags['addr:state'],
    zip: tags['addr:postcode'],
    point,
    range: createPointRange(parseHouseNumber(houseNumber), point),
  }));
}

function* createNodeRecords(tags: OsmTags, point: Point): Generator<PlaceRecord> {
  yield* createAddressRecords(tags, point);
  if (tags.name && AREA_TYPES.has(tags.place ?? '')) yield { kind: 'area', name: tags.name, point };
}

function* createWayRecords(
  tags: OsmTags,
  nodeIds: number[],
  nodeIndex: NodeIndex,
): Generator<PlaceRecord> {
  const point = getMeanPoint(selectNodeIds(nodeIds, tags), nodeIndex);
  if (!point) return;
  yield* createAddressRecords(tags, point);
  if (tags.name && tags.highway) yield { kind: 'street', name: tags.name, point };
}

/** Reads `file` three times, so that it holds the positions of only the nodes that it needs. */
export async function* readOsm(file: SourceFile): AsyncGenerator<PlaceRecord> {
  const tagsByWayId = await readRelationAddresses(file);
  const nodeIndex = createNodeIndex(await readRequiredNodeIds(file, tagsByWayId));

  for await (const block of readOsmBlocks(file)) {
    for (const element of block) {
      if (element.type === 'node') {
        const point = { lat: element.lat, lon: element.lon };
        nodeIndex.setPoint(element.id, point);
        if (element.tags) yield* createNodeRecords(element.tags, point);
      } else if (element.type === 'way') {
        yield* createWayRecords(
          { ...tagsByWayId.get(element.id), ...element.tags },
          element.refs,
          nodeIndex,
        );
      }
    }
  }
}
