import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import fraunces from '../../assets/licenses/Fraunces-LICENSE.md';
import inter from '../../assets/licenses/Inter-LICENSE.md';
import lucide from '../../assets/licenses/Lucide-LICENSE.md';
import {AppText, Heading, Title} from '../generic/AppText';
import {Page, Section} from '../generic/Page';
import {Screen} from '../generic/Screen';

const licenses = [
  {work: 'lucide', text: lucide},
  {work: 'fraunces', text: fraunces},
  {work: 'inter', text: inter},
] as const;

/** The files break their lines for a wider page than a phone's. */
function reflow(text: string): string {
  return text
    .replace(/^-+\n/gm, '')
    .replace(/(\S) *\n(?=\S)/g, '$1 ')
    .trim();
}

export function LicensesScreen(): ReactElement {
  const {t} = useTranslation();
  return (
    <Screen>
      <Page>
        <Title>{t('settings.licenses')}</Title>
        {licenses.map(({work, text}) => (
          <Section key={work}>
            <Heading>{t(`settings.works.${work}`)}</Heading>
            <AppText variant="caption" color="muted">
              {reflow(text)}
            </AppText>
          </Section>
        ))}
      </Page>
    </Screen>
  );
}
