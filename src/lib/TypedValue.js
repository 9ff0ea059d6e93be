import {roundTo} from './Numbers';

const FOOT_M = 0.3048;
const INCH_M = 0.0254;

const NUMBER = '[\\d.,]+';
const FEET = "ft|foot|feet|'|피트";
const INCHES = `in|inch|inches|"|''|인치`;
const MILLIMETRES = 'mm|millimet(?:er|re)s?|밀리(?:미터)?|미리';

const NUMBER_AND_UNIT = new RegExp(`^([+-]?) ?(${NUMBER}) ?(\\D*?)\\.?$`);
const FEET_AND_INCHES = new RegExp(`^(\\d+) ?(?:${FEET})\\.? ?(\\d[\\d.,]*) ?(?:${INCHES})?\\.?$`);
const INFINITY = /^(?:inf|infinity|∞|무한대?)$/;

const unit = (names, factor = 1) => ({pattern: new RegExp(`^(?:${names})$`), factor});

// A bare number is always in the field's own unit.
const KINDS = {
    lensMm: {units: [unit(MILLIMETRES)]},
    fStop: {prefix: /^(?:[ftƒ] ?[/:]?|1 ?:) ?/, units: [unit('f|t')]},
    distanceM: {
        units: [
            unit('m|met(?:er|re)s?|미터'),
            unit('cm|centimet(?:er|re)s?|센티(?:미터)?|센치', 0.01),
            unit(MILLIMETRES, 0.001),
            unit('km', 1000),
            unit(FEET, FOOT_M),
            unit(INCHES, INCH_M),
        ],
    },
    seconds: {units: [unit('s|secs?|seconds?|초'), unit('ms', 0.001), unit('mins?|minutes?|분', 60)]},
    frame: {prefix: /^(?:frame|프레임|f|#) ?/, units: [unit('f|frames?|프레임')], isWhole: true},
};

const NOTATIONS = [
    {pattern: /^(?:\d+[.,]?\d*|[.,]\d+)$/, clean: (digits) => digits.replace(',', '.')},
    {pattern: /^[1-9]\d{0,2}(?:,\d{3})+(?:\.\d*)?$/, clean: (digits) => digits.replace(/,/g, '')},
    {pattern: /^[1-9]\d{0,2}(?:\.\d{3})+,\d+$/, clean: (digits) => digits.replace(/\./g, '').replace(',', '.')},
];

// "1,200" has two readings, since a comma marks decimals for some people and thousands for others.
const numbersIn = (digits) => NOTATIONS.filter(({pattern}) => pattern.test(digits)).map(({clean}) => Number(clean(digits)));

// NFKC covers full-width characters and signs such as ㎜; the rest is what phone keyboards put in place of plain marks.
const tidy = (text) =>
    text.normalize('NFKC').toLowerCase().replace(/[‘’′]/g, "'").replace(/[“”]/g, '"').replace(/[−–]/g, '-').replace(/。/g, '.').replace(/\s+/g, ' ').trim();

const readingsOf = (text, {prefix = '', units, isWhole}) => {
    const [, sign, digits = '', unitName] = NUMBER_AND_UNIT.exec(text.replace(prefix, '')) ?? [];
    const factor = unitName ? units.find(({pattern}) => pattern.test(unitName))?.factor : 1;

    // Nobody gives a frame three decimals, so there either mark groups thousands.
    const numbers = numbersIn(isWhole ? digits.replace(/[.,](?=\d{3}\b)/g, '') : digits);

    return factor ? numbers.map((number) => (sign === '-' ? -number : number) * factor) : [];
};

const distancesIn = (text, max) => {
    const [, feet, inches] = FEET_AND_INCHES.exec(text) ?? [];

    if (feet) {
        return numbersIn(inches).map((number) => Number(feet) * FOOT_M + number * INCH_M);
    }

    return INFINITY.test(text) ? [max] : readingsOf(text, KINDS.distanceM);
};

export const parseTypedValue = (typed, kind, {min, max}) => {
    const text = tidy(typed);
    const readings = (kind === 'distanceM' ? distancesIn(text, max) : readingsOf(text, KINDS[kind])).map((value) => roundTo(value, 6));
    const candidates = KINDS[kind].isWhole ? readings.filter(Number.isInteger) : readings;
    const allowed = candidates.filter((value) => value >= min && value <= max);

    if (allowed.length === 0) {
        return {error: candidates.length === 0 ? 'notANumber' : 'outOfRange'};
    }

    return allowed.length === 1 ? {value: allowed[0]} : {error: 'ambiguous'};
};
