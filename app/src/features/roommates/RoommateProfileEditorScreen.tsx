import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { useOwnRoommateProfile } from './queries';
import { RoommateProfileForm } from './RoommateProfileForm';

export function RoommateProfileEditorScreen() {
  const query = useOwnRoommateProfile();
  if (query.data) return <RoommateProfileForm profile={query.data.profile} />;
  return (
    <Screen>
      <QueryView query={query} />
    </Screen>
  );
}
