import { existsSync } from 'node:fs';
import path from 'node:path';
import { withSourceFiles, type SourceFile } from '../../../import-files/source-files';
import type { PlaceRecord } from './place-record';
import { readGazetteer } from './read-gazetteer';
import { readOpenAddresses } from './read-openaddresses';
import { readOsm } from './read-osm';
import { readTiger } from './read-tiger';

const SUPPORTED_FORMATS =
  'TIGER/Line ADDRFEAT (.shp), OpenAddresses (.csv), OpenStreetMap (.osm.pbf) or JSON Lines (.jsonl), zipped or not';

const getExtension = (fileName: string) => path.extname(fileName).toLowerCase();
const getDbfName = (shpName: string) => shpName.replace(/shp$/, 'dbf').replace(/SHP$/, 'DBF');

function findDbfFile(shpFile: SourceFile, files: SourceFile[]): SourceFile {
  const dbfName = getDbfName(shpFile.name);
  const dbfFile = files.find(({ name }) => name === dbfName);
  if (!dbfFile) throw new Error(`${dbfName}, which holds the street names, is missing`);
  return dbfFile;
}

/** Returns undefined for a file that holds no records, such as an archive's README. */
function createReader(
  file: SourceFile,
  files: SourceFile[],
): AsyncIterable<PlaceRecord> | undefined {
  switch (getExtension(file.name)) {
    case '.shp':
      return readTiger(file, findDbfFile(file, files));
    case '.csv':
    case '.tsv':
      // OpenAddresses collections include a table of counts for each source.
      return file.name.endsWith('-summary.csv') ? undefined : readOpenAddresses(file);
    case '.pbf':
      return readOsm(file);
    case '.json':
    case '.jsonl':
    case '.ndjson':
      return readGazetteer(file);
    default:
      return undefined;
  }
}

async function* readFiles(files: SourceFile[]): AsyncGenerator<PlaceRecord> {
  const readers = files.flatMap((file) => createReader(file, files) ?? []);
  if (readers.length === 0) throw new Error(`unknown format, expected ${SUPPORTED_FORMATS}`);
  for (const reader of readers) yield* reader;
}

/** Runs `action` on the records of the file or zip archive at `filePath`. */
export function withPlaceRecords<Result>(
  filePath: string,
  action: (records: AsyncIterable<PlaceRecord>) => Promise<Result>,
): Promise<Result> {
  return withSourceFiles(filePath, (files) => {
    const dbfPath = getDbfName(filePath);
    return getExtension(filePath) === '.shp' && existsSync(dbfPath)
      ? withSourceFiles(dbfPath, (dbfFiles) => action(readFiles([...files, ...dbfFiles])))
      : action(readFiles(files));
  });
}
