import {AppRegistry} from 'react-native';
import {name} from '../../app.json';
import '../../index';
import {dropStrayClicks} from './StrayClicks';
import {simulatedPhone} from './SimulatedPhone';

window.simulatedPhone = simulatedPhone;
dropStrayClicks();

// A phone has its fonts before the first layout.
Promise.all([...document.fonts].map((font) => font.load())).then(() => AppRegistry.runApplication(name, {rootTag: document.getElementById('root')}));
