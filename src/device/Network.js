import NetInfo from '@react-native-community/netinfo';

// NetInfo would otherwise probe a Google address to learn whether the internet is reachable.
NetInfo.configure({reachabilityShouldRun: () => false});

const known = (address) => (address && address !== '0.0.0.0' ? address : null);

export const readNetwork = async () => {
    // `fetch` answers from a cache, which iOS leaves stale when Wi-Fi changed while the app was in the background.
    const {type, details} = await NetInfo.refresh();

    return {type, ipAddress: known(details?.ipAddress), subnet: known(details?.subnet)};
};
