import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {articles} from '../../assets/guides';
import {space} from '../../stylesheets/spacing';
import {Disclaimer} from '../advice/Disclaimer';
import {AppText, Heading, Label, Title} from '../generic/AppText';
import {EdgeToEdge, Page, Section} from '../generic/Page';
import {Screen} from '../generic/Screen';
import type {ScreenProps} from '../routes';
import {ArticleBody} from './ArticleBody';
import {GuideRow} from './GuideRow';

export function ArticleScreen({route}: ScreenProps<'Article'>): ReactElement {
  const {t} = useTranslation();
  const {section, title, body, sources, relatedIds} =
    articles[route.params.guideId];

  return (
    <Screen footer={<Disclaimer />}>
      <Page>
        <View style={styles.labeled}>
          <Label color="muted">{t(`guides.sections.${section}`)}</Label>
          <Title>{title}</Title>
        </View>
        <ArticleBody markdown={body} />
        <View style={styles.labeled}>
          <Label>{t('guides.sources')}</Label>
          <AppText variant="caption" color="muted">
            {sources}
          </AppText>
        </View>
        <Section>
          <Heading style={styles.related}>{t('guides.related')}</Heading>
          <EdgeToEdge>
            {relatedIds.map(id => (
              <GuideRow key={id} id={id} />
            ))}
          </EdgeToEdge>
        </Section>
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({
  labeled: {gap: space.tight},
  related: {marginTop: space.small},
});
