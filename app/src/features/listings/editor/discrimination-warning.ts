import { screenText } from '@quadlet/core/safety/screen-text';

/** Quotes each phrase that excludes people, with the reason. Undefined when there is none. */
export function getDiscriminationWarning(listing: { title: string; description: string }) {
  const warnings = screenText(`${listing.title}\n${listing.description}`, 'listing')
    .filter(({ flag }) => flag === 'discrimination')
    .map(({ phrase, reason }) => `“${phrase}”: ${reason}`);
  return warnings.length > 0 ? warnings.join('\n') : undefined;
}
