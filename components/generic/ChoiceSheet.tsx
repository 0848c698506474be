import CircleCheck from 'lucide-static/icons/circle-check.svg';
import Circle from 'lucide-static/icons/circle.svg';
import type {ReactElement} from 'react';
import {View} from 'react-native';
import {space} from '../../stylesheets/spacing';
import {themedStyles} from '../../stylesheets/theme';
import {AppText} from './AppText';
import {CountPill} from './CountPill';
import {Icon} from './Icon';
import {Sheet} from './Sheet';
import {Touchable} from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  detail?: string;
  count?: number;
}

interface Props<Value> {
  title: string;
  choices: Choice<Value>[];
  selected: Value | undefined;
  /** The sheet asks to be closed before it reports a choice. */
  onChoose: (value: Value) => void;
  onClose: () => void;
}

export function ChoiceSheet<Value>({
  title,
  choices,
  selected,
  onChoose,
  onClose,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <Sheet title={title} onClose={onClose}>
      {choices.map(({value, label, detail, count}) => (
        <Touchable
          key={label}
          role="radio"
          aria-checked={value === selected}
          onPress={() => {
            onClose();
            onChoose(value);
          }}
          style={styles.row}>
          <Icon
            shape={value === selected ? CircleCheck : Circle}
            color={value === selected ? 'accent' : 'muted'}
            size={22}
          />
          <View style={styles.words}>
            <AppText variant="bodyStrong">{label}</AppText>
            {detail !== undefined && (
              <AppText variant="caption" color="muted">
                {detail}
              </AppText>
            )}
          </View>
          {count !== undefined && <CountPill count={count} />}
        </Touchable>
      ))}
    </Sheet>
  );
}

const useStyles = themedStyles(palette => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.medium,
    minHeight: 52,
    paddingVertical: space.small,
    borderTopWidth: 1,
    borderTopColor: palette.hairline,
  },
  words: {flex: 1},
}));
