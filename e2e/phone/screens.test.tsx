import type { StackParams, TabParams } from '@quadlet/app/navigation/routes';
import { buildWebLink, type AppLink } from '@quadlet/core/links';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  confirmDialog,
  findStringsOutsideText,
  launchApp,
  pressControl,
} from './screens/launch-app';
import type { Seed } from './screens/seeded-server';
import { setUpSeededServer } from './screens/set-up-seeded-server';

const seed = setUpSeededServer();

type ScreenName = Exclude<keyof StackParams, 'Tabs'> | keyof TabParams;

interface ScreenCase {
  sessionName?: keyof Seed['sessions'];
  getLaunchLink?: () => AppLink;
  /** The names of the controls that lead to the screen. */
  presses?: (string | RegExp)[];
  /** The button of a dialog that `presses` opens. */
  confirmLabel?: string;
  expectedText: string | RegExp;
}

const getListingLink = (): AppLink => ({ screen: 'listing', id: seed.listingId });
const getConfirmLink = (): AppLink => ({ screen: 'confirm-listing', id: seed.listingId });
const getConversationLink = (): AppLink => ({ screen: 'conversation', id: seed.conversationId });

const LISTING_DESCRIPTION = /Quiet street/;

const screenCases: Record<ScreenName, ScreenCase> = {
  Welcome: { expectedText: 'Find your place near campus' },
  SignUp: { presses: ['Sign Up'], expectedText: 'Display name' },
  SignIn: { presses: ['Sign In'], expectedText: 'Welcome back' },
  ResetPassword: { presses: ['Sign In', 'Forgot password?'], expectedText: /code/ },
  VerifyEmail: { sessionName: 'unverified', expectedText: "I've verified" },
  CampusConfirm: { sessionName: 'verified', expectedText: 'Lakeside University' },
  Browse: { sessionName: 'seeker', expectedText: /\$900/ },
  Map: { sessionName: 'seeker', presses: ['Map'], expectedText: '$900' },
  Saved: { sessionName: 'seeker', presses: ['Saved'], expectedText: /\$900/ },
  Chats: { sessionName: 'seeker', presses: [/^Chats/], expectedText: /Is it free\?/ },
  Profile: {
    sessionName: 'poster',
    presses: ['Profile'],
    expectedText: 'Sunny room near the library',
  },
  ListingDetail: {
    sessionName: 'seeker',
    getLaunchLink: getListingLink,
    expectedText: LISTING_DESCRIPTION,
  },
  ListingEditor: {
    sessionName: 'poster',
    getLaunchLink: getListingLink,
    presses: ['Edit'],
    expectedText: 'Title',
  },
  ConfirmListing: {
    sessionName: 'poster',
    getLaunchLink: getConfirmLink,
    expectedText: 'Yes, still available',
  },
  Conversation: {
    sessionName: 'poster',
    getLaunchLink: getConversationLink,
    expectedText: 'Is it free?',
  },
  RoommateProfile: {
    sessionName: 'seeker',
    getLaunchLink: getConversationLink,
    presses: ['Chat options', 'View profile'],
    expectedText: 'Habits',
  },
  RoommateProfileEditor: {
    sessionName: 'seeker',
    presses: ['Profile', /roommate profile/i],
    expectedText: 'Year',
  },
  Report: {
    sessionName: 'seeker',
    getLaunchLink: getListingLink,
    presses: [/^Report/],
    expectedText: /scam/i,
  },
  BlockedUsers: {
    sessionName: 'seeker',
    presses: ['Profile', 'Blocked people'],
    expectedText: /blocked/,
  },
  NotificationSettings: {
    sessionName: 'seeker',
    presses: ['Profile', /^Notification settings/],
    expectedText: 'Push notifications',
  },
  CampusSettings: {
    sessionName: 'seeker',
    presses: ['Profile', 'My campus'],
    expectedText: 'Lakeside University',
  },
  EditName: {
    sessionName: 'seeker',
    presses: ['Profile', 'Edit name'],
    expectedText: 'Display name',
  },
  ChangePassword: {
    sessionName: 'seeker',
    presses: ['Profile', 'Change password'],
    expectedText: 'New password',
  },
  DeleteAccount: {
    sessionName: 'seeker',
    presses: ['Profile', 'Delete Account'],
    expectedText: 'Password',
  },
  ClosingMessage: {
    sessionName: 'closingPoster',
    getLaunchLink: () => ({ screen: 'confirm-listing', id: seed.closingListingId }),
    presses: ['Mark Rented'],
    confirmLabel: 'Mark Rented',
    expectedText: /Sam/,
  },
};

test.each(Object.entries(screenCases))('%s renders', async (_name, screenCase) => {
  const { sessionName, getLaunchLink, presses = [], confirmLabel, expectedText } = screenCase;
  await launchApp(seed.serverUrl, {
    session: sessionName && seed.sessions[sessionName],
    launchUrl: getLaunchLink && buildWebLink(seed.serverUrl, getLaunchLink()),
  });

  for (const name of presses) await pressControl(name);
  if (confirmLabel) await confirmDialog(confirmLabel);

  expect(await screen.findAllByText(expectedText)).not.toHaveLength(0);
  expect(findStringsOutsideText()).toEqual([]);
});

test('the calendar renders inside the filter sheet', async () => {
  await launchApp(seed.serverUrl, { session: seed.sessions.seeker });

  await pressControl(/^Filters/);
  await pressControl(/^Available from/);

  expect(await screen.findByText('28')).toBeOnTheScreen();
});

test('a link that is opened while signed out opens its screen after sign-in', async () => {
  await launchApp(seed.serverUrl, { launchUrl: buildWebLink(seed.serverUrl, getListingLink()) });

  await pressControl('Sign In');
  fireEvent.changeText(await screen.findByLabelText(/email/i), seed.sessions.seeker.profile.email);
  fireEvent.changeText(screen.getByLabelText('Password'), seed.password);
  await pressControl('Sign In');

  expect(await screen.findByText(LISTING_DESCRIPTION)).toBeOnTheScreen();
});

test('a notification that launches the app opens its conversation', async () => {
  await launchApp(seed.serverUrl, {
    session: seed.sessions.poster,
    launchNotification: getConversationLink(),
  });

  expect(await screen.findByText('Is it free?')).toBeOnTheScreen();
});

test('a notification opens its conversation over another one', async () => {
  const device = await launchApp(seed.serverUrl, {
    session: seed.sessions.poster,
    launchNotification: getConversationLink(),
  });
  await screen.findByText('Is it free?');

  act(() => device.openNotification({ screen: 'conversation', id: seed.otherConversationId }));

  expect(await screen.findByText('Are pets allowed?')).toBeOnTheScreen();
  expect(screen.queryByText('Is it free?')).not.toBeOnTheScreen();
});
