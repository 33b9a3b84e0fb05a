import { createNotFoundError } from '@quadlet/core/contract/errors';
import { idParamsSchema } from '@quadlet/core/contract/fields';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Context } from '../../../context';
import type { Database } from '../../../db/database';
import type { AuditAction } from '../../../db/tables/safety';
import { describeFormError } from '../../../http/page-forms';
import { auditActionLabels } from '../labels';
import { insertAuditEntry } from './audit-log';
import { renderForm } from './components';
import { sendConsolePage, type ConsolePage } from './layout';
import { getOperator } from './operator-guard';

interface ActionResult {
  /** Written to the audit log. */
  detail: string;
  subjectId?: string;
  /** The record to log and to show next, when the action deleted its own. */
  targetId?: string;
}

export interface ConsoleAction {
  name: AuditAction;
  run: (transaction: Database, id: string, body: unknown) => Promise<ActionResult>;
}

interface ConsoleResource {
  basePath: string;
  loadPage: (request: FastifyRequest, id: string) => Promise<ConsolePage>;
  actions: ConsoleAction[];
}

const completedActionSchema = z.object({ done: z.string() }).catch({ done: '' });

export function parseResourceId({ params }: FastifyRequest): string {
  const id = idParamsSchema.safeParse(params).data?.id;
  if (!id) throw createNotFoundError();
  return id;
}

export type RenderActionForm = (action: AuditAction, fields: SafeHtml) => SafeHtml;

export function createActionFormRenderer(
  request: FastifyRequest,
  resourcePath: string,
): RenderActionForm {
  return (action, fields) => renderForm(request, `${resourcePath}/${action}`, fields);
}

/**
 * Registers `GET basePath/:id`, and `POST basePath/:id/<name>` for each action. This is the
 * console's only write path, so each action commits together with its audit entry.
 */
export function registerResource(
  scope: FastifyInstance,
  { db, clock }: Context,
  { basePath, loadPage, actions }: ConsoleResource,
): void {
  async function sendResourcePage(reply: FastifyReply, banner: SafeHtml | undefined) {
    const page = await loadPage(reply.request, parseResourceId(reply.request));
    return sendConsolePage(reply, { ...page, body: html`${banner}${page.body}` });
  }

  /** Returns the path to redirect to. */
  function runAction(request: FastifyRequest, { name, run }: ConsoleAction): Promise<string> {
    const id = parseResourceId(request);
    return db.transaction().execute(async (transaction) => {
      const { targetId = id, ...result } = await run(transaction, id, request.body);
      const targetPath = `${basePath}/${targetId}`;
      const entry = {
        operatorEmail: getOperator(request).email,
        action: name,
        targetPath,
        ...result,
      };
      await insertAuditEntry(transaction, entry, clock.now());
      return `${targetPath}?done=${name}`;
    });
  }

  scope.get(`${basePath}/:id`, (request, reply) => {
    const { done } = completedActionSchema.parse(request.query);
    const action = actions.find(({ name }) => name === done);
    const notice =
      action && html`<p class="notice" role="status">${auditActionLabels[action.name]}</p>`;
    return sendResourcePage(reply, notice);
  });

  for (const action of actions) {
    scope.post(`${basePath}/:id/${action.name}`, async (request, reply) => {
      try {
        return await reply.redirect(await runAction(request, action), 303);
      } catch (error) {
        const { status, alert } = describeFormError(error);
        return sendResourcePage(reply.code(status), alert);
      }
    });
  }
}
