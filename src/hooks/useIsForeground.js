import {useEffect, useState} from 'react';
import {onActivityChange} from '../device/AppActivity';

// False also behind a system prompt, which pauses AR on iOS.
export const useIsForeground = () => {
    const [isForeground, setIsForeground] = useState(true);

    useEffect(() => onActivityChange((activity) => setIsForeground(activity === 'active')), []);

    return isForeground;
};
