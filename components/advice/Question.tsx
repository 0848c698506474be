import {useRef, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import type {Answer} from '../../models/enums';
import {AppText, Label} from '../generic/AppText';
import {Button, ButtonRow} from '../generic/Button';
import {Panel} from '../generic/Panel';
import {Spread} from '../generic/Spread';
import {useAnnouncement} from '../generic/useAnnouncement';

const replies = ['yes', 'no', 'not_sure'] as const;
/** The second tap of a double tap must not answer a question that was never read. */
const DOUBLE_TAP_MS = 400;

interface Props {
  question: string;
  position: number;
  total: number;
  onAnswer: (answer: Answer) => void;
}

export function Question({
  question,
  position,
  total,
  onAnswer,
}: Props): ReactElement {
  const {t} = useTranslation();
  // The first question arrives with the page, and must not talk over a red flag.
  useAnnouncement(position > 1 ? question : undefined);
  const answeredAt = useRef(0);

  function answer(reply: Answer): void {
    if (Math.abs(Date.now() - answeredAt.current) >= DOUBLE_TAP_MS) {
      answeredAt.current = Date.now();
      onAnswer(reply);
    }
  }

  return (
    <Panel>
      <Spread>
        <Label role="heading">{t('advice.narrowDown')}</Label>
        <AppText variant="caption" color="muted">
          {t('common.position', {number: position, total})}
        </AppText>
      </Spread>
      <AppText style={styles.question}>{question}</AppText>
      <ButtonRow>
        {replies.map(reply => (
          <Button
            key={reply}
            fill
            kind="secondary"
            label={t(`advice.reply.${reply}`)}
            onPress={() => answer(reply)}
          />
        ))}
      </ButtonRow>
    </Panel>
  );
}

const styles = StyleSheet.create({
  // Room for two lines keeps the buttons under the thumb from one question to the next.
  question: {minHeight: 44},
});
