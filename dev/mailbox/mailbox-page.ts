import { APP_LINK_PATH } from '@quadlet/core/links';
import { sendPage } from '@quadlet/server/http/page';
import { html } from '@remix-run/html-template';
import type { FastifyInstance } from 'fastify';
import { URL_PATTERN, type ReceivedMail } from './smtp-inbox';

const MAX_SHOWN_MAILS = 50;

const renderHead = (mailCount: number) => html`
  <style>
    body {
      padding: 16px;
    }
    header {
      display: none;
    }
    h1 {
      margin-top: 0;
      font-size: 20px;
    }
    h2 {
      margin: 0;
      font-size: 16px;
    }
    article {
      margin-bottom: 12px;
      padding: 16px;
      border: 1px solid var(--border);
      border-radius: 16px;
      background: var(--surface);
      font-size: 14px;
    }
    article p {
      margin: 8px 0 0;
      white-space: pre-line;
      overflow-wrap: anywhere;
    }
  </style>
  <script>
    // Beside a device, an app link goes to that device, as it would on a phone.
    addEventListener('click', (event) => {
      const url = event.target.href;
      if (parent === window || !url?.includes('${APP_LINK_PATH}')) return;
      event.preventDefault();
      parent.postMessage({ type: 'open-url', url }, '*');
    });
    setInterval(async () => {
      const response = await fetch('/mails/count');
      if ((await response.json()) !== ${mailCount}) location.reload();
    }, 1000);
  </script>
`;

function renderMail({ to, subject, text, links }: ReceivedMail) {
  const body = text
    .split(URL_PATTERN)
    .map((part) =>
      links.includes(part) ? html`<a href="${part}" target="_blank">${part}</a>` : part,
    );
  return html`<article>
    <h2>${subject}</h2>
    <span class="muted">To ${to}</span>
    <p>${body}</p>
  </article>`;
}

export function registerMailboxPage(http: FastifyInstance, mails: ReceivedMail[]): void {
  http.get('/mails/count', () => mails.length);
  http.get('/', (_request, reply) => {
    const articles = mails.slice(-MAX_SHOWN_MAILS).reverse().map(renderMail);
    const emptyText = html`<p class="muted">
      No mail yet. Sign up with any .edu address, and it arrives here.
    </p>`;
    return sendPage(reply, {
      title: 'Mailbox',
      head: renderHead(mails.length),
      body: articles.length > 0 ? html`${articles}` : emptyText,
    });
  });
}
