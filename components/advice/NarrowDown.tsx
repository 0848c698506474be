import RotateCcw from 'lucide-static/icons/rotate-ccw.svg';
import {useRef, type ReactElement, type ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {View} from 'react-native';
import type {Answers} from '../../models/analysis';
import {narrowDown, type Problem} from '../../playbook';
import {useAppSelector} from '../../store/hooks';
import {selectUnits} from '../../store/selectors';
import {Button} from '../generic/Button';
import {LinkButton} from '../generic/LinkButton';
import {Section, useScrollTo} from '../generic/Page';
import {EmergencySteps} from './EmergencySteps';
import {Finding} from './Finding';
import {FlagNotice} from './FlagNotice';
import {Question} from './Question';

interface Props {
  problem: Problem;
  answers: Answers;
  onChange: (answers: Answers) => void;
  /** Shown until the answers find a cause, since one cause's cure can worsen another. */
  firstGuess: ReactNode;
  /** Advice that follows, unless the answers rule out a fire. */
  children?: ReactNode;
}

export function NarrowDown({
  problem,
  answers,
  onChange,
  firstGuess,
  children,
}: Props): ReactElement {
  const {t} = useTranslation();
  const units = useAppSelector(selectUnits);
  const scrollTo = useScrollTo();
  const section = useRef<View>(null);
  const {step, warnings, mayBurn} = narrowDown(problem, answers, units);

  function change(next: Answers): void {
    onChange(next);
    if (narrowDown(problem, next, units).step.kind !== 'question') {
      scrollTo(section.current);
    }
  }

  return (
    <>
      <Section ref={section}>
        {step.kind === 'question' && (
          <>
            {firstGuess}
            <Question
              {...step}
              onAnswer={answer => change({...answers, [step.cause]: answer})}
            />
          </>
        )}
        {step.kind === 'found' && (
          <>
            <Finding label={t('advice.foundCause')} {...step} />
            <Button
              kind="secondary"
              label={t('advice.didNotHelp')}
              onPress={() => change({...answers, [step.cause]: 'did_not_help'})}
            />
          </>
        )}
        {step.kind === 'get_help' && (
          <Finding label={t('advice.noCause')} guideId={null} {...step} />
        )}
        {step.kind === 'emergency' && <EmergencySteps type={step.emergency} />}
        {warnings.map(flag => (
          <FlagNotice key={flag.code} flag={flag} />
        ))}
        {Object.keys(answers).length > 0 && (
          <LinkButton
            icon={RotateCcw}
            label={t('advice.startOver')}
            onPress={() => change({})}
          />
        )}
      </Section>
      {mayBurn && children}
    </>
  );
}
