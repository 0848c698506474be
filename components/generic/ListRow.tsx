import ChevronRight from 'lucide-static/icons/chevron-right.svg';
import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {listRow} from '../../stylesheets/rows';
import {corners, TOUCH_TARGET} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {Icon, type IconShape} from './Icon';
import {Touchable} from './Touchable';

interface Props {
  icon: IconShape;
  title: string;
  detail: ReactNode;
  onPress: () => void;
  iconColor?: 'accent' | 'danger';
}

/** An edge-to-edge row that leads to another screen. */
export function ListRow({
  icon,
  title,
  detail,
  onPress,
  iconColor = 'accent',
}: Props): ReactElement {
  const styles = useStyles();
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <View style={styles.tile}>
        <Icon shape={icon} color={iconColor} size={24} />
      </View>
      <View style={styles.words}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="muted">
          {detail}
        </AppText>
      </View>
      <Icon shape={ChevronRight} color="muted" />
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  row: listRow(palette),
  tile: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: corners.picture,
    backgroundColor: palette.panel,
  },
  words: {flex: 1},
}));
