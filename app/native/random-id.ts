// Defines `crypto.getRandomValues`, which uuid needs and Hermes lacks, on the system's generator.
import 'react-native-get-random-values';
import { v4 as createUuid } from 'uuid';

export function createId(): string {
  return createUuid();
}
