import type { ReactElement } from 'react';
import { Banner } from '../../components/Banner';
import { DetailHeader } from '../../components/DetailHeader';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ResourceView } from '../../components/ResourceView';
import { Screen, ScreenBody } from '../../components/Screen';
import { ChangesCard } from '../../components/verifier/ChangesCard';
import { DecisionBar } from '../../components/verifier/DecisionBar';
import { QueueCard } from '../../components/verifier/QueueCard';
import { SubmittedProfile } from '../../components/verifier/SubmittedProfile';
import { useServices } from '../../context/ServicesContext';
import { useResource } from '../../hooks/useResource';
import type { StackScreenProps } from '../../navigation/routes';

export function VerifierShopScreen({
  navigation,
  route,
}: StackScreenProps<'VerifierShop'>): ReactElement {
  const { shopId } = route.params;
  const { api } = useServices();
  const resource = useResource(['verifier', 'shop', shopId], () => api.verifier.getShop(shopId));

  function closeScreen(): void {
    // After a slow response the verifier may already have opened another shop.
    if (navigation.isFocused()) navigation.goBack();
  }

  return (
    <Screen>
      <DetailHeader title="Check shop" />
      <OfflineBanner detail="You can decide when you’re back." />
      <ResourceView resource={resource}>
        {(shop) => (
          <>
            <ScreenBody loadState={resource}>
              <QueueCard shop={shop} />
              {shop.rejectReason && (
                <Banner tone="critical" title="Reason given" message={shop.rejectReason} />
              )}
              {shop.pendingChange && <ChangesCard approved={shop} edited={shop.pendingChange} />}
              <SubmittedProfile shop={shop} />
            </ScreenBody>
            <DecisionBar shop={shop} onDecided={closeScreen} />
          </>
        )}
      </ResourceView>
    </Screen>
  );
}
