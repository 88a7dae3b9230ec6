import type { ReactElement } from 'react';
import type { SearchPage } from '../../services/search/searchPage';
import { formatCount, formatDistance } from '../../utils/formatNumber';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Card } from '../Card';

interface PausedSearchCardProps {
  page: SearchPage;
  hasMatches: boolean;
  isResuming: boolean;
  onResume: () => void;
}

export function PausedSearchCard({
  page: { searchedKm, checkedShopCount },
  hasMatches,
  isResuming,
  onResume,
}: PausedSearchCardProps): ReactElement {
  const extent =
    searchedKm === null
      ? `among the top ${formatCount(checkedShopCount, 'shop')}`
      : `within ${formatDistance(searchedKm)}`;
  return (
    <Card>
      <AppText variant="small" tone="inkSoft" align="center">
        {`${hasMatches ? 'That’s every match' : 'No match so far'} ${extent}.`}
      </AppText>
      <Button label="Look further" variant="secondary" busy={isResuming} onPress={onResume} />
    </Card>
  );
}
