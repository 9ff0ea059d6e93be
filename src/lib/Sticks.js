import {headingOf, levelRightOf, tiltOf} from './Attitude';
import {DEGREE, clamp} from './Numbers';
import {compose, panned, turnAbout} from './Pose';

const TRAVEL_SPEED_M = 1;
const TURN_SPEED = 60 * DEGREE;

export const CENTRED_STICKS = {travel: {x: 0, y: 0}, turn: {x: 0, y: 0}, lift: 0};

export const isPushed = ({x, y}) => x !== 0 || y !== 0;

export const areSticksHeld = ({travel, turn, lift}) => isPushed(travel) || isPushed(turn) || lift !== 0;

// `push` is the seconds held times the sensitivity. Travel is level and along the heading, whatever the tilt.
export const stickTravel = (rotation, {travel, lift}, push, {scaleHorizontal, scaleVertical}) => {
    const [rightX, rightY] = levelRightOf(headingOf(rotation));
    const metres = TRAVEL_SPEED_M * push;

    return [
        (travel.x * rightX - travel.y * rightY) * metres * scaleHorizontal,
        (travel.x * rightY + travel.y * rightX) * metres * scaleHorizontal,
        lift * metres * scaleVertical,
    ];
};

// Pans about the vertical and tilts no further than it, like a tripod head.
export const stickTurn = (rotation, {turn}, push) => {
    const angle = TURN_SPEED * push;
    const tilt = tiltOf(rotation);
    const tiltStep = clamp(turn.y * angle, -Math.PI / 2 - tilt, Math.PI / 2 - tilt);

    return panned(compose(turnAbout(levelRightOf(headingOf(rotation)), tiltStep), rotation), -turn.x * angle);
};
