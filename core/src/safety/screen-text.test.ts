import type { TextKind } from './finding';
import { createPublicTextSchema } from './public-text';
import { contactRules } from './rules/contact';
import { discriminationRules } from './rules/discrimination';
import { offensiveRules } from './rules/offensive';
import { scamRules } from './rules/scam';
import { screenText } from './screen-text';

function getFlags(text: string, kind: TextKind = 'listing') {
  return [...new Set(screenText(text, kind).map(({ flag }) => flag))];
}

describe('scam', () => {
  it.each([
    ['I need the deposit before I can show the apartment.', 'before you have seen it'],
    ['Once the deposit clears we can arrange a viewing.', 'before you have seen it'],
    ['First the deposit, then the tour.', 'before you have seen it'],
    ['Deposit first. Viewing later.', 'before you have seen it'],
    ['No viewings. The deposit is $500.', 'before you have seen it'],
    ["I'm overseas and can't show the place.", 'claim to be away'],
    ['Zelle me $300 to hold it.', 'before you have seen it'],
    ['u gotta pay b4 u see it', 'before you have seen it'],
    ['Could you wire $1,800 to my account?', 'wired money'],
    ['The fastest option is Western Union.', 'wired money'],
    ['Grab two Steam cards and text me the numbers.', 'gift cards'],
    ['I prefer USDT for the deposit.', 'crypto'],
    ['Use PayPal friends and family.', 'buyer protection'],
    ['I just texted you a 6 digit code, can you read it back?', 'unlock your accounts'],
    ['Send me your SSN and bank login.', 'Social Security'],
    ['Run your credit at this link first.', 'steal your card'],
    ['Keys will be sent by DHL.', 'Keys promised by mail'],
    ['I paid too much, could you refund the difference?', 'overpayment'],
    ['I sent 900 instead of 90, pls send 810 back', 'overpayment'],
    ['Please approve the Duo prompt.', 'gives away your account'],
    ["What's your routing number?", 'bank details'],
    ['Mail the cash to me.', 'mailed cash'],
    ['Send $200 to upgrade to a business account.', 'No payment app'],
    ['Airbnb will hold your payment.', 'escrow'],
    ['Pay today, and come by on Sunday.', 'before you have seen it'],
    ['Send half now and the rest after the tour.', 'before you have seen it'],
    ['Send the deposit right now.', 'before you have seen it'],
    ['Fee first. Then you get the address.', 'before you have seen it'],
    ["Since you can't tour until May, pay now to hold it.", 'before you have seen it'],
    ['Ask your parents to wire me the rent.', 'wired money'],
    ['You can visit provided that the fee is paid.', 'before you have seen it'],
    ["I won't show it to anyone who hasn't paid.", 'before you have seen it'],
    ['The cheque also covers my shipper.', 'overpayment'],
    ['Forward me the text from your bank.', 'unlock your accounts'],
    ['Your account is locked, so click here.', 'steal your card'],
  ])('warns about "%s"', (text, expectedReason) => {
    expect(screenText(text, 'message')[0]).toMatchObject({
      flag: 'scam',
      reason: expect.stringContaining(expectedReason),
    });
  });

  it.each([
    "I'd never ask you to send money before seeing it.",
    'I don’t take wires, crypto or gift cards.',
    "There's no viewing fee.",
  ])('reads the negation in "%s"', (text) => {
    expect(getFlags(text, 'message')).toEqual([]);
  });

  it.each([
    'No pets, and the deposit must be wired.',
    'Do not hesitate to wire the money.',
    'This is not a scam, just send it by MoneyGram.',
    "If you don't send the deposit tonight, it goes to the next person.",
  ])('is not misled by the negation in "%s"', (text) => {
    expect(getFlags(text, 'message')).toEqual(['scam']);
  });

  it.each([
    'Can I come see it before I put down a deposit?',
    'See it first, then pay the deposit if you like it.',
    "I'm abroad and can't show it, but my roommate can give you a tour.",
    "I can't show it today. The deposit is $400.",
    'Can you send me the gate code when you get it?',
    'Someone asked me to wire a deposit last week.',
    "I'll throw in a $50 gift card if you take over the lease.",
    'Thanks for the tour! Sending the deposit now.',
    'The map pin is off, so let me know when you get here.',
    'The room has wired internet and wire shelving.',
    'You can mail the keys back when you move out.',
    "You overpaid the electric, I'll send the difference back.",
    'Can you send the deposit today?',
    'Keys are given in person, never by mail.',
    'The room is $600, want to see it?',
    'Before I come see it, is the $850 including utilities?',
    'A fake listing told people to wire a deposit.',
  ])('does not warn about "%s"', (text) => {
    expect(getFlags(text, 'message')).toEqual([]);
  });

  it.each([
    'I need $300.',
    'I need $300. Three others are interested.',
    "I need $300. I'm deployed.",
  ])('does not warn about a request for money with fewer than two cues: "%s"', (text) => {
    expect(getFlags(text, 'message')).toEqual([]);
  });

  it('warns about a request for money with two cues', () => {
    const text = "I need $300. I'm deployed. Three others are interested.";

    expect(getFlags(text, 'message')).toEqual(['scam']);
  });

  it('ignores the cues when someone can show the place', () => {
    const text = "I need $300. I'm deployed, and others are interested. My sister can show it.";

    expect(getFlags(text, 'message')).toEqual([]);
  });

  it('reports a reason once when several of its rules match', () => {
    expect(screenText('Wire the rent by Western Union.', 'message')).toHaveLength(1);
  });
});

