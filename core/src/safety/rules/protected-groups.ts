import { joinAlternatives, listWords } from './pattern';

export const PERSON = listWords(`person, people, folk, student, undergrad, grad, tenant, renter,
  roommate, housemate, flatmate, roomie, applicant, candidate, subletter, subtenant, resident,
  individual, professional, national, girl, gal, guy, boy, kid, man, men, woman, women, lady,
  ladies, gentleman, male, female, sister, brother, couple, family, families, household, descent,
  background, origin, heritage, faith, type, lodger, boarder, occupant, sublessee`);

const RACE = listWords(`white, black, brown, colored, caucasian, asian, south asian, east asian,
  oriental, hispanic, latino, latina, latinx, african american, african, native american,
  indigenous, arab, dark skinned, light skinned, fair skinned, mixed race, interracial, ethnic,
  minority, poc, anglo, chicano, biracial, bipoc`);
const RELIGION = listWords(`christian, catholic, protestant, baptist, evangelical, born again,
  mormon, lds, jehovah's witnesses, muslim, islamic, jew, jewish, orthodox, hindu, sikh, buddhist,
  jain, pagan, wiccan, atheist, agnostic, religious, believer, unbeliever, baptized, church goer,
  church going, god fearing, bible believing, methodist, lutheran, presbyterian, pentecostal, sunni,
  shia, heathen, godly, devout`);
const NATIONALITY = listWords(`american, european, middle eastern, middle easterner, chinese,
  indian, desi, korean, japanese, vietnamese, filipino, pakistani, bangladeshi, nepali, sri lankan,
  taiwanese, thai, indonesian, malaysian, mexican, brazilian, colombian, venezuelan, guatemalan,
  salvadoran, cuban, haitian, jamaican, dominican, puerto rican, nigerian, somali, ethiopian,
  egyptian, kenyan, ghanaian, iranian, persian, iraqi, saudi, syrian, lebanese, afghan, turkish,
  israeli, palestinian, russian, ukrainian, polish, german, french, italian, irish, british,
  canadian, telugu, tamil, gujarati, punjabi, bengali, marathi, malayali, brahmin, westerner,
  latin american, south american, caribbean, cambodian, burmese, hmong, armenian, yemeni, moroccan,
  sudanese, honduran, peruvian, romanian, australian, kannada`);
const REGION = listWords(`china, india, korea, japan, vietnam, pakistan, bangladesh, mexico,
  nigeria, iran, russia, israel, africa, asia, europe, america, middle east, abroad, overseas,
  country, countries, the us, usa, the states, united states, nepal, taiwan, iraq, syria, brazil,
  haiti`);
const LANGUAGE = `(${NATIONALITY}|english|spanish|mandarin|cantonese|hindi|urdu|farsi|arabic)`;

export const IDENTITY = joinAlternatives(RACE, RELIGION, NATIONALITY, 'international');
export const CHILD = listWords(`kid, kiddo, child, children, baby, babies, toddler, infant, newborn,
  teen, teenager, minors, little one, dependents, youngster, preschooler`);
export const SERVICE_ANIMAL = `((service|guide|seeing[ -]eye|assistance|therapy|(emotional )?support) (animal|dog)s?|esas?)`;

