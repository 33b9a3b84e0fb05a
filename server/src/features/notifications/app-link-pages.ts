import { idParamsSchema } from '@quadlet/core/contract/fields';
import { APP_LINK_PATH, APP_NAME, buildSchemeLink } from '@quadlet/core/links';
import { html } from '@remix-run/html-template';
import type { FastifyInstance } from 'fastify';
import { sendPage } from '../../http/page';

/** The accounts feature serves the page of the `verify` link. */
const screens = ['listing', 'conversation', 'saved-search', 'confirm-listing'] as const;

/** Serves the links that open in a browser. The pages read no data, so they disclose none. */
export function registerAppLinkPages(scope: FastifyInstance): void {
  for (const screen of screens) {
    scope.get(`${APP_LINK_PATH}${screen}/:id`, (request, reply) => {
      const params = idParamsSchema.safeParse(request.params).data;
      if (!params) {
        return sendPage(reply.code(404), {
          title: "This link doesn't work",
          body: html`<p>Check that the whole link was copied.</p>`,
        });
      }
      const schemeLink = buildSchemeLink({ screen, id: params.id });
      return sendPage(reply, {
        title: `Open this in ${APP_NAME}`,
        body: html`<p>${APP_NAME} is for verified students, and each campus sees only its own.</p>
          <p><a class="button" href="${schemeLink}">Open the app</a></p>
          <p class="muted">On a computer? Open this link on the phone that has ${APP_NAME}.</p>`,
      });
    });
  }
}
