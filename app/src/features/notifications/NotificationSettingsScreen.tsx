import {
  UNREAD_MAIL_DELAY_MINUTES,
  type NotificationSettings,
} from '@quadlet/core/notifications/settings';
import { useIsOnline } from '../../services';
import { Card, Divider } from '../../ui/Card';
import { SwitchRow } from '../../ui/form/SwitchRow';
import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { PushStatusBanner } from './PushStatusBanner';
import { useNotificationSettings, useUpdateNotificationSetting } from './queries';

const pushKinds = [
  { name: 'messagesEnabled', label: 'Messages', hint: 'When someone writes to you' },
  {
    name: 'viewingRemindersEnabled',
    label: 'Viewing reminders',
    hint: 'Before a viewing you agreed to',
  },
  { name: 'searchAlertsEnabled', label: 'Saved searches', hint: 'When a new listing matches' },
  { name: 'priceDropsEnabled', label: 'Price drops', hint: 'When a saved listing gets cheaper' },
] as const;

function SettingSwitches({ settings }: { settings: NotificationSettings }) {
  const isOnline = useIsOnline();
  const updateSetting = useUpdateNotificationSetting();
  const getSwitchProps = (name: keyof NotificationSettings) => ({
    value: settings[name],
    onChange: (isEnabled: boolean) => updateSetting({ name, isEnabled }),
    isDisabled: !isOnline,
  });

  return (
    <>
      <Section title="On your phone">
        <Card>
          <SwitchRow label="Push notifications" {...getSwitchProps('pushEnabled')} />
          {settings.pushEnabled && (
            <>
              <Divider />
              {pushKinds.map(({ name, label, hint }) => (
                <SwitchRow key={name} label={label} hint={hint} {...getSwitchProps(name)} />
              ))}
            </>
          )}
        </Card>
      </Section>
      <Section title="By push and email">
        <Card>
          <SwitchRow
            label="Listing reminders"
            hint="To check that yours is still available"
            {...getSwitchProps('listingRemindersEnabled')}
          />
        </Card>
      </Section>
      <Section title="By email">
        <Card>
          <SwitchRow
            label="Unread messages"
            hint={`One email after ${UNREAD_MAIL_DELAY_MINUTES} minutes, if no notification reached your phone`}
            {...getSwitchProps('unreadMailEnabled')}
          />
        </Card>
      </Section>
    </>
  );
}

export function NotificationSettingsScreen() {
  const settingsQuery = useNotificationSettings();
  return (
    <Screen>
      <PushStatusBanner />
      <QueryView query={settingsQuery}>
        {(settings) => <SettingSwitches settings={settings} />}
      </QueryView>
    </Screen>
  );
}
