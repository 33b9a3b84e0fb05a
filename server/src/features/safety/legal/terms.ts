import { APP_NAME } from '@quadlet/core/links';
import { html, type SafeHtml } from '@remix-run/html-template';
import type { OperatorIdentity } from '../operator-identity';

export function renderTerms({ name, email }: OperatorIdentity): SafeHtml {
  return html`<p>
      ${APP_NAME} helps college students find rentals, sublets and roommates. It is run by ${name}
      (“we”). By creating an account, you agree to these terms. The
      <a href="/privacy">privacy notice</a> says what we store.
    </p>

    <h2>Your account</h2>
    <p>
      You must be a college student, and sign up with your own .edu address. Keep your password to
      yourself: you are responsible for what is done with your account.
    </p>

    <h2>What isn't allowed</h2>
    <p>We don't tolerate objectionable content or abusive behavior. You may not:</p>
    <ul>
      <li>list a place that doesn't exist, or that you have no permission to offer;</li>
      <li>
        mislead anyone about a place, its price or yourself, or use photos without permission;
      </li>
      <li>
        ask for money before a viewing, or for wires, gift cards, crypto or verification codes;
      </li>
      <li>
        exclude people by race, color, religion, national origin, sex, disability or having
        children. A sex preference for shared living space is fine;
      </li>
      <li>harass or threaten anyone, or post slurs, sexual content, spam or anything unlawful;</li>
      <li>put contact details in a name or listing, or collect other students' information.</li>
    </ul>

    <h2>Reports and bans</h2>
    <p>
      You can block anyone, and report a listing, a person or a message. We review reports, and may
      hide a listing or ban an account that breaks these terms. We mail you the reason, and you can
      appeal by writing to us. A ban stays with your email address, even if you delete your account.
    </p>

    <h2>What we don't check</h2>
    <p>
      The verified badge proves that someone could read mail at a campus address. It proves nothing
      about their identity, about a place, or about a person they post for. We don't inspect places,
      handle payments or take part in any lease. See a place before you pay, and check that the
      landlord allows a sublet.
    </p>

    <h2>Your content</h2>
    <p>
      What you post stays yours. You allow us to store it, resize it, show it to students at your
      campus and review it for safety.
    </p>

    <h2>Address data</h2>
    <p>
      Towns and ZIP codes come from <a href="https://www.geonames.org">GeoNames</a>, under
      <a href="https://creativecommons.org/licenses/by/4.0/">CC BY 4.0</a>, with some positions
      adjusted. Streets and house numbers can come from the US Census Bureau, OpenAddresses and
      <a href="https://www.openstreetmap.org/copyright">© OpenStreetMap contributors</a>.
    </p>

    <h2>Liability</h2>
    <p>
      ${APP_NAME} is provided as it is, without warranties. As far as the law allows, we are not
      liable for what users post or for agreements between them.
    </p>

    <h2>Leaving, and contact</h2>
    <p>
      You can <a href="/delete-account">delete your account</a> at any time. For questions or
      appeals, write to <a href="mailto:${email}">${email}</a>.
    </p>`;
}
