import {StyleSheet} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {useSelector} from 'react-redux';
import {fitAspect} from '../../lib/Framing';
import {selectSettings} from '../../reducers/selectors';
import {MONITOR} from '../../Theme';

const SAFE_AREA = 0.9;

const CROSS = 10;

const rectangle = ({left, top, width, height}) => `M${left} ${top}h${width}v${height}h${-width}z`;

const outside = (frame, aspect) => rectangle({...frame, left: 0, top: 0}) + rectangle(fitAspect(frame, aspect));

const MASKS = {guideScope: (frame) => outside(frame, 2.39), guideVertical: (frame) => outside(frame, 9 / 16)};

const LINES = {
    guideThirds: ({width, height}) => [1, 2].map((third) => `M${(width * third) / 3} 0v${height}M0 ${(height * third) / 3}h${width}`).join(''),
    guideCentre: ({width, height}) => `M${width / 2 - CROSS} ${height / 2}h${2 * CROSS}M${width / 2} ${height / 2 - CROSS}v${2 * CROSS}`,
    guideSafeArea: ({width, height}) =>
        rectangle({left: (width * (1 - SAFE_AREA)) / 2, top: (height * (1 - SAFE_AREA)) / 2, width: width * SAFE_AREA, height: height * SAFE_AREA}),
};

export const FrameGuides = ({frame}) => {
    const settings = useSelector(selectSettings);

    const draw = (guides, paint) =>
        Object.entries(guides)
            .filter(([name]) => settings[name])
            .map(([name, pathFor]) => <Path key={name} testID={name} d={pathFor(frame)} {...paint} />);

    return (
        <Svg width={frame.width} height={frame.height} style={StyleSheet.absoluteFill}>
            {draw(MASKS, {fill: MONITOR.plate, fillRule: 'evenodd'})}
            {draw(LINES, {fill: 'none', stroke: MONITOR.guideEdge, strokeWidth: 3})}
            {draw(LINES, {fill: 'none', stroke: MONITOR.guide, strokeWidth: 1})}
        </Svg>
    );
};
