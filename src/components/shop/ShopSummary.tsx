import type { ReactElement } from 'react';
import { View } from 'react-native';
import { getDistanceKm } from '../../../domain/geo';
import { getCurrentBookedUntil, type Shop } from '../../../domain/shops';
import { useOrigin } from '../../context/DiscoverContext';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useStyles } from '../../hooks/useStyles';
import type { Origin } from '../../store/originStore';
import { formatDate } from '../../utils/formatDate';
import { formatDistance } from '../../utils/formatNumber';
import { CATEGORY_LABELS, SHOP_TYPE_LABELS } from '../../utils/labels';
import { defineStyles } from '../../utils/theme';
import { AppText } from '../AppText';
import { Badge, VerifiedBadge } from '../Badge';
import { Banner } from '../Banner';
import { OpenStatus } from '../OpenStatus';
import { PhotoCarousel } from '../photos/PhotoCarousel';
import { StatRow, type Stat } from '../StatRow';
import { getDeliveryStats, getRatingStat } from './shopStats';

const createStyles = defineStyles(({ spacing }) => ({
  identity: { gap: spacing.xs },
  title: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  name: { flex: 1 },
  categories: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm, marginTop: spacing.xs },
}));

function getDistanceStat(origin: Origin, shop: Shop): Stat {
  const value = formatDistance(getDistanceKm(origin.position, shop));
  if (origin.source === 'city') return { value, label: `from central ${origin.cityName}` };
  return { value, label: origin.source === 'device' ? 'from you' : 'from your search' };
}

export function ShopSummary({ shop }: { shop: Shop }): ReactElement {
  const styles = useStyles(createStyles);
  const origin = useOrigin();
  const bookedUntil = getCurrentBookedUntil(shop, useCurrentMinute());
  const isListed = shop.verification === 'verified';
  const firstStat = origin ? getDistanceStat(origin, shop) : getRatingStat(shop);
  return (
    <>
      <PhotoCarousel
        paths={shop.photoUrls}
        label={shop.name}
        patternSeed={shop.id}
        isPrivate={!isListed}
      />
      <View style={styles.identity}>
        <View style={styles.title}>
          <AppText variant="title" align="left" style={styles.name}>
            {shop.name}
          </AppText>
          {isListed ? <VerifiedBadge /> : <Badge label="Not listed" tone="caution" />}
        </View>
        <AppText variant="small" tone="inkFaint">
          {SHOP_TYPE_LABELS[shop.type]} · {shop.areaLabel} · <OpenStatus shop={shop} />
        </AppText>
        <View style={styles.categories}>
          {shop.categories.map((category) => (
            <Badge key={category} label={CATEGORY_LABELS[category]} />
          ))}
        </View>
      </View>
      {bookedUntil !== null && (
        <Banner
          icon="calendar-outline"
          title={`Booked until ${formatDate(bookedUntil)}`}
          message="New requests may have to wait until then."
        />
      )}
      <StatRow stats={[firstStat, ...getDeliveryStats(shop)]} />
    </>
  );
}
