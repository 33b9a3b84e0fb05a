import { getFieldErrors } from '../contract/errors';
import { collegeEmailSchema, getEmailKey } from './email';
import { signUpSchema, type SignUpInput } from './inputs';

function getSignUpErrors(overrides: Partial<SignUpInput>) {
  const input = { email: 'ana@nyu.edu', password: 'blue-kettle-9', displayName: 'Ana' };
  const { error } = signUpSchema.safeParse({ ...input, ...overrides });
  return error ? getFieldErrors(error) : {};
}

describe('email', () => {
  it.each(['ana@nyu.edu', 'ana@g.ucla.edu', "o'brien+rent@psu.edu"])('accepts %s', (email) => {
    expect(getSignUpErrors({ email })).toEqual({});
  });

  it.each([
    'ana@gmail.com',
    'a@nyu.edu.example.com',
    'a@myedu',
    'a@uni.edu.au',
    'a@.edu',
    'a@gmail.com,b@nyu.edu',
    'a@gmail.com\nb@nyu.edu',
    'a\0@nyu.edu',
    '',
  ])('rejects %j', (email) => {
    expect(getSignUpErrors({ email })).toEqual({ email: 'Use your college .edu email' });
  });

  it('is trimmed and lower-cased', () => {
    expect(collegeEmailSchema.parse(' Ana@NYU.EDU ')).toBe('ana@nyu.edu');
  });

  it('is compared without its +tag', () => {
    expect(getEmailKey('ana+2+3@nyu.edu')).toBe('ana@nyu.edu');
  });
});

describe('password', () => {
  it.each([8, 128])('accepts %i characters', (length) => {
    expect(getSignUpErrors({ password: 'x'.repeat(length) })).toEqual({});
  });

  it.each([7, 129])('rejects %i characters', (length) => {
    expect(getSignUpErrors({ password: 'x'.repeat(length) })).toHaveProperty('password');
  });
});

describe('display name', () => {
  it.each(['A', '🏠'.repeat(41), 'ana@nyu.edu', 'Ana 608-555-0123', 'deleted USER'])(
    'rejects %s',
    (displayName) => {
      expect(getSignUpErrors({ displayName })).toHaveProperty('displayName');
    },
  );
});
