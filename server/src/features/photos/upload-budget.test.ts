import { commonErrors } from '@quadlet/core/contract/errors';
import { createUploadBudget, MEGABYTE } from './upload-budget';

test('an owner past their share is refused, while another owner is admitted', () => {
  const budget = createUploadBudget();
  budget.reserveBytes('ana', 64 * MEGABYTE);
  expect(() => budget.reserveBytes('ana', 1)).toThrow(commonErrors.rateLimited.title);
  expect(() => budget.reserveBytes('ben', 1)).not.toThrow();
});

test('a full node refuses every owner', () => {
  const budget = createUploadBudget();
  for (const ownerId of ['ana', 'ben', 'cho', 'dev']) budget.reserveBytes(ownerId, 64 * MEGABYTE);
  expect(() => budget.reserveBytes('eli', 1)).toThrow(commonErrors.unavailable.title);
});

test('released bytes can be reserved again', () => {
  const budget = createUploadBudget();
  const releaseBytes = budget.reserveBytes('ana', 64 * MEGABYTE);
  releaseBytes();
  expect(() => budget.reserveBytes('ana', 64 * MEGABYTE)).not.toThrow();
});
