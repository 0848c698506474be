import LocateFixed from 'lucide-static/icons/locate-fixed.svg';
import MapPin from 'lucide-static/icons/map-pin.svg';
import X from 'lucide-static/icons/x.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {coordinatesOf} from '../../models/entryRules';
import type {EntryFields} from '../../models/logEntry';
import {AppText} from '../generic/AppText';
import {Button} from '../generic/Button';
import {Icon} from '../generic/Icon';
import {IconButton} from '../generic/IconButton';
import {Panel} from '../generic/Panel';
import {useAnnouncement} from '../generic/useAnnouncement';
import type {FormLocation} from './useLocation';

interface Props {
  fields: EntryFields;
  location: FormLocation;
  onRemove: () => void;
}

export function LocationField({
  fields,
  location,
  onRemove,
}: Props): ReactElement {
  const {t} = useTranslation();
  const coordinates = coordinatesOf(fields);
  const {outcome} = location;
  const problem =
    outcome === 'denied' || outcome === 'unavailable'
      ? t(`entryForm.locationProblem.${outcome}`)
      : undefined;
  useAnnouncement(problem);

  if (coordinates) {
    return (
      <Panel style={styles.found}>
        <Icon shape={MapPin} color="accent" />
        <AppText style={styles.coordinates}>{coordinates}</AppText>
        <IconButton
          icon={X}
          color="muted"
          label={t('entryForm.removeLocation')}
          onPress={onRemove}
        />
      </Panel>
    );
  }
  return (
    <>
      {outcome !== 'denied' && (
        <Button
          kind="secondary"
          icon={LocateFixed}
          label={t('entryForm.useLocation')}
          busy={location.isReading}
          onPress={location.read}
        />
      )}
      {problem !== undefined && (
        <AppText variant="secondary" color="muted">
          {problem}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  found: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: 0,
  },
  coordinates: {flex: 1},
});
