import { createTextSchema } from '../contract/fields';
import { findRefusedPhrase } from './screen-text';

/** For text that a whole campus can read: also refuses contact details and slurs. */
export function createPublicTextSchema(rule: Parameters<typeof createTextSchema>[0]) {
  return createTextSchema(rule).superRefine((text, context) => {
    // Text that is already invalid, for example too long, is not worth screening.
    if (context.issues.length > 0) return;
    const finding = findRefusedPhrase(text);
    if (finding) context.addIssue(`Remove “${finding.phrase}”. ${finding.reason}`);
  });
}
