/** The introduction of the OpenAPI document, in Markdown. */
export const API_DESCRIPTION = `
Sign in with \`POST /sessions\`, and send its \`token\` as \`Authorization: Bearer <token>\`.

To publish a listing:

1. \`POST /listings/{id}\` with a new UUID and the listing's fields.
2. For each photo, \`POST /listings/{id}/photos/{photoId}/upload-url\` with a new UUID, then \`PUT\` the file to \`uploadUrl\`.
3. \`PATCH /listings/{id}\` with \`{"photoIds": [...], "status": "active"}\`.

A paged list returns \`{items, nextCursor}\`. Pass \`nextCursor\` as \`cursor\` until it is null.

An error is an RFC 9457 problem document with a stable \`code\`. For invalid input, \`fields\` has a message for each field.
`.trim();
