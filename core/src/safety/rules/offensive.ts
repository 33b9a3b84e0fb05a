import { defineSignal, listVerbs, listWords } from './pattern';
import type { RuleSet } from './rule';

const substitutesByLetter: Record<string, string> = {
  a: '[a4@*]',
  e: '[e3*]',
  g: '[g9*]',
  i: '[i1!*]',
  o: '[o0*]',
  u: '[u*]',
};

/** Below 5, V8 unrolls each repetition, which makes a list very slow to compile. */
const MAX_LETTER_REPEAT_COUNT = 5;

/** Matches any entry of a comma-separated list, with substituted, repeated or separated letters. */
function allowObfuscation(list: string): string {
  const words = list.replace(/,\s+/g, '|');
  const substituted = words.replace(
    /[a-z]/g,
    (letter) => `${substitutesByLetter[letter] ?? letter}{1,${MAX_LETTER_REPEAT_COUNT}}`,
  );
  const separated = words.replace(/[a-z](?=[a-z])/g, '$&[ ._-]');
  return `(${substituted}|${separated})`;
}

const SLUR = allowObfuscation(`nigger, nigga, sandnigger, faggot, fag, tranny, trannie, shemale,
  retard, retarded, spic, chink, wetback, beaner, raghead, towelhead, zipperhead, jigaboo, darkie,
  porch monkey, camel jockey, chinaman, chinamen, slant eye, mongoloid, dothead, curry muncher,
  jungle bunny, pickaninny, ladyboy, poofter, libtard, fucktard, cunt, slut, whore`);
/** Also names of people or places: Van Dyke, Coon Rapids, Kike for Enrique. */
const AMBIGUOUS_SLUR = allowObfuscation(`dyke, coon, kike, gook, paki, jap, wop, homo, cripple,
  gypsy, gypsie, yid, dago, polack, redskin, squaw, spaz, tard, negroe, ching chong, injun, lesbo,
  kraut, gyppo, pikey, coolie, muzzie, midget`);
const INSULT = listWords(`no, you, you're a, is a, was a, such a, be a, he's a, she's a, dirty,
  filthy, stupid, dumb, cheap, greedy, lazy, total, damn, fucking, those, these, some, two,
  bunch of, full of, lots of, couple of, old, fat, ugly, nasty, smelly, crazy, bloody, goddamn`);

const PROFANITY = listWords(`bitch, asshole, bastard, prick, twat, dickhead, motherfucker,
  piece of shit, piece of trash, piece of garbage, skank, scum, moron, idiot, loser, pig`);

const hateSpeech = defineSignal(
  `${SLUR}[sz]?`,
  `${INSULT} ${AMBIGUOUS_SLUR}s?`,
  `(the|with|and|or|are) ${AMBIGUOUS_SLUR}s`,
  '(white|trailer|ghetto) trash(?! (bin|can|bag|included|pick))',
  'go back to (your (own )?country|where you came from)',
  'heil hitler|sieg heil',
);
const abuse = defineSignal(
  `(you|you're|you are)( (such|an?|stupid|dumb|fucking|little|ugly|fat|worthless|pathetic)){1,4} ${PROFANITY}`,
  "(i'll|i will|i'm (going to|gonna)) (find you and )?(kill|hurt|rape|stab) you|f[u*]ck (you|off|yourself)",
  'you (bitch|asshole)|kill yourself|kys|go die|hope you die',
);
const sexualAct = defineSignal(
  listWords(`sexual favor, sexual favour, sexual service, sexual act, nudes, for sex, have sex,
    with sex, friends with benefits, fwb, sexual arrangement, intimate favor, blow job`),
  `${listVerbs('sleep, hook up, cuddle, shower')} with me|share my bed(?! ?room)`,
);
const exchange = defineSignal('rent|free|discount(ed)?|exchange|return|negotiable|pay|stay');

export const offensiveRules: RuleSet = {
  flag: 'offensive',
  isNegatable: false,
  lookAlikes: defineSignal(
    'spic[ -](and|n|&)[ -]span',
    'chinks? (in the|of light)',
    '(coon|cripple|dyke|gypsy|squaw) (rapids|creek|hill|peak|valley|road|street|lane)',
    'coon (hounds?|cats?)|woops?',
  ),
  rules: [
    { signals: [hateSpeech], reason: "Slurs aren't allowed." },
    { signals: [abuse], reason: "Insults and threats aren't allowed." },
    { signals: [sexualAct, exchange], reason: "Housing can't be offered in exchange for sex." },
  ],
};
