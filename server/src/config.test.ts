import { parseConfig } from './config';

const settings = {
  DATABASE_URL: 'postgres://localhost/quadlet',
  PUBLIC_URL: 'https://quadlet.example/',
  SESSION_SECRET: 's'.repeat(32),
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'hello@quadlet.example',
};

it.each(Object.keys(settings))('names %s when it is missing', (name) => {
  expect(() => parseConfig({ ...settings, [name]: '' })).toThrow(`${name} is required`);
});

it.each([
  ['SESSION_SECRET', 'short', 'must have at least 32 characters'],
  ['PUBLIC_URL', 'quadlet.example', 'must be an http or https URL'],
  ['PORT', 'eighty', 'must be a port number'],
])('rejects %s=%s', (name, value, expectedMessage) => {
  expect(() => parseConfig({ ...settings, [name]: value })).toThrow(`${name} ${expectedMessage}`);
});

it('strips the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig(settings).PUBLIC_URL).toBe('https://quadlet.example');
});
