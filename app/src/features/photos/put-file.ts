import { commonErrors, ProblemError, problemSchema } from '@quadlet/core/contract/errors';
import { MINUTE_MS } from '@quadlet/core/dates';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;

function parseProblemError(responseText: string): ProblemError {
  try {
    const problem = problemSchema.parse(JSON.parse(responseText));
    return new ProblemError(problem, problem);
  } catch {
    return new ProblemError(commonErrors.unavailable);
  }
}

/** Uses XMLHttpRequest because React Native's `fetch` reports no upload progress. */
export function putFile(
  url: string,
  body: Blob | { uri: string },
  onProgress: (fraction: number) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open('PUT', url);
    request.timeout = UPLOAD_TIMEOUT_MS;
    request.setRequestHeader('content-type', 'image/jpeg');
    request.upload.onprogress = ({ loaded, total }) => onProgress(total > 0 ? loaded / total : 0);
    // Fires after a network error or a timeout too, with status 0.
    request.onloadend = () => {
      if (request.status === 204) resolve();
      else reject(parseProblemError(request.responseText));
    };
    request.send(body);
  });
}
