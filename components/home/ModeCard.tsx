import ChevronRight from 'lucide-static/icons/chevron-right.svg';
import FlameKindling from 'lucide-static/icons/flame-kindling.svg';
import Flame from 'lucide-static/icons/flame.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {Mode} from '../../models/enums';
import {corners, space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {Touchable} from '../generic/Touchable';
import {useStartAnalysis} from '../generic/useStartAnalysis';

const looks = {
  setup: {icon: FlameKindling, color: 'onAccent'},
  diagnose: {icon: Flame, color: 'text'},
} as const;

export function ModeCard({mode}: {mode: Mode}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const start = useStartAnalysis(mode);
  const {icon, color} = looks[mode];
  return (
    <Touchable
      aria-label={t(`names.mode.${mode}`)}
      accessibilityHint={t(`home.purpose.${mode}`)}
      onPress={start}
      style={[styles.card, styles[mode]]}>
      <View style={styles.disc}>
        <Icon shape={icon} color="ember" size={30} />
      </View>
      <View style={styles.words}>
        <AppText variant="heading" color={color}>
          {t(`names.mode.${mode}`)}
        </AppText>
        <AppText variant="secondary" color={color}>
          {t(`home.purpose.${mode}`)}
        </AppText>
      </View>
      <Icon shape={ChevronRight} color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles(palette => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 102,
    paddingVertical: space.page,
    paddingLeft: 14,
    paddingRight: space.small,
    borderRadius: corners.panel,
  },
  setup: {backgroundColor: palette.accent},
  diagnose: {backgroundColor: palette.panel},
  disc: {
    padding: space.medium,
    borderRadius: corners.pill,
    backgroundColor: palette.page,
  },
  words: {flex: 1, marginLeft: space.medium},
}));
