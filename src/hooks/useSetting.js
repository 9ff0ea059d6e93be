import {useDispatch, useSelector} from 'react-redux';
import {selectSettings} from '../reducers/selectors';
import {settingsChanged} from '../reducers/settings';

export const useSetting = (name) => {
    const dispatch = useDispatch();
    const value = useSelector((state) => selectSettings(state)[name]);

    return [value, (next) => dispatch(settingsChanged({[name]: next}))];
};
