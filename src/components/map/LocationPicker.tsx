import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Position } from '../../../domain/geo';
import { useServices } from '../../context/ServicesContext';
import { useAction } from '../../hooks/useAction';
import { useStyles } from '../../hooks/useStyles';
import type { LocationFailure } from '../../services/location/locationService';
import { defineStyles } from '../../utils/theme';
import { Button } from '../Button';
import { Field } from '../Field';
import { LocationFailureBanner } from './LocationFailureBanner';
import { PinEditor } from './PinEditor';
import { PinMap } from './PinMap';

interface LocationPickerProps {
  value: Position | null;
  onChange: (position: Position) => void;
  error?: string;
}

const createStyles = defineStyles(({ spacing }) => ({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  button: { flexGrow: 1 },
}));

export function LocationPicker({ value, onChange, error }: LocationPickerProps): ReactElement {
  const styles = useStyles(createStyles);
  const { location } = useServices();
  const [isEditing, setIsEditing] = useState(false);
  const [failure, setFailure] = useState<LocationFailure | null>(null);

  function setPin(position: Position): void {
    setIsEditing(false);
    setFailure(null);
    onChange(position);
  }

  const lookup = useAction(() => location.findPosition('shopPin'), {
    onSuccess: (result) =>
      result.status === 'found' ? setPin(result.position) : setFailure(result.status),
  });

  return (
    <Field
      label="Map pin"
      hint="Customers find you by this pin. It’s most exact if you set it while at the shop."
      error={error}
    >
      {value && <PinMap position={value} />}
      <View style={styles.buttons}>
        <Button
          label="Use my location"
          icon="locate"
          variant="secondary"
          compact
          busy={lookup.isPending}
          onPress={lookup.run}
          style={styles.button}
        />
        <Button
          label={value ? 'Move pin' : 'Pick on map'}
          icon="map-outline"
          variant="secondary"
          compact
          disabled={lookup.isPending}
          onPress={() => setIsEditing(true)}
          style={styles.button}
        />
      </View>
      {failure && <LocationFailureBanner failure={failure} />}
      {isEditing && (
        <PinEditor initialPosition={value} onConfirm={setPin} onClose={() => setIsEditing(false)} />
      )}
    </Field>
  );
}
