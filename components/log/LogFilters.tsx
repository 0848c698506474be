import ArrowUpDown from 'lucide-static/icons/arrow-up-down.svg';
import ChevronDown from 'lucide-static/icons/chevron-down.svg';
import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {methods, setupTypes} from '../../models/enums';
import type {LoggedFire} from '../../models/logEntry';
import {logOrders, queryLog, type LogQuery} from '../../models/logQuery';
import {Chip, ChipRow} from '../generic/Chip';
import {ChoiceSheet, type Choice} from '../generic/ChoiceSheet';

interface Props {
  fires: LoggedFire[];
  query: LogQuery;
  onChange: (query: LogQuery) => void;
}

export function LogFilters({fires, query, onChange}: Props): ReactElement {
  const {t} = useTranslation();
  const [sheet, setSheet] = useState<'setup' | 'method' | 'order'>();
  const close = (): void => setSheet(undefined);
  const chosen = {
    setup: query.setup && t(`names.setup.${query.setup}`),
    method: query.method && t(`names.method.${query.method}`),
    order: t(`log.order.${query.order}`),
  };

  /** How many fires a choice would leave, with the search and the other filter as they are. */
  function countWith(choice: Partial<LogQuery>): number {
    return queryLog(fires, {...query, ...choice, order: 'newest'}).length;
  }

  return (
    <>
      <ChipRow>
        {(['setup', 'method'] as const).map(filter => (
          <Chip
            key={filter}
            role="button"
            label={chosen[filter] ?? t(`entry.field.${filter}`)}
            spokenLabel={`${t(`log.filterBy.${filter}`)}: ${chosen[filter] ?? t(`log.all.${filter}`)}`}
            selected={chosen[filter] !== null}
            trailingIcon={ChevronDown}
            onPress={() => setSheet(filter)}
          />
        ))}
        <Chip
          role="button"
          label={chosen.order}
          spokenLabel={`${t('log.sortBy')}: ${chosen.order}`}
          selected={false}
          trailingIcon={ArrowUpDown}
          onPress={() => setSheet('order')}
        />
      </ChipRow>
      {sheet === 'setup' && (
        <ChoiceSheet
          title={t('log.filterBy.setup')}
          choices={[null, ...setupTypes]
            .map(setup => ({
              value: setup,
              label: t(setup ? `names.setup.${setup}` : 'log.all.setup'),
              count: countWith({setup}),
            }))
            .filter(choice => isOffered(choice, query.setup))}
          selected={query.setup}
          onChoose={setup => onChange({...query, setup})}
          onClose={close}
        />
      )}
      {sheet === 'method' && (
        <ChoiceSheet
          title={t('log.filterBy.method')}
          choices={[null, ...methods]
            .map(method => ({
              value: method,
              label: t(method ? `names.method.${method}` : 'log.all.method'),
              count: countWith({method}),
            }))
            .filter(choice => isOffered(choice, query.method))}
          selected={query.method}
          onChoose={method => onChange({...query, method})}
          onClose={close}
        />
      )}
      {sheet === 'order' && (
        <ChoiceSheet
          title={t('log.sortBy')}
          choices={logOrders.map(order => ({
            value: order,
            label: t(`log.order.${order}`),
          }))}
          selected={query.order}
          onChoose={order => onChange({...query, order})}
          onClose={close}
        />
      )}
    </>
  );
}

function isOffered<Value>(
  {value, count}: Choice<Value>,
  selected: Value,
): boolean {
  return count !== 0 || value === null || value === selected;
}
