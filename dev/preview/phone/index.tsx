import {createRoot} from 'react-dom/client';
import {App} from '../../../App';
import {setSwitch} from '../switches';
import {createPreviewServices} from './services';
import {storeSampleSeason} from './storeSampleSeason';

async function launch(): Promise<void> {
  const services = createPreviewServices();
  if (location.search === '?samples') {
    history.replaceState(null, '', location.pathname);
    setSwitch('diskFull', false);
    await storeSampleSeason(services);
  }
  createRoot(document.getElementById('app')!).render(
    <App services={services} />,
  );
}

launch();
