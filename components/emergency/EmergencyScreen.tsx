import AlarmSmoke from 'lucide-static/icons/alarm-smoke.svg';
import Flame from 'lucide-static/icons/flame.svg';
import Funnel from 'lucide-static/icons/funnel.svg';
import Thermometer from 'lucide-static/icons/thermometer-sun.svg';
import Trees from 'lucide-static/icons/trees.svg';
import Wind from 'lucide-static/icons/wind.svg';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {emergencyTypes, type EmergencyType} from '../../models/enums';
import {burnFirstAid, emergencyPlans} from '../../playbook';
import {Disclaimer} from '../advice/Disclaimer';
import {EmergencyNumbers} from '../generic/EmergencyNumbers';
import {EmergencySteps} from '../advice/EmergencySteps';
import {GuideLink} from '../advice/GuideLink';
import {Steps} from '../advice/Steps';
import {AppText, Heading, Title} from '../generic/AppText';
import type {IconShape} from '../generic/Icon';
import {ListRow} from '../generic/ListRow';
import {EdgeToEdge, Page, Section} from '../generic/Page';
import {Screen} from '../generic/Screen';
import type {ScreenProps} from '../routes';

const icons: Record<EmergencyType, IconShape> = {
  chimney_fire: Flame,
  co_suspected: AlarmSmoke,
  overfire: Thermometer,
  fire_escaped: Trees,
  hopper_fire: Funnel,
  gas_smell: Wind,
};

export function EmergencyScreen({
  navigation,
  route,
}: ScreenProps<'Emergency'>): ReactElement {
  const {t} = useTranslation();
  const shown = route.params?.type;
  const others = emergencyTypes.filter(type => type !== shown);
  return (
    <Screen>
      <Page>
        {shown ? (
          <Section>
            <EmergencySteps type={shown} />
            <GuideLink
              guideId={emergencyPlans[shown].guideId}
              label={t('emergency.afterward')}
            />
          </Section>
        ) : (
          <Section>
            <Title color="danger">{t('emergency.getOut')}</Title>
            <AppText>{t('emergency.stayOut')}</AppText>
            <EmergencyNumbers />
          </Section>
        )}
        <Section>
          <Heading>{t(shown ? 'emergency.other' : 'emergency.which')}</Heading>
          <EdgeToEdge>
            {others.map(type => {
              const {title, signs} = emergencyPlans[type];
              return (
                <ListRow
                  key={type}
                  icon={icons[type]}
                  iconColor="danger"
                  title={title}
                  detail={signs}
                  onPress={() => navigation.push('Emergency', {type})}
                />
              );
            })}
          </EdgeToEdge>
        </Section>
        <Section>
          <Heading>{t('emergency.burns')}</Heading>
          <Steps steps={burnFirstAid} />
        </Section>
        <Disclaimer />
      </Page>
    </Screen>
  );
}
