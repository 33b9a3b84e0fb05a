import { joinAlternatives } from './rule';

export const PERSON = joinAlternatives(
  '(person|student|tenant|renter|(room|house|flat)mate|roomie|applicant|subletter|resident|individual)s?',
  '(girl|guy|boy|sister|brother|male|female|couple|professional|national|household|home|undergrad|grad)s?',
  'people|folks|(wo)?m[ae]n|lad(y|ies)|famil(y|ies)|descent|background|origin|heritage|faith',
);

const RACE = joinAlternatives(
  'white|black|brown|colored|caucasian|((south|east) )?asian|oriental|hispanic|latin[oax]',
  'african([ -]american)?|native american|arab',
);
const RELIGION = joinAlternatives(
  'christian|catholic|protestant|baptist|evangelical|mormon|lds|muslim|islamic|jew|jewish',
  'hindu|sikh|buddhist|jain|atheist|religious|believer|church-?go(er|ing)|god-fearing',
);
const NATIONALITY = joinAlternatives(
  'american|european|middle eastern(er)?|chinese|indian|desi|korean|japanese|vietnamese|filipino',
  'pakistani|bangladeshi|nepali|taiwanese|mexican|brazilian|colombian|venezuelan|cuban|haitian',
  'puerto rican|nigerian|somali|ethiopian|iranian|iraqi|saudi|syrian|afghan|turkish|israeli',
  'palestinian|russian|ukrainian|polish|german|french|italian|irish|british|canadian',
  'telugu|tamil|gujarati|punjabi|bengali|marathi|malayali|thai|indonesian|malaysian|persian|egyptian|kenyan|ghanaian|jamaican|dominican',
);
const REGION = joinAlternatives(
  'china|india|korea|japan|vietnam|pakistan|mexico|nigeria|iran|russia|israel|africa|asia|europe',
  '(latin|south|central) america|the middle east|abroad|overseas|(an)?other countr(y|ies)',
  'outside (of )?the (usa?|country|states)',
);
const LANGUAGE = '(english|spanish|chinese|mandarin|cantonese|hindi|telugu|tamil|korean|arabic)';

export const IDENTITY = joinAlternatives(RACE, RELIGION, NATIONALITY, 'international');

/** An adjective names people in "Indian students", "Indians" or "must be Indian", not "Indian food". */
function buildPeoplePattern(adjective: string): string {
  const phraseEnd =
    '(?= ?($|[,.;!/\\)–—-])| (only|preferred|please|pls|like|too|to|and|or|as|since|because)\\b)';
  return `(non-?)?${adjective}(( (grad|graduate|college|male|female|vegetarian|veg|international))? ${PERSON}|s|${phraseEnd})`;
}

interface ProtectedGroup {
  /** Completes "excludes people …". */
  label: string;
  /** People whom an ad may not turn away. */
  excluded: string;
  /** People whom an ad may not ask for, since that turns the others away. */
  preferred: string;
}

export const protectedGroups: ProtectedGroup[] = [
  {
    label: 'by race',
    excluded: `(${buildPeoplePattern(RACE)}|minorities|(people|persons?) of colou?r|other races)`,
    preferred: `(${buildPeoplePattern(RACE)}|(same|own) (race|ethnicity))`,
  },
  {
    label: 'by religion',
    excluded: `(${buildPeoplePattern(RELIGION)}|hijabi?s?|head ?scar(f|ves)|turbans?|other (religions|faiths))`,
    preferred: joinAlternatives(
      buildPeoplePattern(RELIGION),
      '(shares? (our|my)|same) ~1 (faith|religion)|(attends?|go(es)? to) (church|mass|mosque|temple)',
      'believes? in (god|jesus)',
    ),
  },
  {
    label: 'by national origin',
    excluded: joinAlternatives(
      buildPeoplePattern(`(${NATIONALITY}|international|foreign|overseas|exchange)`),
      `(foreigner|immigrant|refugee|non-?(us )?citizen|visa holder|accent)s?|(${PERSON}|one|anyone|nobody) from ${REGION}`,
      `on (an? )?(student |f-?1 )?visas?|f-?1 students|non[ -](native|english)[ -](english )?speak(ers|ing)|from ${REGION}|${LANGUAGE} speakers`,
    ),
    preferred: joinAlternatives(
      buildPeoplePattern(`(${NATIONALITY}|domestic)`),
      `${LANGUAGE} as ~1 (first|native) language|your (first|native) language`,
      `(?<!senior )citizens?|(us|u\\.s\\.|american|native)[ -]born|born (and raised )?(here|in (the usa?|the united states|america|this country))`,
      `${LANGUAGE}[ -]speak(ers?|ing)|speak ~1 ${LANGUAGE}|(${PERSON}|someone) from ${REGION}`,
    ),
  },
  {
    label: 'by disability',
    excluded: joinAlternatives(
      buildPeoplePattern('(disabled|handicapped|deaf|blind(?!s)|autistic|bipolar|mentally ill)'),
      'disabilit(y|ies)|handicaps|wheelchairs?( users?)?|autism|depression|anxiety|ptsd|adhd|schizophrenia|hiv|(psych\\w{0,6} )(meds|medications?)|antidepressants|special needs',
      '(mental|psychiatric|medical|mobility|chronic|health)( health)? (illness(es)?|(issue|problem|condition|disorder|aid|impairment)s?)',
      '(service|guide|assistance|(emotional )?support) (animal|dog)s?|esas?',
    ),
    preferred:
      '(able[ -]bodied|neurotypical|non-?disabled|(mentally|physically) (stable|healthy|sound|fit|able))',
  },
  {
    label: 'with children',
    excluded: joinAlternatives(
      '(kid|toddler|infant|newborn|teenager|little one)s?|child(ren)?|bab(y|ies)|minors|families',
      'single (mom|mother|dad|father|parent)s?|student parents|pregnan(t|cy)|expecting mothers|under (18|eighteen)',
    ),
    preferred:
      '(adults(?= only)|adult(?=[ -]only)|(?<=only )adults|child-?less|(child|kid)[ -]?free|empty nesters|(no|without) (kids|children))',
  },
];
