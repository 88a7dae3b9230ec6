import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import { useOrigin, useOriginStore } from '../../context/DiscoverContext';
import type { City } from '../../utils/cities';
import { Button } from '../Button';
import { CityList } from '../map/CityList';
import { LocationFailureBanner } from '../map/LocationFailureBanner';
import { SearchField } from '../SearchField';

export function OriginPicker({ onChosen }: { onChosen?: () => void }): ReactElement {
  const origin = useOrigin();
  const isLocating = useOriginStore((state) => state.isLocating);
  const locationFailure = useOriginStore((state) => state.locationFailure);
  const chooseCity = useOriginStore((state) => state.chooseCity);
  const chooseDeviceLocation = useOriginStore((state) => state.chooseDeviceLocation);
  const [searchText, setSearchText] = useState('');

  function handleCity(city: City): void {
    Keyboard.dismiss();
    chooseCity(city);
    onChosen?.();
  }

  async function handleDeviceLocation(): Promise<void> {
    if (await chooseDeviceLocation()) onChosen?.();
  }

  return (
    <>
      <SearchField placeholder="Find your city" value={searchText} onChangeText={setSearchText} />
      {searchText === '' && (
        <>
          <Button
            label="Use my location"
            icon="locate"
            variant="secondary"
            busy={isLocating}
            onPress={handleDeviceLocation}
          />
          {locationFailure && <LocationFailureBanner failure={locationFailure} />}
        </>
      )}
      <CityList
        searchText={searchText}
        selectedName={origin?.source === 'city' ? origin.cityName : undefined}
        onChoose={handleCity}
      />
    </>
  );
}
