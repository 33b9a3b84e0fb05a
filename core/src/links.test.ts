import { buildSchemeLink, buildWebLink, parseAppLink } from './links';

const link = { screen: 'verify', id: 'aB3_-x' } as const;

it('parses a web link', () => {
  expect(parseAppLink(buildWebLink('https://quadlet.example', link))).toEqual(link);
});

it('parses a custom-scheme link', () => {
  expect(parseAppLink(buildSchemeLink(link))).toEqual(link);
});

it('returns null for an unknown screen', () => {
  expect(parseAppLink('https://quadlet.example/open/unknown/1')).toBeNull();
});
