import Ban from 'lucide-static/icons/ban.svg';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import type {EmergencyType} from '../../models/enums';
import {emergencyPlans} from '../../playbook';
import {space} from '../../stylesheets/spacing';
import {AppText, Title} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {Section} from '../generic/Page';
import {Panel} from '../generic/Panel';
import {EmergencyNumbers} from '../generic/EmergencyNumbers';
import {Steps} from './Steps';

export function EmergencySteps({type}: {type: EmergencyType}): ReactElement {
  const plan = emergencyPlans[type];
  return (
    <Section>
      <Title color="danger">{plan.title}</Title>
      <AppText variant="secondary" color="muted">
        {plan.signs}
      </AppText>
      <Steps steps={plan.steps} />
      <Panel>
        {plan.never.map(warning => (
          <View key={warning} style={styles.warning}>
            <Icon shape={Ban} color="danger" />
            <AppText variant="secondaryStrong" style={styles.words}>
              {warning}
            </AppText>
          </View>
        ))}
      </Panel>
      <EmergencyNumbers />
    </Section>
  );
}

const styles = StyleSheet.create({
  warning: {flexDirection: 'row', gap: space.medium},
  words: {flex: 1},
});
