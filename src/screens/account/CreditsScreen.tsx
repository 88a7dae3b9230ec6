import type { ReactElement } from 'react';
import { AppText } from '../../components/AppText';
import { Card, CardHeader } from '../../components/Card';
import { DetailHeader } from '../../components/DetailHeader';
import { Screen, ScreenBody } from '../../components/Screen';

const CREDITS = [
  {
    icon: 'map-outline',
    title: 'GeoNames',
    text: 'City names and centres are a selection from GeoNames (geonames.org), used under the CC BY 4.0 licence (creativecommons.org/licenses/by/4.0).',
  },
  {
    icon: 'text-outline',
    title: 'Figtree',
    text: 'The typeface is by The Figtree Project Authors, used under the SIL Open Font License 1.1.',
  },
  {
    icon: 'shapes-outline',
    title: 'Ionicons',
    text: 'The icons are by Ionic, used under the MIT licence.',
  },
] as const;

export function CreditsScreen(): ReactElement {
  return (
    <Screen>
      <DetailHeader title="Credits" />
      <ScreenBody>
        {CREDITS.map(({ icon, title, text }) => (
          <Card key={title}>
            <CardHeader icon={icon} title={title} />
            <AppText variant="small" tone="inkSoft" selectable>
              {text}
            </AppText>
          </Card>
        ))}
      </ScreenBody>
    </Screen>
  );
}
