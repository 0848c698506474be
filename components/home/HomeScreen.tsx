import Siren from 'lucide-static/icons/siren.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {Title} from '../generic/AppText';
import {LinkButton} from '../generic/LinkButton';
import {Page, Section} from '../generic/Page';
import {TabScreen} from '../generic/Screen';
import type {TabProps} from '../routes';
import {ModeCard} from './ModeCard';
import {RecentFires} from './RecentFires';
import {Unfinished} from './Unfinished';

export function HomeScreen({navigation}: TabProps<'Home'>): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  return (
    <TabScreen>
      <Page>
        <Section>
          <Title>{t('home.title')}</Title>
          <ModeCard mode="setup" />
          <ModeCard mode="diagnose" />
        </Section>
        <Unfinished />
        <RecentFires />
      </Page>
      <View style={styles.emergency}>
        <LinkButton
          icon={Siren}
          color="danger"
          label={t('home.emergency')}
          onPress={() => navigation.navigate('Emergency')}
        />
      </View>
    </TabScreen>
  );
}

const useStyles = themedStyles(palette => ({
  emergency: {
    paddingHorizontal: space.page,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
}));
