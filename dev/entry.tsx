import '@expo/metro-runtime';
import './preview.css';
import iconFont from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { enableScreens } from 'react-native-screens';
import App from '../App';
import Panel from './panel/Panel';
import PhoneFrame from './PhoneFrame';
import { previewServices } from './previewServices';
import { previewTools } from './previewTools';

// On a phone the font is part of the native project.
loadAsync({ MaterialDesignIcons: iconFont });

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
