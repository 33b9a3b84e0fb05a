import { tokenize } from 'linkifyjs';

export interface Link {
  url: string;
  host: string;
}

interface TextSegment {
  text: string;
  link?: Link;
}

/** Skips any `user@` part, which can pose as a host. React Native's `URL` does not parse it fully. */
const HOST_PATTERN = /^https?:\/\/(?:[^/\\?#]*@)?([^/\\?#:]+)/i;

/** Splits `text` at its web links. Other schemes and email addresses stay plain text. */
export function splitLinks(text: string): TextSegment[] {
  return tokenize(text).map((token) => {
    const url = token.t === 'url' ? token.toHref('https') : '';
    const host = HOST_PATTERN.exec(url)?.[1]?.toLowerCase();
    return host ? { text: token.toString(), link: { url, host } } : { text: token.toString() };
  });
}
