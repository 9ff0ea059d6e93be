import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {Navigator} from './src/components/Navigator/Navigator';
import {ThemeProvider} from './src/components/ThemeProvider/ThemeProvider';
import {Toasts} from './src/components/Toasts/Toasts';
import {i18n} from './src/locales/I18n';
import {store} from './src/Store';

export const App = () => (
    <GestureHandlerRootView>
        <Provider store={store}>
            <I18nextProvider i18n={i18n}>
                <SafeAreaProvider>
                    <ThemeProvider>
                        <Navigator />
                        <Toasts />
                    </ThemeProvider>
                </SafeAreaProvider>
            </I18nextProvider>
        </Provider>
    </GestureHandlerRootView>
);
