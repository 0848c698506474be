import {
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Provider} from 'react-redux';
import {openStore, type AppStore} from '../../store';
import {themedStyles} from '../../stylesheets/theme';
import {Problem} from './Problem';
import {useServices} from './services';

/** Shows its children only once the records have loaded, so a failed load never looks like an empty log. */
export function StoreGate({children}: {children: ReactNode}): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const services = useServices();
  const [store, setStore] = useState<AppStore>();
  const [failed, setFailed] = useState(false);

  const load = useCallback((): void => {
    setFailed(false);
    openStore(services).then(setStore, () => setFailed(true));
  }, [services]);
  useEffect(load, [load]);

  if (failed) {
    return (
      <Problem
        message={t('failures.load')}
        actionLabel={t('common.retry')}
        onAction={load}
      />
    );
  }
  if (!store) {
    return <View style={styles.launch} />;
  }
  return <Provider store={store}>{children}</Provider>;
}

const useStyles = themedStyles(palette => ({
  launch: {flex: 1, backgroundColor: palette.bar},
}));
