import {useTranslation} from 'react-i18next';
import {useRobot} from '../../hooks/useRobot';
import {layout} from '../../Theme';
import {Button} from '../Button/Button';
import {Callout} from '../Callout/Callout';
import {EmptyState} from '../EmptyState/EmptyState';
import {ListPage} from '../ListPage/ListPage';
import {RobotPoseCard} from '../RobotPoseCard/RobotPoseCard';

export const RobotPosesScreen = () => {
    const {t} = useTranslation();
    const {poses, isEditable, capture, run} = useRobot();

    const footer = (
        <>
            <Button style={layout.fill} {...capture} />
            <Button kind="primary" style={layout.fill} {...run} />
        </>
    );

    return (
        <ListPage
            title={t('robot.title')}
            items={poses}
            renderItem={(pose, index) => <RobotPoseCard pose={pose} isFirst={index === 0} disabled={!isEditable} />}
            intro={poses.length === 1 ? <Callout text={t('refusals.needsTwoPoses')} /> : null}
            empty={<EmptyState icon="robot-industrial-outline" title={t('robot.empty')} note={t('robot.emptyNote')} />}
            footer={footer}
        />
    );
};
