import { APP_NAME } from '@quadlet/core/links';
import { lightColors } from '@quadlet/core/palette';
import { html } from '@remix-run/html-template';
import type { Mail } from '../ports';

interface MailContent {
  to: string;
  subject: string;
  paragraphs: string[];
  action?: { label: string; url: string };
  footer?: string;
  headers?: Record<string, string>;
}

const { accent, background, onAccent, text, textMuted } = lightColors;
const bodyStyle = `margin:0;padding:32px 20px;background:${background};color:${text};font:16px/1.5 system-ui,sans-serif`;
const buttonStyle = `display:inline-block;padding:12px 24px;border-radius:12px;background:${accent};color:${onAccent};font-weight:600;text-decoration:none`;

/** Renders the text and HTML parts from one description. All content is escaped. */
export function composeMail({ paragraphs, action, footer, ...envelope }: MailContent): Mail {
  const textParts = [...paragraphs, action && `${action.label}: ${action.url}`, footer];
  const document = html`<!doctype html>
    <html lang="en">
      <body style="${bodyStyle}">
        <div style="max-width:480px;margin:auto">
          <p style="color:${accent};font-size:20px;font-weight:700">${APP_NAME}</p>
          ${paragraphs.map((paragraph) => html`<p>${paragraph}</p>`)}
          ${action && html`<p><a href="${action.url}" style="${buttonStyle}">${action.label}</a></p>`}
          ${footer && html`<p style="color:${textMuted};font-size:14px">${footer}</p>`}
        </div>
      </body>
    </html>`;
  return { ...envelope, text: textParts.filter(Boolean).join('\n\n'), html: String(document) };
}
