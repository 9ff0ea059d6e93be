import {parseTrace} from '../Trace.mjs';
import {steer} from './Steering';

const MARGIN = 32;

const element = (id) => document.getElementById(id);
const frame = element('phone');
const stage = element('stage');
const getPhone = () => frame.contentWindow.simulatedPhone;

const fitPhone = () => {
    const scale = Math.min(1, (stage.clientWidth - MARGIN) / frame.offsetWidth, (stage.clientHeight - MARGIN) / frame.offsetHeight);

    frame.style.transform = `translate(-50%, -50%) scale(${scale})`;
};

const replayFile = async (file) => {
    try {
        const samples = parseTrace(await file.text());

        element('message').value = `Replaying ${file.name}`;
        await getPhone().replay(samples);
        element('message').value = '';
    } catch (error) {
        element('message').value = error.message;
    }
};

const resizes = new ResizeObserver(fitPhone);
let steering = null;

const attachSteering = () => {
    steering?.abort();
    steering = new AbortController();
    steer({phone: getPhone(), windows: [window, frame.contentWindow], stage, signal: steering.signal});
};

resizes.observe(stage);
resizes.observe(frame);

window.turnPhone = (lock) => {
    element('turn').disabled = lock !== null;
    frame.classList.toggle('landscape', lock === 'landscape');
};

frame.addEventListener('load', attachSteering);

// The phone's page may have loaded before this script ran.
if (getPhone()) {
    attachSteering();
}

element('turn').addEventListener('click', () => frame.classList.toggle('landscape'));
element('choose-trace').addEventListener('click', () => element('trace').click());
element('qr').addEventListener('input', ({target}) => getPhone().set({qrText: target.value.replace(/^READY /, '') || null}));
element('trace').addEventListener('change', ({target}) => {
    replayFile(target.files[0]);
    target.value = '';
});
