import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';

import { App } from '../App';
import { browserServices } from './browser/browserServices';
import { mountDevTools } from './browser/devTools';
import { realClock } from './sim';
import { Workbench } from './sim/workbench';

const workbench = new Workbench(realClock);
const { services, phone } = browserServices(workbench.usb, realClock);

// As on Android, a tab that is not showing leaves the page.
enableScreens();
mountDevTools({ workbench, services, phone });
registerRootComponent(() => <App services={services} />);
