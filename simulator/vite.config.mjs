import {fileURLToPath} from 'node:url';
import {defineConfig} from 'vite';
import {downloadRelay, reactNativeSyntax, twins} from './server/Plugins.mjs';

const here = (relative) => fileURLToPath(new URL(relative, import.meta.url));

const extensions = ['.web.js', '.mjs', '.js', '.json'];

export default defineConfig(({mode}) => {
    const define = {__DEV__: String(mode === 'development'), global: 'globalThis'};

    return {
        root: here('.'),
        appType: 'mpa',
        plugins: [twins(), reactNativeSyntax(), downloadRelay()],
        define,
        resolve: {extensions, alias: [{find: /^react-native$/, replacement: 'react-native-web'}]},
        optimizeDeps: {
            include: ['react/jsx-runtime'],
            rolldownOptions: {plugins: [reactNativeSyntax()], resolve: {extensions}, moduleTypes: {'.js': 'jsx'}, transform: {define}},
        },
        server: {host: '127.0.0.1'},
        preview: {host: '127.0.0.1'},
        build: {
            minify: false,
            reportCompressedSize: false,
            chunkSizeWarningLimit: Infinity,
            rolldownOptions: {input: [here('index.html'), here('phone.html')]},
        },
    };
});
