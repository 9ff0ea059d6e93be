import {useEffect, useState} from 'react';

// Renders a live value. With an interval, a readout keeps its own pace however fast the value changes.
export const useLiveValue = (live, intervalMs = 0) => {
    const [value, setValue] = useState(live.get);

    useEffect(() => {
        let timer = null;

        const publish = () => {
            timer = null;
            setValue(live.get());
        };

        const publishSoon = () => {
            timer ??= setTimeout(publish, intervalMs);
        };

        const unsubscribe = live.subscribe(intervalMs ? publishSoon : publish);

        publish();

        return () => {
            unsubscribe();
            clearTimeout(timer);
        };
    }, [live, intervalMs]);

    return value;
};
