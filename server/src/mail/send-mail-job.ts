import { z } from 'zod';
import type { Context } from '../context';
import type { Database } from '../db/database';
import { createJobHandler, enqueueJob, type Job, type JobHandler } from '../jobs/job';
import type { Mail } from '../ports';

const sendMailJob: Job<Mail> = {
  name: 'send_mail',
  payloadSchema: z.object({
    to: z.string(),
    subject: z.string(),
    text: z.string(),
    html: z.string(),
    headers: z.record(z.string(), z.string()).optional(),
  }),
};

/** The queue stores `mail` as it is, so a mail that carries a credential needs its own job. */
export function enqueueMail(db: Database, mail: Mail): Promise<void> {
  return enqueueJob(db, sendMailJob, mail);
}

export function createSendMailHandler({ mailer }: Context): JobHandler {
  return createJobHandler(sendMailJob, (mail) => mailer.sendMail(mail));
}
