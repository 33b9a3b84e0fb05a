import { useEffect, useRef } from 'react';
import { DEMO_OPERATOR_EMAIL, DEMO_PASSWORD, DEMO_STUDENT_EMAILS } from '../demo/accounts';
import { onDeviceCommand, type DeviceCommand } from './device-state';
import type { HostSettings } from './host-settings';

/** The desktop layout: the app at phone size, beside the demo sign-ins and the mailbox. */
export function Workbench({
  deviceName,
  settings,
}: {
  deviceName: string;
  settings: HostSettings;
}) {
  const phoneRef = useRef<HTMLIFrameElement>(null);
  const [seekerEmail, posterEmail] = DEMO_STUDENT_EMAILS;

  function sendCommand(command: DeviceCommand) {
    phoneRef.current?.contentWindow?.postMessage(command);
  }

  useEffect(() => onDeviceCommand(sendCommand), []);

  return (
    <main className="workbench">
      <iframe ref={phoneRef} className="phone" title="App" src={location.href} />
      <aside>
        <section>
          <h1>Quadlet on {deviceName}</h1>
          <p>Sign up with any .edu address, or sign in to the demo campus:</p>
          <dl>
            <dt>Seeker</dt>
            <dd>
              <code>{seekerEmail}</code>
            </dd>
            <dt>Poster</dt>
            <dd>
              <code>{posterEmail}</code>
            </dd>
            <dt>Operator</dt>
            <dd>
              <code>{DEMO_OPERATOR_EMAIL}</code>
              <a href={`${settings.serverUrl}/console`} target="_blank">
                Console
              </a>
            </dd>
            <dt>Password</dt>
            <dd>
              <code>{DEMO_PASSWORD}</code>
            </dd>
          </dl>
          <button onClick={() => sendCommand({ type: 'open-settings' })}>Device settings</button>
          <a href="/" target="_blank">
            Open another phone
          </a>
        </section>
        <iframe title="Mailbox" src={settings.mailboxUrl} />
      </aside>
    </main>
  );
}
