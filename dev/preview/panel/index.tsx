import {createRoot} from 'react-dom/client';
import {Panel} from './Panel';

async function start(): Promise<void> {
  const response = await fetch('/model-name');
  createRoot(document.getElementById('panel')!).render(
    <Panel modelName={await response.json()} />,
  );
}

start();
