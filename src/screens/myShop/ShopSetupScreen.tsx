import type { ReactElement } from 'react';
import { Button } from '../../components/Button';
import { MY_SHOP_KEY, ShopForm } from '../../components/myShop/ShopForm';
import { OfflineBanner } from '../../components/OfflineBanner';
import { ResourceView } from '../../components/ResourceView';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/TabHeader';
import { useServices } from '../../context/ServicesContext';
import { useResource } from '../../hooks/useResource';
import type { TabScreenProps } from '../../navigation/routes';

export function ShopSetupScreen({ navigation }: TabScreenProps<'ShopSetup'>): ReactElement {
  const { api } = useServices();
  const resource = useResource(MY_SHOP_KEY, api.myShop.getShop);
  const shop = resource.data;
  return (
    <Screen>
      <TabHeader
        title={shop === null ? 'Set up your shop' : 'Your shop'}
        right={
          shop?.verification === 'verified' && (
            <Button
              label="View profile"
              icon="eye-outline"
              variant="secondary"
              compact
              onPress={() => navigation.navigate('ShopProfile', { shopId: shop.id })}
            />
          )
        }
      />
      <OfflineBanner detail="You can save when you’re back." />
      <ResourceView resource={resource}>{(data) => <ShopForm shop={data} />}</ResourceView>
    </Screen>
  );
}
