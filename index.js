import './src/dates/zonePolyfill';
import { registerRootComponent } from 'expo';
import App from './App';
import { answerReminder } from './src/reminders/answerReminder';
import { phoneServices } from './src/services/phone';
import { listenToNotifications } from './src/services/phone/phoneNotifier';

listenToNotifications((response) => answerReminder(phoneServices, response));

registerRootComponent(() => <App services={phoneServices} />);
