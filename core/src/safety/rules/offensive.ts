import { compileSignal, type RuleSet } from './rule';

const substitutesByLetter: Record<string, string> = {
  a: '[a4@*]',
  e: '[e3*]',
  g: '[g9*]',
  i: '[i1!*]',
  o: '[o0*]',
  u: '[u*]',
};

/** Lets the alternatives in `words` match with digits or symbols in place of letters. */
function allowSubstitutes(words: string): string {
  return `(${words.replace(/[a-z]/g, (letter) => substitutesByLetter[letter] ?? letter)})`;
}

const SLUR = allowSubstitutes(
  'nigger|nigga|sandnigger|faggot|fag|tranny|trannie|shemale|retard|retarded|spic|chink|wetback|beaner|raghead|towelhead|zipperhead|jigaboo|darkie|porch monkey|camel jockey|cunt',
);
/** Also names of people or places: Van Dyke, Coon Rapids, Kike for Enrique. */
const AMBIGUOUS_SLUR = allowSubstitutes(
  'dyke|coon|kike|gook|paki|jap|wop|homo|cripple|gypsy|gypsie',
);
const INSULT = "(no|you|you're a|is a|dirty|filthy|stupid|damn|fucking|those|these|bunch of)";

export const offensiveRules: RuleSet = {
  flag: 'offensive',
  isNegatable: false,
  lookAlikes: compileSignal('spic[ -](and|n|&)[ -]span', 'chinks? (in the|of light)'),
  rules: [
    {
      signals: [compileSignal(`${SLUR}[sz]?`, `${INSULT} ${AMBIGUOUS_SLUR}s?`)],
      reason: "Slurs aren't allowed.",
    },
  ],
};
