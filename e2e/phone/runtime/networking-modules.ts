import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { createConstantsModule, type EmitEvent } from './native-module';

interface BlobReference {
  blobId: string;
  offset: number;
  size: number;
}

type BlobPart = { type: 'string'; data: string } | { type: 'blob'; data: BlobReference };

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string>;
  data: { string?: string; uri?: string };
  responseType: 'text' | 'blob';
}

/** The native side of React Native's `XMLHttpRequest`, `Blob` and `FileReader` on iOS. */
export function createNetworkingModules(emitEvent: EmitEvent) {
  const contentByBlobId = new Map<string, Buffer>();
  const controllerByRequestId = new Map<number, AbortController>();

  function storeBlob(content: Buffer, blobId: string = randomUUID()): BlobReference {
    contentByBlobId.set(blobId, content);
    return { blobId, offset: 0, size: content.length };
  }

  function readBlob({ blobId, offset, size }: BlobReference): Buffer {
    const content = contentByBlobId.get(blobId);
    if (!content) throw new Error(`No blob has blobId ${blobId}`);
    return content.subarray(offset, offset + size);
  }

  async function performRequest(requestId: number, request: NativeRequest, signal: AbortSignal) {
    const { method, url, headers, data, responseType } = request;
    const file = data.uri ? await readFile(fileURLToPath(data.uri)) : undefined;
    const response = await fetch(url, { method, headers, body: file ?? data.string, signal });
    const content = Buffer.from(await response.arrayBuffer());

    if (file) emitEvent('didSendNetworkData', [requestId, file.length, file.length]);
    emitEvent('didReceiveNetworkResponse', [
      requestId,
      response.status,
      Object.fromEntries(response.headers),
      url,
    ]);
    emitEvent('didReceiveNetworkData', [
      requestId,
      responseType === 'blob' ? storeBlob(content) : content.toString(),
    ]);
  }

  return {
    Networking: {
      sendRequest(request: NativeRequest, reportRequestId: (requestId: number) => void) {
        const requestId = controllerByRequestId.size + 1;
        const controller = new AbortController();
        controllerByRequestId.set(requestId, controller);
        reportRequestId(requestId);
        performRequest(requestId, request, controller.signal).then(
          () => emitEvent('didCompleteNetworkResponse', [requestId, null, false]),
          (error) => emitEvent('didCompleteNetworkResponse', [requestId, String(error), false]),
        );
      },
      abortRequest: (requestId: number) => controllerByRequestId.get(requestId)?.abort(),
    },
    BlobModule: {
      ...createConstantsModule({ BLOB_URI_SCHEME: 'blob', BLOB_URI_HOST: null }),
      addNetworkingHandler() {},
      createFromParts(parts: BlobPart[], blobId: string) {
        const buffers = parts.map((part) =>
          part.type === 'blob' ? readBlob(part.data) : Buffer.from(part.data),
        );
        storeBlob(Buffer.concat(buffers), blobId);
      },
      release: (blobId: string) => contentByBlobId.delete(blobId),
    },
    FileReaderModule: {
      readAsText: async (blob: BlobReference) => readBlob(blob).toString(),
    },
  };
}
