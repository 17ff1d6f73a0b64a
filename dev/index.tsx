import { registerRootComponent } from 'expo';

import { App } from '../App';
import { browserServices } from './browser/browserServices';
import { mountDevTools } from './browser/devTools';
import { realClock } from './sim';
import { Workbench } from './sim/workbench';

const workbench = new Workbench(realClock);
const { services, phone } = browserServices(workbench.usb, realClock);

mountDevTools({ workbench, services, phone });
registerRootComponent(() => <App services={services} />);
