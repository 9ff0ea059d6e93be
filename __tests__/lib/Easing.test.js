import {CURVES, ease} from '../../src/lib/Easing';
import vectors from '../vectors/easing.json';

test('the vectors that the companion also checks cover every curve', () => {
    expect(Object.keys(vectors)).toEqual(CURVES);
});

test.each(CURVES)('%s matches its vectors and holds at both ends', (curve) => {
    vectors[curve].forEach(([x, y]) => expect(ease(curve, x)).toBeCloseTo(y, 9));
    expect([ease(curve, -1), ease(curve, 2)]).toEqual([0, 1]);
});
