// Defines `crypto.getRandomValues`, which uuid needs and Hermes lacks, on the system's generator.
import 'react-native-get-random-values';
import { v7 as createUuid } from 'uuid';

/** Version 7 starts with the time, so new rows are adjacent in the server's indexes. */
export function createId(): string {
  return createUuid();
}
