import '@expo/metro-runtime';
import './preview.css';
import { registerRootComponent } from 'expo';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import { loadIconFont } from './loadIconFont';
import Panel from './panel/Panel';
import PhoneFrame from './PhoneFrame';
import { previewServices } from './previewServices';
import { previewTools } from './previewTools';

loadIconFont();

// As on a phone, a screen that is covered leaves the page.
enableScreens();

Object.assign(window, { previewTools });

registerRootComponent(() => (
  <div className="desk">
    <PhoneFrame>
      <App services={previewServices} />
    </PhoneFrame>
    <Panel />
  </div>
));
