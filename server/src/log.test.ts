import { serializeError } from './log';

it('omits the row data of a database error', () => {
  const error = Object.assign(new Error('violates check constraint'), {
    code: '23514',
    detail: 'Failing row contains (Is it free?)',
  });

  expect(serializeError(error)).toEqual({ type: 'Error', code: '23514', stack: error.stack });
});

it('masks email addresses in the cause of an error', () => {
  const error = new Error('Send failed', { cause: new Error('550 <ana+2@nyu.edu> unknown') });

  expect(serializeError(error)).toHaveProperty(
    'cause.stack',
    expect.stringContaining('550 <<email>> unknown'),
  );
});
