import { DELETED_USER_NAME } from '@quadlet/core/accounts/inputs';
import { APP_NAME } from '@quadlet/core/links';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { OperatorIdentity } from '../operator-identity';
import { CLOSED_CASE_RETENTION_DAYS } from '../sweep-job';

const storedData = html`<h2>What we store</h2>
  <ul>
    <li>
      <strong>Account:</strong> your college email, display name, campus, the date you joined and
      hashes of your password and of the links and codes that we mail you. A sign-in lasts until 90
      days after its last use. A sign-up that is never verified is deleted after 7 days.
    </li>
    <li>
      <strong>Listings:</strong> what you enter, with the address, the pin and the approximate
      points that stand in for your pins, and the first name of anyone you post for. We remove
      location and camera data from photos, and keep a fingerprint of each to detect copies.
    </li>
    <li>
      <strong>Chats:</strong> your messages and viewing times, how far you have read, and what you
      have muted or archived. They are not end-to-end encrypted.
    </li>
    <li>
      <strong>Your choices:</strong> saved listings and searches, which notifications you were sent,
      your roommate profile if you make one, notification settings and your phone's push token.
    </li>
    <li>
      <strong>Safety:</strong> whom you block, the reports and campus corrections that you send, a
      copy of whatever is reported or flagged, and what we decided.
    </li>
    <li>
      <strong>Abuse limits:</strong> counts of attempts, under your account or a keyed hash of your
      email or IP address, for about a day. Our request logs hold no address or message text.
    </li>
  </ul>
  <p>
    Your phone's location is used only on your phone, to show you on the map. Your phone also keeps
    recent results, drafts and unsent messages until you sign out, and a token that shows that it
    has signed in before. We show no ads, use no analytics and sell nothing about you.
  </p>`;

const recipients = html`<h2>Who sees it</h2>
  <ul>
    <li>
      <strong>Students at your campus</strong> see your display name, when you joined, your roommate
      profile and your published listings, at a point 150 to 300 meters from the real one. They see
      your email or street address only if you send it in a chat.
    </li>
    <li>
      <strong>Our moderators</strong> see what was reported or flagged, whose it is and who reported
      it. Their tools show a message only when it has been reported, and can look up a ban by email
      address. Listings are checked automatically for scam or discriminatory wording, copied photos
      and very low prices, and a person decides what happens. Scam warnings in chats are worked out
      on your phone.
    </li>
    <li>
      <strong>Service providers</strong> host our servers and deliver our mail. Notifications,
      including the text of a message, pass through Google's Firebase Cloud Messaging and, on an
      iPhone, through Apple. Maps come from Apple or Google, who see the area that you view.
    </li>
  </ul>`;

const deletion = html`<h2>Download or delete it</h2>
  <p>
    Profile has “Download my data” and “Delete Account”. You can also
    <a href="/delete-account">delete your account on the web</a>. That erases your email, name,
    password, listings, photos, saved items, roommate profile, blocks and settings. These stay:
  </p>
  <ul>
    <li>
      Your chats, which the other person can still read, with your messages labelled
      “${DELETED_USER_NAME}”.
    </li>
    <li>
      A bare record of the account and of each listing, such as its price and dates, with no name,
      text or address. A campus that you added stays too.
    </li>
    <li>
      Reports by or about you, with their copies, until ${CLOSED_CASE_RETENTION_DAYS} days after we
      close them, or for as long as a ban or a hidden listing rests on them. So does a photo of
      yours that we kept as evidence that someone copied it. Our log of moderators' decisions stays.
    </li>
    <li>
      If you are banned or have open reports against you, a keyed hash of your email. It carries
      only those over to a new account with the same address, and is deleted once neither applies.
    </li>
  </ul>
  <p>
    A mail that we can't deliver is retried for about four days, and then deleted. Deleted data can
    also remain in backups until they are replaced.
  </p>`;

export function renderPrivacyNotice({ name, email }: OperatorIdentity): SafeHtml {
  return html`<p>
      ${APP_NAME} is run by ${name} (“we”). We use your data to run the service and to keep it safe.
      For any question or request about it, write to <a href="mailto:${email}">${email}</a>.
    </p>
    ${storedData}${recipients}${deletion}`;
}
