import {bootPhone, eventSource} from './nativeSide';

const WIFI = {type: 'wifi', isConnected: true, details: {ipAddress: '192.168.1.20', subnet: '255.255.255.0'}};

const boot = (state) => {
    const getCurrentState = jest.fn(async () => state);

    bootPhone('ios', {RNCNetInfo: {...eventSource(), configure: jest.fn(), getCurrentState}});

    return {getCurrentState, ...require('../../src/device/Network')};
};

beforeEach(() => {
    global.fetch = jest.fn(() => new Promise(() => {}));
});

test("reads the phone's address and probes no host", async () => {
    expect(await boot(WIFI).readNetwork()).toEqual({type: 'wifi', ipAddress: '192.168.1.20', subnet: '255.255.255.0'});
    expect(global.fetch).not.toHaveBeenCalled();
});

test.each([
    {type: 'wifi', isConnected: true, details: {ipAddress: '0.0.0.0', subnet: '0.0.0.0'}},
    {type: 'cellular', isConnected: true, details: {cellularGeneration: '5g'}},
    {type: 'none', isConnected: false, details: null},
])('gives no address where $type knows none', async (state) => {
    expect(await boot(state).readNetwork()).toEqual({type: state.type, ipAddress: null, subnet: null});
});

test('sees a change of network that sent no event', async () => {
    const {readNetwork, getCurrentState} = boot(WIFI);

    await readNetwork();
    getCurrentState.mockResolvedValue({type: 'none', isConnected: false, details: null});

    expect((await readNetwork()).type).toBe('none');
});
