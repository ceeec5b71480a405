import { createRoot } from 'react-dom/client';
import { App } from '../../src/App';
import './phone.css';
import { createPreviewDevice } from './previewDevice';
import { createPreviewServices } from './previewServices';
import { NotificationTray } from './push/NotificationTray';
import { createPreviewPush } from './push/previewPush';
import { applyTextScale } from './textScale';

const device = createPreviewDevice();
const push = createPreviewPush(device);
const services = createPreviewServices(device, push);

applyTextScale(
  Number(new URLSearchParams(location.search).get('textScale') ?? 1),
);

createRoot(document.getElementById('root')!).render(
  <>
    <App services={services} />
    <NotificationTray push={push} />
  </>,
);
