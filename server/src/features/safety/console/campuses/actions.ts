import { campusNameSchema } from '@quadlet/core/campuses/new-campus';
import { createNotFoundError } from '@quadlet/core/contract/errors';
import { idSchema } from '@quadlet/core/contract/fields';
import { z } from 'zod';
import type { Database } from '../../../../db/database';
import { parseForm } from '../../../../http/page-forms';
import { eduDomainSchema } from '../../../campuses/domains';
import {
  addCampusDomain,
  approveCampus,
  dismissCampusReports,
  mergeCampuses,
  moveCampus,
  renameCampus,
} from '../../../campuses/management';
import { getCampusSummary } from '../../../campuses/summaries';
import type { ConsoleAction } from '../resource';

function createCoordinateSchema(label: string, maxDegrees: number) {
  const message = `${label} must be a number from -${maxDegrees} to ${maxDegrees}`;
  return z
    .string(message)
    .trim()
    .min(1, message)
    .transform(Number)
    .pipe(z.number(message).min(-maxDegrees, message).max(maxDegrees, message));
}

const renameFormSchema = z.object({ name: campusNameSchema });
const domainFormSchema = z.object({ domain: eduDomainSchema });
const mergeFormSchema = z.object({ targetId: idSchema });
const moveFormSchema = z.object({
  lat: createCoordinateSchema('Latitude', 90),
  lon: createCoordinateSchema('Longitude', 180),
});

export async function requireCampus(db: Database, universityId: string) {
  const campus = await getCampusSummary(db, universityId);
  if (!campus) throw createNotFoundError();
  return campus;
}

/** Each audit detail names the campus, which a later merge can delete. */
export const campusActions: ConsoleAction[] = [
  {
    name: 'approve_campus',
    async run(transaction, id) {
      const campus = await requireCampus(transaction, id);
      await approveCampus(transaction, id);
      return { detail: campus.name };
    },
  },
  {
    name: 'rename_campus',
    async run(transaction, id, body) {
      const { name } = parseForm(renameFormSchema, body);
      const campus = await requireCampus(transaction, id);
      await renameCampus(transaction, id, name);
      return { detail: `${campus.name} to ${name}` };
    },
  },
  {
    name: 'move_campus',
    async run(transaction, id, body) {
      const { lat, lon } = parseForm(moveFormSchema, body);
      const campus = await requireCampus(transaction, id);
      await moveCampus(transaction, id, { lat, lon });
      return { detail: `${campus.name}, from ${campus.lat}, ${campus.lon} to ${lat}, ${lon}` };
    },
  },
  {
    name: 'add_campus_domain',
    async run(transaction, id, body) {
      const { domain } = parseForm(domainFormSchema, body);
      const campus = await requireCampus(transaction, id);
      await addCampusDomain(transaction, id, domain);
      return { detail: `${domain} to ${campus.name}` };
    },
  },
  {
    name: 'dismiss_campus_reports',
    async run(transaction, id) {
      const campus = await requireCampus(transaction, id);
      await dismissCampusReports(transaction, id);
      return { detail: campus.name };
    },
  },
  {
    name: 'merge_campuses',
    async run(transaction, sourceId, body) {
      const { targetId } = parseForm(mergeFormSchema, body);
      const source = await requireCampus(transaction, sourceId);
      const target = await requireCampus(transaction, targetId);
      await mergeCampuses(transaction, { sourceId, targetId });
      return { detail: `${source.name} into ${target.name}`, targetId };
    },
  },
];