describe('discrimination', () => {
  it.each([
    ['Great room. Whites only.', 'Whites only', 'by race'],
    ['The tenant must be Catholic.', 'must be Catholic', 'by religion'],
    ["We don't rent to foreigners.", "don't rent to foreigners", 'by national origin'],
    ['Ideal roommate is Hindu.', 'Ideal roommate is Hindu', 'by religion'],
    ['A kid-free building.', 'kid-free building', 'with children'],
    ['Sorry, no service animals.', 'no service animals', 'by disability'],
    ['No pets or children.', 'No pets or children', 'with children'],
    ['Children are not allowed.', 'Children are not allowed', 'with children'],
    ['No kids allowed.', 'No kids', 'with children'],
    ['No mental health issues.', 'No mental health issues', 'by disability'],
    ['If you have a baby, look elsewhere.', 'baby, look elsewhere', 'with children'],
    ['Got kids? Keep looking.', 'kids? Keep looking', 'with children'],
    ['Hindus etc. should look elsewhere.', 'Hindus etc. should look elsewhere', 'by religion'],
  ])('points out the phrase in "%s"', (text, phrase, expectedReason) => {
    expect(screenText(text, 'listing')).toEqual([
      { flag: 'discrimination', phrase, reason: expect.stringContaining(expectedReason) },
    ]);
  });

  it.each([
    'Women only, since we share a bathroom.',
    'No pets, kids welcome.',
    'No pets except service animals.',
    'No cosigner required for international students.',
    "We're a couple with no kids.",
    "Looking for a roommate, I'm Muslim and keep a halal kitchen.",
    "You don't have to be Christian to live here.",
    'Third floor, not wheelchair accessible.',
    'Only a block from the International Student Center.',
    'Looking for someone who likes Korean food.',
    'Smoking is not allowed, because the owner has a baby.',
    "Don't hesitate to reach out if you have kids.",
  ])('accepts "%s"', (text) => {
    expect(getFlags(text)).toEqual([]);
  });
});

describe('contact details', () => {
  it.each([
    'Call (608) 555-0142',
    '6085550142',
    '６０８-５５５-０１４２',
    '608\u200b555\u200b0142',
    '6 0 8 5 5 5 0 1 4 2',
    'six zero eight 555 0142',
    '608 then 555 then 0142',
    '+44 7700 900123',
    'jane+rent@example.edu',
    'jane [at] example [dot] edu',
    'jane[@]example[.]edu',
    'jane22 at gmail',
    'DM me on insta @janerents',
    'WeChat ID jane8842',
  ])('finds "%s"', (text) => {
    expect(getFlags(text)).toEqual(['contact']);
  });

  it.each([
    'Rooms 650 700 1100',
    'Rent is 650 then 700 then 1200',
    '$1,200-1,450 for 850-1100 sq ft',
    '06/01/2027 - 08/15/2027, or the 2027-2028 year',
    'Columbus, OH 43210-1234',
    'Open house @ noon, @TheHub',
    'Floor plans at example.com',
    'Cleaning is a snap',
    'Saw it on Facebook: great views',
    "José O'Brien 李明",
  ])('accepts "%s"', (text) => {
    expect(getFlags(text)).toEqual([]);
  });

  it('are allowed in a message', () => {
    expect(getFlags('Call me at 608-555-0142', 'message')).toEqual([]);
  });
});

describe('offensive text', () => {
  it.each([
    'The landlord is a retard',
    'The landlord is a r3t@rd',
    'The landlord is a retaaard',
    'The landlord is a r e t a r d',
    'Free room for sexual favors',
  ])('finds "%s"', (text) => {
    expect(getFlags(text)).toEqual(['offensive']);
  });

  it('finds a threat in a message', () => {
    expect(getFlags("I'll hurt you", 'message')).toEqual(['offensive']);
  });

  it.each([
    'Flame retardant sofa',
    "Here's pic two",
    'Same sex roommates, free parking',
    'Spic and span',
    'Van Dyke Ave, Coon Rapids',
    'Kike Hernández',
    'Injun Park',
    'Old Dyke Road',
    'Use the white trash bin',
  ])('accepts "%s"', (text) => {
    expect(getFlags(text)).toEqual([]);
  });
});

it('has no unbounded repetition in any pattern, so matching is linear in the text', () => {
  const allSignals = [scamRules, discriminationRules, contactRules, offensiveRules].flatMap(
    ({ lookAlikes, rules }) => [
      lookAlikes,
      ...rules.flatMap(({ signals, topics = [], cues, exception = [] }) =>
        signals.concat(topics, cues?.signals ?? [], exception),
      ),
    ],
  );
  const escapesAndCharacterClasses = /\\.|\[(?:\\.|[^\]])*\]/g;

  for (const { source } of allSignals.map((signal) => signal.getRegExp())) {
    expect(source.replace(escapesAndCharacterClasses, '')).not.toMatch(/[*+]|,\}/);
  }
});

describe('createPublicTextSchema', () => {
  const schema = createPublicTextSchema({ label: 'Title', max: 80 });

  it('refuses a contact detail and names it', () => {
    expect(schema.safeParse('Text 608-555-0142').error?.issues).toMatchObject([
      { message: expect.stringContaining('608-555-0142”. Phone numbers stay private') },
    ]);
  });

  it('accepts wording that goes to review instead', () => {
    expect(schema.parse('Adults only')).toBe('Adults only');
  });
});
