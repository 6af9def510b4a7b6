import './phone.css';
import './phone/hermes.js';
import './phone/idle.js';
import { AppRegistry } from 'react-native';
import '../../app/index.js';
import app from '../../app/app.json';

AppRegistry.runApplication(app.name, {
  rootTag: document.getElementById('root'),
});
