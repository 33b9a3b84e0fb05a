import { NOT } from './negation';
import { defineSignal, joinAlternatives, joinNearby, listVerbs, listWords } from './pattern';
import { CHILD, IDENTITY, PERSON, protectedGroups, SERVICE_ANIMAL } from './protected-groups';
import type { Rule, RuleSet } from './rule';

/** Words that can stand between "no" and its object: "no [one who uses a] wheelchair". */
const LINKING_WORD = joinAlternatives(
  PERSON,
  listWords(`one, anyone, those, application, inquiries, a, an, the, with, from, in, on, of, who,
    that, is, are, has, have, use, using, need, wear, small, young, little, loud, noisy, crying,
    screaming, more, other, history, serious, physical, mental, heavy, strong, thick, foreign,
    psych, practicing, devout, orthodox, w/, room for`),
);
const EARLIER_LIST_ITEMS = '([\\w-]{1,15}( \\w{1,15})?(,? n?or |, |/)){0,4}';
const NONE =
  '(no|zero|0|nobody|without|(any|every)(one|body) ~1 but|(any|every|all)(one|body)? ~4 except)';

const ACCEPT = joinAlternatives(
  listVerbs(`rent, lease, sublease, sublet, accept, allow, permit, take, consider, want, welcome,
    host, accommodate, prefer, live here, live with, like having, share with, room with, deal with,
    handle, tolerate, trust, suit, do, look for, like, entertain, approve, work for, work with,
    bring`),
  listWords(`open, available, eligible, suitable, suited, appropriate, ideal, interested,
    comfortable, ok, okay, keen, fan, set up, equipped, meant`),
);
const REFUSAL = joinAlternatives(
  `(${NOT}|unable|no longer) ~3 ${ACCEPT}|${NOT} for|(must not|cannot|can't|shouldn't) (be|have)`,
  listVerbs(`refuse, reject, decline, denied, ignore, prohibit, ban, exclude, avoid, turn away,
    turn down, deny, forbid, forbidden, barred, disqualify, pass over, pass on, evict, skip`),
  listWords(`rather not, prefer not, decided against, off limits, unsuitable, unwelcome, ineligible,
    closed to, tired of, sick of, done with, bad experience, had problems, had issues, deal breaker,
    no go, hard no, is a no, are a no, surcharge, charged double, charged extra, pay extra,
    pay more, in the trash, denial, rejection, automatic no, hard pass, bad luck, had trouble,
    fed up, uncomfortable, pay double, double deposit, to the bin, much hassle`),
);
const RESPOND = listVerbs(`apply, bother, message, contact, inquire, reply, respond, reach out,
  work out`);
const HOME = listWords('place, house, home, room, apartment, unit, building, spot, listing');
/** Sends the reader away, so it applies to a group named anywhere in its sentence. */
const DISMISSAL = joinAlternatives(
  `${NOT} ~2 ${RESPOND}`,
  `${NOT} ~4 (fit|match|for you|to work|your ${HOME}|${HOME} for)`,
  listWords(`elsewhere, somewhere else, another place, something else, stay away, stay out,
    skip this, move along, keep looking, keep scrolling, scroll past, no thanks, save your time,
    waste your time, move on, steer clear, out of luck, wrong place, sorry no, won't work,
    stop messaging`),
);

// Sharing one copy of a group's long pattern keeps the compiled expression small.
const PROHIBITION_PREFIX = joinAlternatives(
  `${NONE} ${EARLIER_LIST_ITEMS}(${LINKING_WORD} ){0,6}`,
  `(nobody|no one|no ${PERSON}) (with|who|that|on|suffering) ~4 `,
  `(who|that) (${NOT}|(is|are|do|does) not) ~2 `,
  '(extra|additional|higher) ~5 (per|for each) ',
  'no ~5 (includes|including|even|goes for|means|applies to) ~1 ',
);
const PROHIBITION_SUFFIX = joinAlternatives(
  " (are not|aren't)(?=[.!,]|$)",
  ' pay ~1 (more|extra)',
  `\\?\\n(\\w{1,9} ~2 )?${DISMISSAL}`,
  `[ -]free ${listWords('building, home, house, household, community, complex, property, zone')}`,
);

