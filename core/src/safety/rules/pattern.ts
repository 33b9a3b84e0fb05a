import type { Signal } from './rule';

export function joinAlternatives(...patterns: string[]): string {
  return `(?:${patterns.join('|')})`;
}

/** Matches `first` and `second` in either order, at most `maxWordCount` words apart. */
export function joinNearby(first: string, second: string, maxWordCount: number): string {
  return `(?:${first} ~${maxWordCount} ${second}|${second} ~${maxWordCount} ${first})`;
}

/** A space inside an entry also matches a hyphen or nothing: "up front", "up-front", "upfront". */
function parseList(list: string): string[] {
  return list.split(',').map((entry) => entry.trim().replace(/ /g, '[ -]?'));
}

/** Matches any entry of a comma-separated list, or its plural. */
export function listWords(list: string): string {
  return `(?:${joinAlternatives(...parseList(list))}s?)`;
}

/** Matches any entry of a comma-separated list, with a regular verb ending on its first word. */
export function listVerbs(list: string): string {
  const conjugateVerb = (verb: string) =>
    verb.endsWith('e')
      ? `${verb.slice(0, -1)}(e[sd]?|ing)`
      : `${verb}(e?s|${verb.slice(-1)}?(ed|ing))?`;
  return joinAlternatives(...parseList(list).map((entry) => entry.replace(/^\w+/, conjugateVerb)));
}

/**
 * Compiles alternatives that match whole words, in any case. They are regular expressions with
 * three additions: ` ~3 ` skips up to three words, an apostrophe is optional, and no group
 * captures. Every repetition must have an upper bound, which keeps matching linear in the text.
 */
export function compileSignal(...patterns: string[]): RegExp {
  const source = joinAlternatives(...patterns)
    // In a case-insensitive pattern, V8 compiles `[^ \n]` several times faster than `\S`.
    .replace(/ ~(\d+) /g, '[,:]? (?:[^ \\n]{1,24} ){0,$1}?')
    .replace(/(?<=[a-z)(|])'/g, "'?")
    .replace(/(?<!\\)\((?!\?)/g, '(?:');
  return new RegExp(`(?<!\\w)${source}(?!\\w)`, 'gim');
}

/** Defers `compileSignal` to the first use, so that importing the rules does not slow app startup. */
export function defineSignal(...patterns: string[]): Signal {
  let regExp: RegExp | undefined;
  return { getRegExp: () => (regExp ??= compileSignal(...patterns)) };
}

export function defineWords(list: string): Signal {
  return defineSignal(listWords(list));
}
