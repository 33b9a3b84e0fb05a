import { z } from 'zod';
import { profileSchema } from '../accounts/profile';
import type { EndpointTable } from '../contract/endpoint';
import { idSchema } from '../contract/fields';
import { campusOptionsSchema } from './campus-options';
import { campusReportSchema } from './campus-report';
import { campusErrors } from './errors';
import { newCampusSchema } from './new-campus';

export const campusEndpoints = {
  getCampusOptions: {
    method: 'GET',
    path: '/me/campus-options',
    summary: 'List the campuses that match the email domain',
    access: 'verifiedEmail',
    output: campusOptionsSchema,
  },
  confirmCampus: {
    method: 'PUT',
    path: '/me/campus',
    summary: 'Join one of the campuses that match the email domain',
    access: 'verifiedEmail',
    body: z.object({ universityId: idSchema }),
    output: profileSchema,
    errors: [campusErrors.alreadyConfirmed],
  },
  createCampus: {
    method: 'POST',
    path: '/campuses',
    summary: 'Create and join a provisional campus for an unknown email domain',
    access: 'verifiedEmail',
    body: newCampusSchema,
    output: profileSchema,
    errors: [campusErrors.alreadyConfirmed, campusErrors.domainKnown],
  },
  leaveCampus: {
    method: 'DELETE',
    path: '/me/campus',
    summary: 'Leave the campus in order to choose again',
    output: profileSchema,
    errors: [campusErrors.inUse],
  },
  reportCampus: {
    method: 'POST',
    path: '/me/campus/reports',
    summary: "Report a mistake in the campus's name or pin",
    body: campusReportSchema,
  },
} as const satisfies EndpointTable;
