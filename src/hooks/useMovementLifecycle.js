import {useIsFocused} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectScene} from '../reducers/selectors';
import {countdownCancelled} from '../reducers/shooting';
import {movement} from '../shoot/Shoot';
import {useIsForeground} from './useIsForeground';
import {useIsPortrait} from './useIsPortrait';

// The phone moves the camera only while the operator can see the live picture.
export const useMovementLifecycle = () => {
    const dispatch = useDispatch();
    const isFocused = useIsFocused();
    const isForeground = useIsForeground();
    const isPortrait = useIsPortrait();
    const isReviewing = useSelector((state) => Boolean(selectScene(state).reviewTakeId));
    const isActive = isFocused && isForeground && !isReviewing;

    useEffect(() => {
        if (!isActive) {
            return undefined;
        }

        movement.setActive(true);

        return () => {
            movement.setActive(false);
            dispatch(countdownCancelled());
        };
    }, [isActive, dispatch]);

    // AR's "up" turns with the interface.
    useEffect(() => {
        movement.reanchor();
    }, [isPortrait]);
};
