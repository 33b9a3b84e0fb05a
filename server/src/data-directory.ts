/** server/data. This module runs from src/ or, compiled, from dist/: both are beside it. */
export const dataDirectory = new URL('../data/', import.meta.url);