/** An adjective names people in "Indian students", "Indians" or "must be Indian", not "Indian food". */
function buildPeoplePattern(adjective: string): string {
  const modifier = '(grad|graduate|phd|college|male|female|vegetarian|veg|international)';
  const functionWord =
    '(only|preferred|please|like|too|to|and|or|as|since|because|who|need|this|sorry)';
  const phraseEnd = `(?= ?($|[,.;!?/\\)–—-])| ${functionWord}\\b)`;
  return `(non[ -]?)?${adjective}((?<=all[ -]\\w{1,12}) (house|home|building|apartment)|( ${modifier}){0,2} ${PERSON}|(?<=[^u]s|hindus)|${phraseEnd})`;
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
    excluded: joinAlternatives(
      buildPeoplePattern(RACE),
      listWords('minorities, of color, of colour, other race, dark skin'),
    ),
    preferred: joinAlternatives(buildPeoplePattern(RACE), '(same|own|my|our) (race|ethnicity)'),
  },
  {
    label: 'by religion',
    excluded: joinAlternatives(
      buildPeoplePattern(RELIGION),
      listWords(`islam, judaism, hinduism, hijab, hijabi, burqa, head scarf, head scarves, turban,
        yarmulke, other religion, other faith, ramadan, shabbat, christianity, buddhism`),
    ),
    preferred: joinAlternatives(
      buildPeoplePattern(RELIGION),
      `${RELIGION} (home|house|values|beliefs|morals|lifestyle|members)|christ[ -]centered|(our|my|same|of) ~1 (faith|religion)`,
      '(attends?|go(es)? to|members? of) ~2 (church|mass|mosque|temple|synagogue|bible study|sunday services?|worship|congregation|parish)',
      listWords('be saved, temple recommend, shomer shabbat'),
      '(believes? in|follow(er)?s?( of)?|loves?|accepted) (god|jesus|christ|the lord)',
    ),
  },
  {
    label: 'by national origin',
    excluded: joinAlternatives(
      buildPeoplePattern(`(${NATIONALITY}|internationals?|foreign|overseas|exchange)`),
      listWords(`foreigner, foreign born, immigrant, migrant, illegals, refugee, asylum seeker,
        non citizen, non us citizen, accent, a visa, student visa, visa holder, visas, f 1, j 1,
        h 1b, esl, non native, undocumented, broken english, foreign name`),
      `(from|born in|born outside) ~2 ${REGION}|(non[ -])?${LANGUAGE}[ -]speak(ers|ing)`,
    ),
    preferred: joinAlternatives(
      buildPeoplePattern(`(${NATIONALITY}|domestic)`),
      listWords(`citizen, citizenship, first language, native language, native speaker,
        mother tongue, passport holder, green card, permanent resident, fluent english`),
      `(us|u\\.s\\.|american|native)[ -]born|born ~3 (here|${REGION})`,
      `${LANGUAGE}[ -]speak(ers?|ing)|speaks? ~1 ${LANGUAGE}|(${PERSON}|someone|be) from ~1 ${REGION}`,
    ),
  },
  {
    label: 'by disability',
    excluded: joinAlternatives(
      SERVICE_ANIMAL,
      buildPeoplePattern('(blind|handicaps?)'),
      listWords(`disabled, disability, disabilities, handicapped, impaired, impairment,
        wheel chair user, wheel chair, crutches, cane, deaf, hard of hearing, autistic, autism,
        on the spectrum, neurodivergent, bipolar, mentally ill, depression, anxiety, ptsd, adhd,
        ocd, schizophrenia, schizophrenic, epilepsy, seizure, hiv, disorder, illness, illnesses,
        meds, medication, antidepressant, in therapy, special needs, ssi, ssdi, a walker, amputee,
        down syndrome, asperger's, epileptic, diabetic, diabetes, cancer, chronically ill,
        sick people, depressed, bpd, crazies, medicated, therapist, in recovery,
        recovering addict`),
      '(mental|psych|psychiatric|medical|mobility|chronic|health) (issue|problem|condition|aid|need|history)s?',
    ),
    preferred: joinAlternatives(
      listWords('able bodied, neurotypical, non disabled, fully mobile, sound mind'),
      '(mentally|physically) (stable|healthy|sound|fit|able)|(walk|climb|live) ~2 (unaided|unassisted)',
    ),
  },
  {
    label: 'with children',
    excluded: joinAlternatives(
      CHILD,
      listWords(`families, single mom, single mother, single dad, single father, single parent,
        student parent, pregnant, pregnancy, expecting mother, under 18, under eighteen,
        family with, parents with, new parent, expecting a, expectant`),
    ),
    preferred: joinAlternatives(
      '(adult|grown[ -]?up)s?(?=[ -]only)|(?<=(only|strictly) (for )?)(adult|grown[ -]?up)s',
      listWords('child less, child free, kid free, empty nester, adult building, adult complex'),
    ),
  },
];
