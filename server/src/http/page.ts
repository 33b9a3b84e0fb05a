import formbody from '@fastify/formbody';
import helmet from '@fastify/helmet';
import { APP_NAME } from '@quadlet/core/links';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { hash } from 'node:crypto';
import { pageStyles } from './page-styles';

const styleElement = html.raw`<style>${pageStyles}</style>`;

/** Prepares a Fastify scope for HTML pages: form bodies, and a content policy with no scripts. */
export async function registerPageSupport(scope: FastifyInstance): Promise<void> {
  await scope.register(formbody);
  await scope.register(helmet, {
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: ["'none'"],
        styleSrc: ["'self'", `'sha256-${hash('sha256', pageStyles, 'base64')}'`],
        imgSrc: ["'self'", 'data:'],
        formAction: ["'self'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    },
  });
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, hide: true };
  });
}

interface PageContent {
  title: string;
  body: SafeHtml;
  /** Extra elements for `<head>`, such as a stylesheet link. */
  head?: SafeHtml;
  /** Shown beside the product name. */
  navigation?: SafeHtml;
}

export function sendPage(
  reply: FastifyReply,
  { title, body, head, navigation }: PageContent,
): FastifyReply {
  const document = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · ${APP_NAME}</title>
        ${styleElement} ${head}
      </head>
      <body>
        <header><strong>${APP_NAME}</strong>${navigation}</header>
        <main>
          <h1>${title}</h1>
          ${body}
        </main>
      </body>
    </html>`;
  return reply
    .header('cache-control', 'no-store')
    .type('text/html; charset=utf-8')
    .send(String(document));
}
