import { compileSignal, type RuleSet } from './rule';

const substitutesByLetter: Record<string, string> = {
  a: '[a4@*]',
  e: '[e3*]',
  g: '[g9*]',
  i: '[i1!*]',
  o: '[o0*]',
  u: '[u*]',
};

/** Lets the alternatives in `words` match with substituted, repeated or separated letters. */
function allowObfuscation(words: string): string {
  const substituted = words.replace(
    /[a-z]/g,
    (letter) => `${substitutesByLetter[letter] ?? letter}{1,4}`,
  );
  const separated = words.replace(/[a-z](?=[a-z])/g, '$&[ ._-]');
  return `(${substituted}|${separated})`;
}

const SLUR = allowObfuscation(
  'nigger|nigga|sandnigger|faggot|fag|tranny|trannie|shemale|retard|retarded|spic|chink|wetback|beaner|raghead|towelhead|zipperhead|jigaboo|darkie|porch monkey|camel jockey|cunt|slut|whore',
);
/** Also names of people or places: Van Dyke, Coon Rapids, Kike for Enrique. */
const AMBIGUOUS_SLUR = allowObfuscation(
  'dyke|coon|kike|gook|paki|jap|wop|homo|cripple|gypsy|gypsie',
);
const INSULT = "(no|you|you're a|is a|dirty|filthy|stupid|damn|fucking|those|these|bunch of)";

const abuse = compileSignal(
  "f[u*]ck (you|off)|kill yourself|kys|(you|you're an?) ((stupid|dumb|fucking|little) )?(bitch|asshole)",
  "(i'll|i will|i'm (going to|gonna)) (kill|hurt|rape|stab) you",
);
const sexualAct = compileSignal(
  'sexual (favou?rs?|services|acts?)|sleep(s|ing)? with me|nudes|(for|have|with) sex|share my bed(?! ?room)',
);
const exchange = compileSignal('rent|free|discount(ed)?|exchange|return|negotiable|pay|stay');

export const offensiveRules: RuleSet = {
  flag: 'offensive',
  isNegatable: false,
  lookAlikes: compileSignal('spic[ -](and|n|&)[ -]span', 'chinks? (in the|of light)'),
  rules: [
    {
      signals: [compileSignal(`${SLUR}[sz]?`, `${INSULT} ${AMBIGUOUS_SLUR}s?`)],
      reason: "Slurs aren't allowed.",
    },
    { signals: [abuse], reason: "Insults and threats aren't allowed." },
    { signals: [sexualAct, exchange], reason: "Housing can't be offered in exchange for sex." },
  ],
};
