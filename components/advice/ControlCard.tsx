import CircleSlash from 'lucide-static/icons/circle-slash-2.svg';
import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {space} from '../../stylesheets/spacing';
import {AppText, Label} from '../generic/AppText';
import {Icon} from '../generic/Icon';
import {Panel} from '../generic/Panel';

interface Props {
  name: string;
  setting: string;
  condition?: string;
  /** Null where this setup has no such control. */
  drawing: ReactElement | null;
}

/** One of a fire's controls, drawn in its advised position. */
export function ControlCard({
  name,
  setting,
  condition,
  drawing,
}: Props): ReactElement {
  const description = [`${name}: ${setting}`, condition].filter(Boolean);
  return (
    <Panel
      accessible
      role="img"
      aria-label={description.join(', ')}
      style={styles.card}>
      <Label style={styles.centered}>{name}</Label>
      <View style={drawing ? styles.drawing : styles.absent}>
        {drawing ?? <Icon shape={CircleSlash} color="outline" size={32} />}
      </View>
      <AppText
        variant="bodyStrong"
        color={drawing ? 'text' : 'muted'}
        // Any larger and "applicable" would break in the middle on a small phone.
        maxFontSizeMultiplier={1.7}
        style={styles.centered}>
        {setting}
      </AppText>
      {condition !== undefined && (
        <AppText variant="caption" color="muted" style={styles.centered}>
          {condition}
        </AppText>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: {flex: 1, alignItems: 'center', gap: 0, paddingHorizontal: space.tight},
  drawing: {height: 96, justifyContent: 'center'},
  absent: {flexGrow: 1, minHeight: 48, justifyContent: 'center'},
  centered: {textAlign: 'center'},
});
