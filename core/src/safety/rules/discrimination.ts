import { NOT } from './negation';
import { IDENTITY, PERSON, protectedGroups } from './protected-groups';
import { compileSignal, joinAlternatives, type RuleSet } from './rule';

/** Words that can stand between a refusal and its object: "no [one who uses a] wheelchair". */
const LINKING_WORD = joinAlternatives(
  PERSON,
  'any(one|body)?|some(one|body)|one|those|applications?|inquiries|it|this|the|room|place|unit|out',
  "an?|to|for|with|from|in|on|of|if|me|us|you('re)?|who('s)?|that|is|are|be|has|have|having|uses?|using|needs?|wears?",
  'small|young|little|more|other|history|kind|serious|physical|mental|heavy|strong|thick',
);
const EARLIER_LIST_ITEMS = '(([\\w-]{1,15}( \\w{1,15})?(, |/)){0,3}[\\w-]{1,15}(,? n?or |/))';

const RESPOND = '(apply|bother|messag|contact|inquir|ask|reply|respond|reach)(e|ing)?';

const REFUSAL_BEFORE = joinAlternatives(
  "no|nobody|not for|isn't for|without|(any|every)(one|body) ~1 (but|except)|off limits|unsuitable|closed to|avoid(ing)?|(tired|sick) of|bad experiences? with",
  `(${NOT}|unable|refuse) ~3 (rent|leas|subleas|sublet|accept|allow|tak|consider|want|liv|shar|room|accommodat|permit|host|deal)(e|t?ing)?`,
  `${NOT} ${RESPOND}( ${RESPOND})?`,
  `${NOT} ~3 (open|available|suitable|suited|appropriate|ideal|fit|place|interested|looking|comfortable)`,
  "(must not|should not|shouldn't|cannot|can't|rather not|prefer not to) (be|have)",
);
const REFUSAL_AFTER = joinAlternatives(
  `${NOT} (be )?(allowed|welcome|accepted|permitted|considered|wanted|preferred|eligible|a (good )?fit)`,
  `${NOT} (${RESPOND}|(the place )?for you)`,
  '(look|go|apply) (elsewhere|somewhere else)|stay away|skip this|move along|keep (looking|scrolling)',
  '(be|are) (rejected|ignored|declined|denied|turned away|prohibited|banned)|deal[ -]?breakers?|a (hard )?no(-go)?(?! \\w)',
);
const PREFERENCE_BEFORE = joinAlternatives(
  '(prefer(s|red|ably|ence)?|ideally|looking for|seek(s|ing)?|wants?|wanted|priority|hoping|rather) ~5 ',
  '(only|exclusively|strictly|(must|needs? to|ha(s|ve) to|should)( be)?|(reserved|restricted|limited) (for|to)) ~3 ',
  "((would|i'd|we'd) (like|love)|need|(room|available|space) for) (an?|another|fellow) ~2 ",
  `(ideal|perfect|right) (${PERSON}|candidate|match|fit)(:| is| are| (would|will|should) be) ~3 `,
  `(only|more) ~2 comfortable ~2 with ~2 `,
  '(ideal|perfect|best|suited) for (?!brown students)(an? ~2 )?',
);
const PREFERENCE_AFTER = `( ${PERSON})?[ -]((is|are) )?(strongly |highly )?(only(?! \\d| an? )|exclusively|preferred|wanted|needed|required|(get|given) (priority|preference))`;

const SAME_GROUP_REQUEST = joinAlternatives(
  'keep it that way|(for|want|seeking|expect|prefer) (the )?same',
  'shares? (those|these|that|our) (values|beliefs|background|culture)',
);

function compileExclusion(excluded: string, preferred: string): RegExp {
  return compileSignal(
    `${REFUSAL_BEFORE} (${LINKING_WORD} ){0,6}${EARLIER_LIST_ITEMS}?(${LINKING_WORD} ){0,3}${excluded}`,
    `${excluded} ~3 ${REFUSAL_AFTER}`,
    `${excluded}[ -]free (building|home|house(hold)?|community|complex|property)`,
    `${PREFERENCE_BEFORE}${preferred}`,
    `${preferred}${PREFERENCE_AFTER}`,
    `${preferred} ~8 ${SAME_GROUP_REQUEST}`,
    `(extra|surcharge|additional|higher (rent|deposit)) ~5 (per|for each) ${excluded}`,
  );
}

export const discriminationRules: RuleSet = {
  flag: 'discrimination',
  isNegatable: true,
  lookAlikes: compileSignal(
    // The writers describe themselves, or say that anyone is welcome.
    `(i'm|i am|we're|we are) ((an?|two|three|four|both|all|\\d) ~2 )?${IDENTITY}(?! ~9 ${SAME_GROUP_REQUEST})`,
    "((i|we) (have|don't have)|there are|(i'm|i am|we're|we are) (an?|two|\\d{1,2}) ~3 with) (no )?(pets or )?(kids|children)",
    `${NOT} (mind|care|discriminate|have (a|any) (problem|issue)s?)`,
    // The words describe a place or a thing.
    '(wheelchair|handicap(ped)?|disability|disabled|kid|child|baby)[ -](access\\w{0,7}|friendly|ramps?|lift|parking|proof\\w{0,3}|care|gates?|locks?)',
    `(children|kid)[']s|kids[']|${IDENTITY} students? (center|association|union|office|services)`,
    '(walls?|paint\\w{0,3}|curtains|furniture|sheets|wash|load) ~3 (white|black|brown)s?|black and white',
    `(${IDENTITY},? ~3 )?${IDENTITY} (food|cooking|cuisine|restaurants?|grocer\\w{0,3}|markets?)`,
    'no (kids|children) (live|living|next door|upstairs|in the building so)',
    `${NOT} (allowed|permitted) (in|on|to use) the (pool|gym|hot tub|roof|sauna)`,
  ),
  rules: protectedGroups.map(({ label, excluded, preferred }) => ({
    topic: compileSignal(excluded, preferred),
    signals: [compileExclusion(excluded, preferred)],
    reason: `Fair housing law doesn't allow an ad that excludes people ${label}.`,
  })),
};
