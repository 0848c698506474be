import ImagePlus from 'lucide-static/icons/image-plus.svg';
import RefreshCw from 'lucide-static/icons/refresh-cw.svg';
import Trash from 'lucide-static/icons/trash-2.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {MAX_PHOTOS} from '../../models/photo';
import {corners, space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {Label} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {IconButton} from '../generic/IconButton';
import {Photo} from '../generic/Photo';
import {Touchable} from '../generic/Touchable';
import type {PhotoImport} from './usePhotoImport';

interface Props {
  names: string[];
  photoImport: PhotoImport;
  onChange: (names: string[]) => void;
}

export function PhotosField({
  names,
  photoImport: {pick, isImporting},
  onChange,
}: Props): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const room = MAX_PHOTOS - names.length;

  async function add(): Promise<void> {
    const picked = await pick(room);
    if (picked.length > 0) {
      onChange([...names, ...picked]);
    }
  }

  async function replace(old: string): Promise<void> {
    const [picked] = await pick(1);
    if (picked) {
      onChange(names.map(name => (name === old ? picked : name)));
    }
  }

  return (
    <View style={styles.field}>
      <Label>{t('entry.field.photos')}</Label>
      <View style={styles.tiles}>
        {names.map((name, index) => (
          <View key={name} style={styles.tile}>
            <Photo name={name} style={styles.photo} />
            <View style={styles.actions}>
              <IconButton
                icon={RefreshCw}
                color="accent"
                label={t('entryForm.replacePhoto', {number: index + 1})}
                disabled={isImporting}
                onPress={() => replace(name)}
              />
              <IconButton
                icon={Trash}
                color="accent"
                label={t('common.removePhoto', {number: index + 1})}
                disabled={isImporting}
                onPress={() => onChange(names.filter(other => other !== name))}
              />
            </View>
          </View>
        ))}
        {room > 0 && (
          <Touchable
            disabled={isImporting}
            onPress={add}
            style={[styles.tile, styles.add]}>
            <Icon shape={ImagePlus} color="accent" size={26} />
            <Label style={styles.centered}>{t('entryForm.addPhoto')}</Label>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  field: {gap: space.tight},
  tiles: {flexDirection: 'row', flexWrap: 'wrap', gap: space.small},
  tile: {
    width: 104,
    minHeight: 128,
    overflow: 'hidden',
    borderRadius: corners.control,
    backgroundColor: palette.panel,
  },
  photo: {flexGrow: 1},
  actions: {flexDirection: 'row', justifyContent: 'space-evenly'},
  add: {alignItems: 'center', justifyContent: 'center', gap: space.tight},
  centered: {textAlign: 'center'},
}));
