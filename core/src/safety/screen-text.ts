import type { Finding, TextFlag, TextKind } from './finding';

const rules: { flag: TextFlag; pattern: RegExp; reason: string }[] = [
  {
    flag: 'scam',
    pattern: /\b(?:wire|western union|gift cards?|bitcoin)\b/i,
    reason: "This kind of payment can't be undone.",
  },
  {
    flag: 'discrimination',
    pattern: /\bno (?:kids|children|international students)\b|\b(?:christians?|whites?) only\b/i,
    reason: "Fair housing law doesn't allow ads that exclude people this way.",
  },
  {
    flag: 'contact',
    pattern: /[\w.]{1,64}@\w+\.\w+|\(?\d{3}\)?[ .-]?\d{3}[ .-]?\d{4}/,
    reason: 'Contact details stay private. Students can reach you in chat.',
  },
];

export function screenText(text: string, kind: TextKind): Finding[] {
  return rules.flatMap(({ flag, pattern, reason }) => {
    const phrase = kind === 'listing' || flag === 'scam' ? pattern.exec(text)?.[0] : undefined;
    return phrase ? [{ flag, phrase, reason }] : [];
  });
}
