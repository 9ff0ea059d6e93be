import {awakeHolds} from '../phone/Hardware';

export const holdAwake = () => {
    const hold = {};

    awakeHolds.add(hold);

    return () => {
        awakeHolds.delete(hold);
    };
};
