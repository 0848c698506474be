import type {ReactElement, ReactNode} from 'react';
import {View} from 'react-native';
import {space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {Icon, type IconShape} from './Icon';
import {Panel} from './Panel';

interface Props {
  tone: 'caution' | 'plain';
  icon: IconShape;
  children: ReactNode;
  /** LinkButtons, shown under the text. */
  links?: ReactNode;
  corner?: ReactNode;
}

export function Notice({
  tone,
  icon,
  children,
  links,
  corner,
}: Props): ReactElement {
  const styles = useStyles();
  const isCaution = tone === 'caution';
  return (
    <Panel
      style={[
        styles.notice,
        isCaution && styles.caution,
        Boolean(links) && styles.aboveLinks,
      ]}>
      <Icon shape={icon} color={isCaution ? 'caution' : 'accent'} />
      <View style={styles.body}>
        <AppText variant="secondary" color={isCaution ? 'caution' : 'text'}>
          {children}
        </AppText>
        <View style={styles.links}>{links}</View>
      </View>
      {corner}
    </Panel>
  );
}

const useStyles = themedStyles(palette => ({
  notice: {flexDirection: 'row', gap: space.medium},
  caution: {backgroundColor: palette.cautionGround},
  // A link's tall touch target already leaves room below it.
  aboveLinks: {paddingBottom: 0},
  body: {flex: 1},
  links: {flexDirection: 'row', flexWrap: 'wrap', columnGap: space.section},
}));
