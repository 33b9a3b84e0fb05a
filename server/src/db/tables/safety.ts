import type { Timestamp } from './common';

export interface SafetyTables {
  blocks: { blockerId: string; blockedId: string; createdAt: Timestamp };
}
