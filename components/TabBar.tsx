import type {BottomTabBarProps} from '@react-navigation/bottom-tabs';
import BookOpen from 'lucide-static/icons/book-open.svg';
import House from 'lucide-static/icons/house.svg';
import NotebookText from 'lucide-static/icons/notebook-text.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {space} from '../stylesheets/spacing';
import {themedStyles} from '../stylesheets/theme';
import {AppText} from './generic/AppText';
import {Icon} from './generic/Icon';
import {Touchable} from './generic/Touchable';

const tabs = [
  {name: 'Home', icon: House},
  {name: 'Log', icon: NotebookText},
  {name: 'Guides', icon: BookOpen},
] as const;

/** The library's own bar has a fixed height, which clips its labels at large text sizes. */
export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, {paddingBottom: insets.bottom}]}>
      {tabs.map(({name, icon}) => {
        const selected = name === state.routeNames[state.index];
        const color = selected ? 'onBar' : 'onBarMuted';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={selected}
            // VoiceOver has no word for the tab role.
            accessibilityHint={t('common.opensTab')}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}>
            <Icon shape={icon} color={color} size={24} />
            <AppText variant={selected ? 'label' : 'caption'} color={color}>
              {t(`names.tab.${name}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(palette => ({
  bar: {flexDirection: 'row', backgroundColor: palette.bar},
  tab: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    paddingTop: space.small,
    paddingBottom: space.tight,
  },
}));
