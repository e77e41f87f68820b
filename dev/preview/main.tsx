import './preview.css';

import { createRoot } from 'react-dom/client';

import { ControlPanel } from './ControlPanel';
import { launchPhone } from './launchPhone';

const MIN_CONTROL_PANEL_WINDOW_WIDTH = 860;

const phoneElement = document.querySelector('main') as HTMLElement;

if (window.innerWidth < MIN_CONTROL_PANEL_WINDOW_WIDTH) {
  window.phone = await launchPhone(phoneElement);
  window.parent.dispatchEvent(new Event('phonelaunched'));
} else {
  // The frame gives the app a window of phone size, which sheets and layouts measure.
  const frame = Object.assign(document.createElement('iframe'), { src: '?frame', title: 'Phone' });
  const controlsRoot = createRoot(document.querySelector('aside') as HTMLElement);
  window.addEventListener('phonelaunched', () => {
    controlsRoot.render(frame.contentWindow && <ControlPanel phone={frame.contentWindow.phone} />);
  });
  document.body.classList.add('with-control-panel');
  phoneElement.append(frame);
}