const PREFERENCE = joinAlternatives(
  listVerbs(`prefer, look for, search for, seek, want, hope, require, reserve for, restrict to,
    limit to`),
  listWords(`only, exclusively, strictly, preferably, preference, priority, ideal, ideally, rather,
    must, please be, should, need, has to, have to, would like, would love, perfect for, best for,
    suited, proof of, available to a, available for a, room for a, room is for, meant for`),
);
const PREFERRED = joinAlternatives(
  'only(?! \\d| an? )',
  listWords(`exclusively, preferred, wanted, needed, required, a must, priority, preference,
    first pick, first dibs`),
);
const SAME_GROUP_REQUEST = joinAlternatives(
  '(keep|keeping|stay) ~2 (that|this) way|(for|want|seeking|expect|prefer|be) (the )?same',
  'shares? (those|these|that|our) (values|beliefs|background|culture)|(should|must|to) be,? (one )?too',
);

const RESIDENTS = "(i'm|i am|we're|we are|join|be living with|be sharing with)";
const COUNT = '(an?|two|three|four|both|all|\\d)';
const GROUP = `(${CHILD}|${SERVICE_ANIMAL}|families|${IDENTITY}( ${PERSON})?)`;
const WELCOME = listWords(`welcome, welcomed, ok, okay, fine, allowed, accepted, exempt,
  encouraged`);
const OBJECTION = listVerbs(`mind, care, matter, discriminate, problem, issue, preference,
  restriction, need to, have to, require, just, only, limit, turn away, refuse, hesitate, wait,
  considered pets`);
const NUISANCE = listWords('pet, dog, cat, smoking, smoker, parties, noise');
const FACILITY = listWords(`access, accessible, accessibility, friendly, ramp, lift, parking, proof,
  proofed, care, gate, lock, pool, food, cooking, cuisine, restaurant, grocer, grocery, groceries,
  market, student center, student association, student union, student office, student services`);

const lookAlikes = defineSignal(
  // The writers describe themselves or their neighbors.
  `${RESIDENTS} (${COUNT} ~2 )?${IDENTITY}(?! ~9 ${SAME_GROUP_REQUEST})|(i|we) speak`,
  `((i|we|neighbors) (have|don't have)|there are|${RESIDENTS} ${COUNT} ~3 with) (no |an? )?(pets or )?${CHILD}`,
  `${CHILD} ((live|living)(?! with you| here)|next door|upstairs|downstairs|in the (neighbor\\w{1,4}|building so))`,
  // The group is welcome, unlike in "no kids allowed".
  `${GROUP}(?<!\\b(no|only|n?or) ([\\w/]{1,15} ){0,3}[\\w/]{1,15})( (are|is|always|very|all|totally|of course)){0,3} ${WELCOME}`,
  `(except|excluding|exception|other than|aside from|besides|unless|apply to) ~4 ${SERVICE_ANIMAL}`,
  `(${NOT}|no)( (have|an?|any|really|be)){0,2} ${OBJECTION}`,
  // The words describe a place or a thing.
  `${NOT} (allow|accept|want|take) ${NUISANCE}(?! ?[,/]| n?or| and)`,
  `(wheelchair|handicap(ped)?|disability|disabled|${CHILD}|(${IDENTITY} ~3 )?${IDENTITY})[ -]${FACILITY}`,
  "(children|kid)[']s|kids[']|senior citizens?|brown students|black and white",
  '((walls?|paint|painted|curtains|furniture|sheets|wash|load) ~3 |available in )(white|black|brown)s?',
  `(?<!adults )only (a |a few |\\w{1,5} )?${listWords('minute, min, block, mile, step')}`,
  `${NOT} (allowed|permitted) (in|on|to use) the (pool|gym|hot tub|roof|sauna)`,
);

const dismissal = defineSignal(DISMISSAL);
const sameGroupRequest = defineSignal(SAME_GROUP_REQUEST);

const rules = protectedGroups.flatMap(({ label, excluded, preferred }): Rule[] => {
  const reason = `Fair housing law doesn't allow an ad that excludes people ${label}.`;
  const prohibition = defineSignal(PROHIBITION_PREFIX + excluded, excluded + PROHIBITION_SUFFIX);
  const refusal = defineSignal(joinNearby(REFUSAL, excluded, 7));
  const preference = defineSignal(
    `${PREFERENCE} ~6 ${preferred}`,
    `${preferred}(-| ~2 )${PREFERRED}`,
  );
  const group = defineSignal(excluded, preferred);
  const topics = [group];
  return [
    { topics, signals: [prohibition], reason },
    { topics, signals: [refusal], scope: 'clause', reason },
    { topics, signals: [preference], scope: 'clause', reason },
    { topics, signals: [group, dismissal], scope: 'sentence', reason },
    { topics, signals: [group, sameGroupRequest], scope: 'sentence', reason },
  ];
});

export const discriminationRules: RuleSet = {
  flag: 'discrimination',
  isNegatable: false,
  lookAlikes,
  rules,
};
