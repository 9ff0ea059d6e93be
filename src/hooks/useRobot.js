import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {captureRobotPose, runRobot, send} from '../reducers/commands';
import {selectCanShoot, selectRobot} from '../reducers/selectors';

// The robot arm's two buttons, as props, for both Shooting and Robot poses.
export const useRobot = () => {
    const {t} = useTranslation();
    const dispatch = useDispatch();
    const {running, poses} = useSelector(selectRobot);
    const isReady = useSelector(selectCanShoot);

    const unusedName = (number) => {
        const name = t('robot.poseName', {number});

        return poses.some((pose) => pose.name === name) ? unusedName(number + 1) : name;
    };

    return {
        poses,
        isEditable: isReady && !running,
        capture: {
            icon: 'map-marker-plus-outline',
            label: t('robot.capture'),
            disabled: !isReady || running,
            onPress: () => dispatch(captureRobotPose(unusedName(poses.length + 1))),
        },
        run: {
            icon: running ? 'stop' : 'play',
            label: t(running ? 'robot.stop' : 'robot.run'),
            disabled: !isReady || poses.length < 2,
            onPress: () => dispatch(running ? send('robot.stop') : runRobot()),
        },
    };
};
