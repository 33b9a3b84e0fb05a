import { QueryView } from '../../ui/QueryView';
import { Screen } from '../../ui/Screen';
import { Skeleton } from '../../ui/Skeleton';
import { typography } from '../../ui/theme';
import { SignOutButton } from '../accounts/SignOutButton';
import { CAMPUS_MAP_HEIGHT } from './CampusCard';
import { ChooseCampusForm } from './ChooseCampusForm';
import { NewCampusForm } from './NewCampusForm';
import { useCampusOptions } from './queries';

const skeleton = (
  <>
    <Skeleton width="75%" height={typography.display.lineHeight} />
    <Skeleton />
    <Skeleton width="60%" />
    <Skeleton height={CAMPUS_MAP_HEIGHT} radius="lg" />
  </>
);

export function CampusConfirmScreen() {
  const query = useCampusOptions();
  if (!query.data) {
    return (
      <Screen>
        <QueryView query={query} skeleton={skeleton} />
        {!query.isFetching && <SignOutButton />}
      </Screen>
    );
  }

  const { domain, campuses, suggestedName } = query.data;
  const [largestCampus] = campuses;
  return largestCampus ? (
    <ChooseCampusForm domain={domain} campuses={campuses} defaultCampus={largestCampus} />
  ) : (
    <NewCampusForm domain={domain} suggestedName={suggestedName} />
  );
}
