import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {send} from '../reducers/commands';

export const useSend = () => {
    const dispatch = useDispatch();

    return useCallback((method, params) => dispatch(send(method, params)), [dispatch]);
};
